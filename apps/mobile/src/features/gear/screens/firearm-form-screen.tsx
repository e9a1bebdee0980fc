import type { Firearm } from '@shooting/domain/gear/gear-records';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/records/form-screen';
import { FormGate } from '@/components/records/record-gate';
import { ChipRow } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-field';
import { FieldFrame } from '@/components/ui/field-frame';
import { SideBySide } from '@/components/ui/side-by-side';
import { TextField } from '@/components/ui/text-field';
import { FirearmFields } from '@/features/gear/components/firearm-fields';
import { RuleLink } from '@/features/gear/components/rule-link';
import { CLICK_UNITS } from '@/features/gear/gear.constants';
import { useFirearmForm } from '@/features/gear/hooks/use-firearm-form';
import { useAfterSave } from '@/lib/records/use-after-save';
import { useToday } from '@/lib/use-today';

const UNITS = ['mm', 'moa', 'mrad'] as const;

function FirearmForm({ firearm }: { firearm: Firearm | undefined }) {
  const { t } = useTranslation('gear');
  const today = useToday();
  const form = useFirearmForm(firearm, useAfterSave('FirearmDetail', firearm));
  const { unit, openingRoundCount, openingCountDate } = form.draft;

  return (
    <FormScreen title={firearm && t('firearm.edit')} form={form}>
      <FirearmFields form={form} />
      <TextField
        label={t('firearm.serial')}
        optional
        autoCorrect={false}
        autoCapitalize="characters"
        {...form.field('serialNumber')}
      />
      {(form.showsLicence || Boolean(firearm?.guiaNumber)) && (
        <>
          <TextField
            label={t('firearm.guia')}
            optional
            autoCorrect={false}
            autoCapitalize="characters"
            {...form.field('guiaNumber')}
          />
          <RuleLink id="guia" />
        </>
      )}
      <DateField
        label={t('firearm.purchaseDate')}
        optional
        max={today}
        {...form.field('purchaseDate')}
      />
      <TextField
        label={t('firearm.opening')}
        hint={t('firearm.openingHint')}
        optional
        inputMode="numeric"
        {...form.field('openingRoundCount')}
      />
      {(openingRoundCount !== '' || openingCountDate !== '') && (
        <DateField
          label={t('firearm.openingDate')}
          hint={t('firearm.openingDateHint')}
          optional
          max={today}
          {...form.field('openingCountDate')}
        />
      )}
      <FieldFrame label={t('click.title')} hint={t('click.hint')} optional>
        <ChipRow
          wrap
          label={t('click.title')}
          options={[
            { value: null, label: t('click.unset') },
            ...UNITS.map(value => ({ value, label: CLICK_UNITS[value] }))
          ]}
          {...form.field('unit')}
        />
      </FieldFrame>
      {unit && (
        <SideBySide stacks>
          <TextField
            label={t('click.horizontal')}
            inputMode="decimal"
            unit={CLICK_UNITS[unit]}
            {...form.field('horizontal')}
          />
          <TextField
            label={t('click.vertical')}
            placeholder={t('click.same')}
            inputMode="decimal"
            unit={CLICK_UNITS[unit]}
            {...form.field('vertical')}
          />
        </SideBySide>
      )}
      {unit === 'mm' && (
        <TextField
          label={t('click.distance')}
          inputMode="decimal"
          unit="m"
          {...form.field('atDistanceM')}
        />
      )}
    </FormScreen>
  );
}

export function FirearmFormScreen({ id }: { id?: string }) {
  return (
    <FormGate kind="firearms" id={id}>
      {firearm => <FirearmForm firearm={firearm} />}
    </FormGate>
  );
}
