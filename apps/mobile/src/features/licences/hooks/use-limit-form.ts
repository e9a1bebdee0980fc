import { getFirearmKind } from '@shooting/domain/gear/firearm-kinds';
import type { Licence } from '@shooting/domain/gear/gear-records';
import { listLicensedFirearms } from '@shooting/domain/licences/limits';
import { LICENSED_KINDS } from '@shooting/domain/schemas/firearm.schema';
import {
  limitSchema,
  type Limit
} from '@shooting/domain/schemas/licence.schema';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useLicenceText } from '@/features/gear';
import { checkAgainst } from '@/lib/forms/form-check';
import { readFields, fieldText } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { filterPickable } from '@/lib/lists';

type Scope = Pick<Limit, 'firearmId' | 'firearmKind' | 'isPerFirearm'>;

const getScopeKey = ({ firearmId, firearmKind, isPerFirearm }: Scope) =>
  firearmId ?? `${isPerFirearm ? 'each' : 'all'} ${firearmKind}`;

export function useLimitForm(
  licence: Licence,
  limit: Limit | undefined,
  onDone: (limit: Limit) => Promise<void>
) {
  const { t, index, scopeName } = useLicenceText();
  const firearms = filterPickable(listLicensedFirearms(index, licence));
  const held = LICENSED_KINDS.filter(kind =>
    firearms.some(firearm => getFirearmKind(firearm) === kind)
  );
  const kinds = held.length > 0 ? held : LICENSED_KINDS;
  const { firearmId, firearmKind, isPerFirearm }: Scope = limit ?? {};
  const scopes = uniqBy<Scope, string>(
    [
      {},
      ...kinds.map(kind => ({ firearmKind: kind, isPerFirearm: true })),
      ...kinds.map(kind => ({ firearmKind: kind })),
      ...firearms.map(({ id }) => ({ firearmId: id })),
      { firearmId, firearmKind, isPerFirearm }
    ],
    getScopeKey
  );
  const form = useForm({
    initial: {
      basis: limit?.basis ?? 'calendar-year',
      scope: getScopeKey(limit ?? {}),
      quantity: fieldText(limit?.quantity),
      days: fieldText(limit?.basis === 'trailing' ? limit.days : undefined),
      calibre: limit?.calibre ?? '',
      exceptsCalibre: limit?.exceptsCalibre ?? false
    },
    check: draft => {
      const fields = readFields(draft);
      const calibre = fields.text('calibre');
      const candidate = {
        basis: draft.basis,
        ...scopes.find(scope => getScopeKey(scope) === draft.scope),
        quantity: fields.whole('quantity'),
        days: draft.basis === 'trailing' ? fields.whole('days') : undefined,
        calibre,
        exceptsCalibre: (calibre && draft.exceptsCalibre) || undefined
      };

      return checkAgainst(limitSchema, candidate, fields.errors);
    },
    onSubmit: value => onDone(value)
  });

  return {
    form,
    scopes: scopes.map(scope => ({
      value: getScopeKey(scope),
      label: scopeName(scope) || t('limit.wholeLicence')
    }))
  };
}
