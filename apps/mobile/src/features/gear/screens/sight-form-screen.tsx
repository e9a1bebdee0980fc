import type { Sight } from '@shooting/domain/gear/gear-records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormScreen } from '@/components/records/form-screen';
import { FormGate } from '@/components/records/record-gate';
import { DateField } from '@/components/ui/date-field';
import { RowGroup } from '@/components/ui/list-row';
import { Segments } from '@/components/ui/segments';
import { SuggestField } from '@/components/ui/suggest-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { CompareChangeButton } from '@/features/gear/components/compare-change-button';
import { FirearmSelect } from '@/features/gear/components/firearm-select';
import { useSightForm } from '@/features/gear/hooks/use-sight-form';
import { useToday } from '@/lib/use-today';

const USUAL_CLICKS = ['1', '2', '3', '4', '5', '6'];

const AXES = [
  {
    label: 'sight.horizontal',
    sign: 'signH',
    clicks: 'clicksH',
    less: 'left',
    more: 'right'
  },
  {
    label: 'sight.vertical',
    sign: 'signV',
    clicks: 'clicksV',
    less: 'down',
    more: 'up'
  }
] as const;

function SightForm({
  entry,
  firearmId
}: {
  entry: Sight | undefined;
  firearmId: string | undefined;
}) {
  const { t } = useTranslation('gear');
  const today = useToday();
  const form = useSightForm(entry, firearmId);

  return (
    <FormScreen
      title={entry && t('sight.edit')}
      form={form}
      deletes={entry && { kind: 'sights', id: entry.id }}
    >
      <FirearmSelect label={t('firearm.one')} {...form.field('firearmId')} />
      {AXES.map(({ label, sign, clicks, less, more }) => (
        <View key={label} className="gap-2">
          <SuggestField
            suggestions={USUAL_CLICKS}
            label={t(label)}
            placeholder="0"
            inputMode="numeric"
            {...form.field(clicks)}
          />
          <Segments
            label={t('sight.direction', { field: t(label) })}
            options={[
              { value: -1, label: t(`sight.way.${less}`) },
              { value: 1, label: t(`sight.way.${more}`) }
            ]}
            {...form.field(sign)}
          />
        </View>
      ))}
      <Text variant="small" tone="muted">
        {t('sight.hint')}
      </Text>
      <DateField label={t('word.date')} max={today} {...form.field('date')} />
      <RowGroup>
        <SwitchRow
          label={t('sight.makeZero')}
          detail={t('sight.makeZeroHint')}
          {...form.field('isZero')}
        />
      </RowGroup>
      <TextField label={t('note')} optional multiline {...form.field('note')} />
      {entry && <CompareChangeButton id={entry.id} />}
    </FormScreen>
  );
}

export function SightFormScreen({
  id,
  firearmId
}: {
  id?: string;
  firearmId?: string;
}) {
  return (
    <FormGate kind="sights" id={id}>
      {entry => <SightForm entry={entry} firearmId={firearmId} />}
    </FormGate>
  );
}
