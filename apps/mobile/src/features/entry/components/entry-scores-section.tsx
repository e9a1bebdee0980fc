import { typedTotal } from '@shooting/domain/entry/draft-problems';
import { ENTRY_METHODS } from '@shooting/domain/entry/session-draft';
import { sumOfTotals } from '@shooting/domain/scoring/totals';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ChipRow } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-field';
import { SelectField } from '@/components/ui/select-field';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { totalText } from '@/features/analysis';
import { EntryCountField } from '@/features/entry/components/entry-count-field';
import { EntrySeriesCard } from '@/features/entry/components/entry-series-card';
import {
  useEntry,
  useEntryActions,
  useFieldProblem
} from '@/features/entry/hooks/use-entry';
import { useEntryCourse } from '@/features/entry/hooks/use-entry-course';
import { useEntrySeries } from '@/features/entry/hooks/use-entry-series';
import { useEntrySetup } from '@/features/entry/hooks/use-entry-setup';
import { useFormat } from '@/lib/format/use-format';
import { useDisciplineChoices } from '@/lib/use-discipline-choices';
import { useToday } from '@/lib/use-today';

function SeriesTotalField({ at }: { at: number }) {
  const format = useFormat();
  const { setTotal } = useEntryActions();
  const { series, title, ...rules } = useEntrySeries(at);
  const problem = useFieldProblem(
    found => found.field === 'total' && found.series === at
  );

  return (
    series && (
      <TextField
        {...problem}
        label={title}
        unit={`/ ${format.editable(typedTotal(series, rules).best)}`}
        inputMode={rules.scoring === 'decimal' ? 'decimal' : 'numeric'}
        className="w-1/2 p-1.5"
        value={series.total}
        onChange={text => setTotal(at, text)}
      />
    )
  );
}

export function SumOfSeries() {
  const { t } = useTranslation('analysis');
  const format = useFormat();
  const scores = useEntry(state => state.draft.scores);
  const total = sumOfTotals(
    scores.series.map(each => ({ total: typedTotal(each, scores).value ?? 0 }))
  );

  return (
    <View accessible className="flex-row items-baseline justify-between">
      <Text tone="muted">{t('series.total')}</Text>
      <Text variant="heading" numeric testID="running-total">
        {totalText(format, total, scores.scoring)}
      </Text>
    </View>
  );
}

export function EntryScoresSection() {
  const { t } = useTranslation('sessions');
  const today = useToday();
  const disciplines = useDisciplineChoices();
  const { discipline, day } = useEntrySetup();
  const { store, changeScores } = useEntryActions();
  const { seriesCount, mostSeries, change } = useEntryCourse();
  const method = useEntry(state => state.draft.scores.method);
  const places = Array.from({ length: seriesCount }, (_, at) => at);

  return (
    <>
      <View className="flex-row gap-3">
        <SelectField
          {...discipline}
          label={t('word.discipline')}
          options={disciplines}
          className="flex-[4]"
        />
        <DateField
          {...day}
          label={t('word.date')}
          max={today}
          className="flex-[3]"
        />
      </View>
      <ChipRow
        label={t('form.method')}
        options={ENTRY_METHODS.map(value => ({
          value,
          label: t(`form.methods.${value}`)
        }))}
        value={method}
        onChange={chosen => changeScores({ method: chosen })}
      />
      {method === 'shots' &&
        places.map(at => <EntrySeriesCard key={at} at={at} />)}
      {method === 'totals' && (
        <View className="-m-1.5 flex-row flex-wrap">
          {places.map(at => (
            <SeriesTotalField key={at} at={at} />
          ))}
        </View>
      )}
      {method === 'unscored' ? (
        <>
          <SideBySide stacks>
            <EntryCountField
              name="unscoredRounds"
              label={t('form.roundsFired')}
            />
            <EntryCountField name="warmupShots" label={t('form.warmupShots')} />
          </SideBySide>
          <Text variant="small" tone="muted">
            {t('form.countsHint')}
          </Text>
        </>
      ) : (
        <>
          <Button
            variant="secondary"
            label={t('form.toDetails')}
            onPress={() => store.setState({ part: 'details' })}
          />
          <Button
            variant="ghost"
            icon={Plus}
            label={t('form.addSeries')}
            disabled={seriesCount >= mostSeries}
            onPress={() => change({ seriesCount: seriesCount + 1 })}
          />
        </>
      )}
    </>
  );
}
