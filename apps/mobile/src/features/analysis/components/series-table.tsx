import type { ScoringMode } from '@shooting/domain/disciplines/disciplines';
import type {
  CountedShot,
  CountedShots
} from '@shooting/domain/sessions/counted-shots';
import {
  sumStages,
  type SessionSummary
} from '@shooting/domain/sessions/session-summary';
import { listSeriesNumbers } from '@shooting/domain/sessions/session-totals';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { RowGroup } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { TargetSelection } from '@/features/analysis/hooks/use-target-selection';
import { formatShot, formatTotal } from '@/features/analysis/score-text.utils';
import { classes } from '@/lib/classes';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useFormat } from '@/lib/format/use-format';
import { haptic } from '@/platform/haptics';
import { useCrowded } from '@/theme/use-crowded';

/** As many as leave each a thumb's width. */
const SHOTS_ACROSS = 5;

const ROW = 'flex-row items-center gap-2 border-b border-line px-4 py-2.5';

interface Props {
  summary: SessionSummary;
  counted: CountedShots;
  selection: TargetSelection | null;
}

function SumRow({ label, total }: { label: string; total: string }) {
  return (
    <View accessible className={classes(ROW, 'bg-raised')}>
      <Text variant="small" weight="semibold" tone="soft" className="flex-1">
        {label}
      </Text>
      <Text weight="bold" numeric>
        {total}
      </Text>
    </View>
  );
}

function ShotCell({
  shot,
  scoring,
  selection
}: Pick<Props, 'selection'> & { shot: CountedShot; scoring: ScoringMode }) {
  const { t } = useTranslation('analysis');
  const format = useFormat();
  const value = formatShot(format, shot, scoring);
  const isChosen = selection?.step?.shot === shot;
  const number = selection?.steps.find(step => step.shot === shot)?.number;

  return (
    <Pressable
      role="button"
      aria-label={t('shot.label', { number, value })}
      className={classes(
        'min-h-11 justify-center rounded-sm active:bg-fill',
        isChosen && 'bg-primary active:bg-primary'
      )}
      style={{ width: `${99.9 / SHOTS_ACROSS}%` }}
      onPress={() => {
        haptic('selection');
        selection?.chooseShot(isChosen ? null : shot.place);
      }}
    >
      <Text
        numeric
        maxFontSizeMultiplier={1.3}
        weight={shot.isX || isChosen ? 'semibold' : 'regular'}
        tone={isChosen ? 'onPrimary' : shot.isX ? 'accent' : 'soft'}
        className="text-center"
      >
        {value}
      </Text>
    </Pressable>
  );
}

/** A score sheet: each series with its shots, and a subtotal for each stage. */
export function SeriesTable({ summary, counted, selection }: Props) {
  const { t } = useTranslation('analysis');
  const names = useDisciplineNames();
  const format = useFormat();
  const isCrowded = useCrowded();
  const { series, scoring } = summary;
  const numbers = listSeriesNumbers(
    counted.series.length > 0
      ? counted.series.map(([first]) => first ?? {})
      : series
  );
  const stages = sumStages(series);
  const hasStages = (counted.discipline?.stages.length ?? 1) > 1;
  const longest = Math.max(...series.map(({ shots }) => shots));

  // Under large text, a long series takes the whole width, below its number and total.
  const isStacked = isCrowded && (longest > 5 || scoring === 'decimal');
  const text = (total: number) => formatTotal(format, total, scoring);

  const renderShots = (at: number) => (
    <View
      className={classes('flex-row flex-wrap', isStacked ? 'w-full' : 'flex-1')}
    >
      {counted.series[at]?.map(shot => (
        <ShotCell key={shot.place} {...{ shot, scoring, selection }} />
      )) ?? (
        <Text variant="small" tone="muted">
          {t('series.shots', { count: series[at]?.shots ?? 0 })}
        </Text>
      )}
    </View>
  );

  const seriesRow = (total: number, at: number) => (
    <View
      key={at}
      accessible={!counted.series[at]}
      testID={`series-${at + 1}`}
      className={classes(
        ROW,
        counted.series[at] && 'gap-x-1 py-0.5',
        isStacked && 'flex-wrap justify-between',
        at === selection?.seriesAt && 'bg-selected'
      )}
    >
      <Text variant="small" tone="muted" numeric className="min-w-5">
        {isStacked
          ? t('target.seriesNumber', { number: numbers[at] })
          : numbers[at]}
      </Text>
      {!isStacked && renderShots(at)}
      <Text
        weight="semibold"
        numeric
        className={classes(
          'text-right',
          scoring === 'decimal' ? 'min-w-12' : 'min-w-10'
        )}
      >
        {text(total)}
      </Text>
      {isStacked && renderShots(at)}
    </View>
  );

  return (
    <RowGroup>
      {stages.map(({ stage, total }) => (
        <View key={stage}>
          {!summary.totalsBy &&
            series.map(
              (each, at) => each.stage === stage && seriesRow(each.total, at)
            )}
          {hasStages && (
            <SumRow
              label={names.stage(counted.discipline?.stages[stage])}
              total={text(total)}
            />
          )}
        </View>
      ))}
      {!(hasStages && stages.length === 1) && (
        <SumRow label={t('series.total')} total={text(summary.total ?? 0)} />
      )}
    </RowGroup>
  );
}
