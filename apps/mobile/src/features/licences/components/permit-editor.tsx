import { addDays, addMonths } from '@shooting/domain/dates/calendar';
import type { Licence } from '@shooting/domain/gear/gear-records';
import type { Permit } from '@shooting/domain/licences/limits';
import type { Limit } from '@shooting/domain/schemas/licence.schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-field';
import { SheetForm } from '@/components/ui/sheet-form';
import { SideBySide } from '@/components/ui/side-by-side';
import { TextField } from '@/components/ui/text-field';
import { RuleLink } from '@/features/gear';
import { CalibreScopeFields } from '@/features/licences/components/calibre-scope-fields';
import { useLimitWrites } from '@/features/licences/hooks/use-limit-writes';
import { usePermitForm } from '@/features/licences/hooks/use-permit-form';
import { attempt } from '@/lib/actions';

interface Props {
  licence: Licence;
  permit?: Permit;
  isRenewal?: boolean;
  onClose: () => void;
}

export function PermitEditor({
  licence,
  permit,
  isRenewal = false,
  onClose
}: Props) {
  const { t } = useTranslation('licences');
  const [opened] = useState(licence);
  const replace = useLimitWrites(opened);
  const edited = isRenewal ? undefined : permit;
  const save = (next?: Limit) => replace(edited, next).then(onClose);
  const form = usePermitForm(permit, isRenewal, save);
  const { from, to } = form.draft;
  const yearEnd = from && addDays(addMonths(from, 12), -1);

  return (
    <SheetForm
      form={form}
      onCancel={onClose}
      onDelete={edited && (() => attempt(save))}
    >
      <TextField
        label={t('permit.quantity')}
        inputMode="numeric"
        {...form.field('quantity')}
      />
      <RuleLink id="permit" />
      <CalibreScopeFields
        calibre={form.field('calibre')}
        excepts={form.field('exceptsCalibre')}
      />
      <SideBySide stacks>
        <DateField label={t('limit.from')} {...form.field('from')} />
        <DateField label={t('limit.to')} {...form.field('to')} />
      </SideBySide>
      {to !== yearEnd && (
        <Chip
          label={t('permit.oneYear')}
          className="-my-3 self-end"
          onPress={() => form.update({ to: yearEnd })}
        />
      )}
      <TextField
        label={t('permit.holdingCap')}
        hint={t('permit.holdingCapHint')}
        optional
        inputMode="numeric"
        {...form.field('holdingCap')}
      />
      <TextField
        label={t('number')}
        optional
        autoCorrect={false}
        autoCapitalize="characters"
        {...form.field('number')}
      />
    </SheetForm>
  );
}
