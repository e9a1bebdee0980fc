import { getFirearmKind } from '@shooting/domain/gear/firearm-kinds';
import type { Firearm } from '@shooting/domain/gear/gear-records';
import {
  firearmSchema,
  type ClickValue
} from '@shooting/domain/schemas/firearm.schema';
import { useTranslation } from 'react-i18next';
import { useLicences } from '@/features/gear/hooks/use-licences';
import { checkAgainst } from '@/lib/forms/form-check';
import { fieldText, readFields } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { filterPickable, findSole } from '@/lib/lists';
import { useRecordWrites } from '@/lib/records/use-record-writes';

/** Neither a click nor its distance has thousands, so "1.047" is a decimal. */
const MAX_CLICK_FIGURE = 999;

function toDraft(firearm: Firearm | undefined) {
  const click = firearm?.clickValue;

  return {
    name: firearm?.name ?? '',
    calibre: firearm?.calibre ?? '',
    type: firearm?.type ?? '',
    // Undefined follows the suggestion, and null is a chosen "none".
    licenceId: firearm && (firearm.licenceId ?? null),
    kind: firearm?.kind,
    serialNumber: firearm?.serialNumber ?? '',
    guiaNumber: firearm?.guiaNumber ?? '',
    purchaseDate: firearm?.purchaseDate ?? '',
    openingRoundCount: fieldText(firearm?.openingRoundCount),
    openingCountDate: firearm?.openingCountDate ?? '',
    unit: (click?.unit ?? null) as ClickValue['unit'] | null,
    horizontal: fieldText(click?.horizontal),
    vertical:
      click?.vertical === click?.horizontal ? '' : fieldText(click?.vertical),
    atDistanceM: fieldText(click?.unit === 'mm' ? click.atDistanceM : undefined)
  };
}

function check(
  draft: ReturnType<typeof toDraft>,
  licenceError: string | undefined
) {
  const fields = readFields(draft);
  const figure = (name: 'horizontal' | 'vertical' | 'atDistanceM') =>
    fields.decimal(name, MAX_CLICK_FIGURE);
  const click = checkAgainst(
    firearmSchema.shape.clickValue,
    draft.unit
      ? {
          unit: draft.unit,
          horizontal: figure('horizontal'),
          vertical: figure('vertical') ?? figure('horizontal'),
          atDistanceM: draft.unit === 'mm' ? figure('atDistanceM') : undefined
        }
      : undefined
  );
  const clickErrors = 'errors' in click ? click.errors : {};
  const candidate = {
    name: fields.text('name'),
    calibre: draft.calibre.trim(),
    type: draft.type.trim(),
    licenceId: draft.licenceId ?? undefined,
    kind: draft.kind,
    serialNumber: fields.text('serialNumber'),
    guiaNumber: fields.text('guiaNumber'),
    purchaseDate: fields.text('purchaseDate'),
    openingRoundCount: fields.whole('openingRoundCount'),
    openingCountDate: fields.text('openingCountDate'),
    clickValue: 'value' in click ? click.value : undefined
  };

  return checkAgainst(firearmSchema, candidate, {
    licenceId: licenceError,
    ...clickErrors,
    // An empty vertical click copies the horizontal one, whose error says enough.
    vertical: fields.text('vertical') && clickErrors.vertical,
    ...fields.errors
  });
}

/** A new firearm that takes cartridges goes under `startLicenceId` or the only licence. Among several, the user chooses. */
export function useFirearmForm(
  firearm: Firearm | undefined,
  onSaved: (id: string) => void,
  startLicenceId?: string
) {
  const { t } = useTranslation('gear');
  const writes = useRecordWrites('firearms');
  const licences = filterPickable(useLicences());

  function read(draft: ReturnType<typeof toDraft>) {
    const kind = getFirearmKind(draft);
    const needsLicence =
      licences.length > 0 &&
      kind !== 'air' &&
      Boolean(kind ?? draft.calibre.trim());
    const {
      licenceId = needsLicence
        ? (startLicenceId ?? findSole(licences)?.id)
        : null
    } = draft;

    return {
      kind,
      licenceId,
      showsLicence: needsLicence || Boolean(licenceId)
    };
  }

  const form = useForm({
    initial: toDraft(firearm),
    check: draft => {
      const { licenceId } = read(draft);

      return check(
        { ...draft, licenceId },
        licenceId === undefined ? t('purchase.chooseLicence') : undefined
      );
    },
    onSubmit: async value => onSaved(await writes.save(firearm, value))
  });

  return { ...form, ...read(form.draft) };
}
