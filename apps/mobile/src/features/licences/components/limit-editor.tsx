import type { Limit } from '@shooting/domain/schemas/licence.schema';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/components/ui/chip';
import { CountFields } from '@/components/ui/count-fields';
import { DateField } from '@/components/ui/date-field';
import { FieldFrame } from '@/components/ui/field-frame';
import { SheetForm } from '@/components/ui/sheet-form';
import { SideBySide } from '@/components/ui/side-by-side';
import { SwitchRow } from '@/components/ui/switch-row';
import { CalibreField, FirearmSelect } from '@/features/gear';
import { useLimitForm } from '@/features/licences/hooks/use-limit-form';

const BASES = ['trailing', 'calendar-year', 'permit', 'stock'] as const;

interface Props {
  limit: Limit | undefined;
  /** With nothing, the limit is removed. */
  onDone: (limit?: Limit) => void;
  onCancel: () => void;
}

export function LimitEditor({ limit, onDone, onCancel }: Props) {
  const { t } = useTranslation('licences');
  const form = useLimitForm(limit, onDone);
  const { basis, calibre } = form.draft;

  return (
    <SheetForm
      form={form}
      saveLabel={t('action.done')}
      onCancel={onCancel}
      onDelete={limit && onDone}
    >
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
      <CountFields
        fields={[
          { label: t('limit.quantity'), ...form.field('quantity') },
          basis === 'trailing' && {
            label: t('limit.period'),
            ...form.field('days')
          }
        ]}
      />
      {basis === 'permit' && (
        <SideBySide stacks>
          <DateField label={t('limit.from')} {...form.field('from')} />
          <DateField label={t('limit.to')} {...form.field('to')} />
        </SideBySide>
      )}
      <FirearmSelect
        label={t('limit.firearm')}
        noneLabel={t('limit.anyFirearm')}
        {...form.field('firearmId')}
      />
      <CalibreField
        label={t('limit.calibre')}
        optional
        {...form.field('calibre')}
      />
      {calibre.trim() !== '' && (
        <SwitchRow
          label={t('limit.except')}
          className="border-b-0 py-0"
          {...form.field('exceptsCalibre')}
        />
      )}
    </SheetForm>
  );
}
