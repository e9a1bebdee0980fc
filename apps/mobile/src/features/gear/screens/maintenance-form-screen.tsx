import type { Maintenance } from '@shooting/domain/gear/gear-records';
import { FormScreen } from '@/components/records/form-screen';
import { FormGate } from '@/components/records/record-gate';
import { DateField } from '@/components/ui/date-field';
import { SuggestField } from '@/components/ui/suggest-field';
import { TextField } from '@/components/ui/text-field';
import { CompareChangeButton } from '@/features/gear/components/compare-change-button';
import { FirearmSelect } from '@/features/gear/components/firearm-select';
import { MomentField } from '@/features/gear/components/moment-field';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useMaintenanceForm } from '@/features/gear/hooks/use-maintenance-form';
import { useServiceKinds } from '@/features/gear/hooks/use-service-kinds';
import { useToday } from '@/lib/use-today';

interface Start {
  firearmId?: string;
  kind?: string;
}

function MaintenanceForm({
  entry,
  start
}: {
  entry: Maintenance | undefined;
  start: Start;
}) {
  const { t, currencySign } = useGearText();
  const today = useToday();
  const { form, roundsText, sessions, time } = useMaintenanceForm(entry, start);
  const kinds = useServiceKinds(form.draft.firearmId);

  return (
    <FormScreen
      title={entry && t('service.edit')}
      form={form}
      deletes={entry && { kind: 'maintenance', id: entry.id }}
    >
      <FirearmSelect
        label={t('firearm.one')}
        {...form.field('firearmId')}
        onChange={firearmId => form.update({ firearmId, time: undefined })}
      />
      <SuggestField
        label={t('service.kind')}
        suggestions={kinds}
        {...form.field('kind')}
      />
      <DateField
        label={t('word.date')}
        max={today}
        {...form.field('date')}
        onChange={date => form.update({ date, time: undefined })}
      />
      <MomentField sessions={sessions} {...form.field('time')} value={time} />
      <TextField
        label={t('service.atRoundCount')}
        optional
        inputMode="numeric"
        {...form.field('atRoundCount')}
        value={roundsText}
      />
      <TextField
        label={t('service.cost')}
        hint={t('service.costHint')}
        optional
        inputMode="decimal"
        unit={currencySign}
        {...form.field('costCents')}
      />
      <TextField label={t('note')} optional multiline {...form.field('note')} />
      {entry && <CompareChangeButton id={entry.id} />}
    </FormScreen>
  );
}

export function MaintenanceFormScreen({
  id,
  ...start
}: Start & { id?: string }) {
  return (
    <FormGate kind="maintenance" id={id}>
      {entry => <MaintenanceForm entry={entry} start={start} />}
    </FormGate>
  );
}
