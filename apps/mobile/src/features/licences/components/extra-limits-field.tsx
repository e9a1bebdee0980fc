import {
  limitSchema,
  MAX_EXTRA_LIMITS,
  type Limit
} from '@shooting/domain/schemas/licence.schema';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ChipRow } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-field';
import { FieldFrame } from '@/components/ui/field-frame';
import { FormFooter } from '@/components/ui/form-footer';
import { RowGroup, ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { FirearmSelect } from '@/features/gear/components/firearm-select';
import { SuggestField } from '@/features/gear/components/suggest-field';
import { COMMON_CALIBRES } from '@/features/gear/gear.constants';
import { withItem } from '@/features/gear/gear.utils';
import { useLicenceText } from '@/features/licences/hooks/use-licence-text';
import { checkAgainst } from '@/lib/forms/form-check';
import { readFields, fieldText } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';

const BASES = ['trailing', 'calendar-year', 'permit', 'stock'] as const;

interface EditorProps {
  limit: Limit | undefined;
  /** With nothing, the limit is removed. */
  onDone: (limit?: Limit) => void;
  onCancel: () => void;
}

function LimitEditor({ limit, onDone, onCancel }: EditorProps) {
  const { t } = useTranslation('licences');
  const form = useForm({
    initial: {
      basis: limit?.basis ?? 'calendar-year',
      quantity: fieldText(limit?.quantity),
      days: fieldText(limit?.basis === 'trailing' ? limit.days : undefined),
      from: limit?.basis === 'permit' ? limit.from : '',
      to: limit?.basis === 'permit' ? limit.to : '',
      firearmId: limit?.firearmId ?? null,
      calibre: limit?.calibre ?? '',
      exceptsCalibre: limit?.exceptsCalibre ?? false
    },
    check: draft => {
      const fields = readFields(draft);
      const calibre = fields.text('calibre');
      const candidate = {
        ...draft,
        quantity: fields.whole('quantity'),
        days: draft.basis === 'trailing' ? fields.whole('days') : undefined,
        firearmId: draft.firearmId ?? undefined,
        calibre,
        exceptsCalibre: (calibre && draft.exceptsCalibre) || undefined
      };
      const isReversed =
        draft.basis === 'permit' && draft.to !== '' && draft.to < draft.from;

      return checkAgainst(limitSchema, candidate, {
        to: isReversed ? t('limit.endsBeforeStart') : undefined,
        ...fields.errors
      });
    },
    onSubmit: value => onDone(value)
  });
  const { basis, calibre } = form.draft;

  return (
    <>
      <FieldFrame label={t('limit.countedBy')}>
        <ChipRow
          wrap
          label={t('limit.countedBy')}
          options={BASES.map(value => ({
            value,
            label: t(`limit.basis.${value}`)
          }))}
          {...form.field('basis')}
        />
      </FieldFrame>
      <View className="flex-row gap-3">
        <TextField
          label={t('limit.quantity')}
          inputMode="numeric"
          className="flex-1"
          {...form.field('quantity')}
        />
        {basis === 'trailing' && (
          <TextField
            label={t('limit.period')}
            inputMode="numeric"
            className="flex-1"
            {...form.field('days')}
          />
        )}
      </View>
      {basis === 'permit' && (
        <View className="flex-row gap-3">
          <DateField
            label={t('limit.from')}
            className="flex-1"
            {...form.field('from')}
          />
          <DateField
            label={t('limit.to')}
            className="flex-1"
            {...form.field('to')}
          />
        </View>
      )}
      <FirearmSelect
        label={t('limit.firearm')}
        noneLabel={t('limit.anyFirearm')}
        {...form.field('firearmId')}
      />
      <SuggestField
        label={t('limit.calibre')}
        optional
        suggestions={COMMON_CALIBRES}
        {...form.field('calibre')}
      />
      {calibre.trim() !== '' && (
        <SwitchRow
          label={t('limit.except')}
          className="border-b-0 py-0"
          {...form.field('exceptsCalibre')}
        />
      )}
      {limit && (
        <Button
          variant="danger"
          label={t('action.delete')}
          onPress={() => onDone()}
        />
      )}
      <FormFooter
        onCancel={onCancel}
        onSave={form.submit}
        saveLabel={t('action.done')}
      />
    </>
  );
}

interface Props {
  value: Limit[];
  onChange: (limits: Limit[]) => void;
}

export function ExtraLimitsField({ value, onChange }: Props) {
  const { t, limitName } = useLicenceText();
  const [editing, setEditing] = useState<{ place?: number }>();
  const close = () => setEditing(undefined);

  return (
    <>
      <RowGroup>
        {value.map((limit, place) => (
          <ListRow
            key={place}
            title={limitName(limit)}
            onPress={() => setEditing({ place })}
          />
        ))}
        {value.length < MAX_EXTRA_LIMITS && (
          <ListRow
            icon={Plus}
            iconTone="accent"
            title={t('limit.add')}
            detail={t('limit.addHint')}
            chevron={false}
            onPress={() => setEditing({})}
          />
        )}
      </RowGroup>
      <Sheet
        open={editing !== undefined}
        onClose={close}
        title={t('limit.one')}
      >
        <LimitEditor
          limit={value[editing?.place ?? -1]}
          onCancel={close}
          onDone={limit => {
            onChange(withItem(value, editing?.place, limit));
            close();
          }}
        />
      </Sheet>
    </>
  );
}
