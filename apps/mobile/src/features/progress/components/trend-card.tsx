import type { Trend } from '@shooting/domain/progress/trend';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TimeChart } from '@/components/charts/time-chart';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { EmptyView } from '@/components/ui/states';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useProgressLinks } from '@/features/progress/hooks/use-progress-links';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import {
  useTrendChart,
  type TrendChart,
  type TrendQuery
} from '@/features/progress/hooks/use-trend-chart';

const LEGEND = {
  session: 'h-1.5 w-1.5 rounded-full bg-muted',
  average: 'h-0.5 w-3.5 rounded-full bg-primary',
  record: 'h-2.5 w-2.5 rounded-full border-2 border-success',
  gear: 'h-3 w-0.5 bg-info'
};

function Legend({ trend, hasGear }: { trend: Trend; hasGear: boolean }) {
  const { t } = useTranslation('progress');
  const entries = [
    'session' as const,
    'average' as const,
    trend.points.some(({ isRecord }) => isRecord) && ('record' as const),
    hasGear && ('gear' as const)
  ].filter(entry => entry !== false);

  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
      {entries.map(entry => (
        <View key={entry} className="flex-row items-center gap-1.5">
          <View className={LEGEND[entry]} />
          <Text variant="caption" tone="muted">
            {t(`trend.legend.${entry}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Holds the chosen point, so that scrubbing renders only the readout and the cursor. */
function ScrubbedTrend({ chart, name }: { chart: TrendChart; name: string }) {
  const { t, format } = useProgressWords();
  const { openSession } = useProgressLinks();
  const [chosenId, setChosenId] = useState<string>();
  const { points } = chart.trend;
  const found = points.findIndex(({ result }) => result.id === chosenId);
  const selected =
    found < 0
      ? points.map(({ value }) => value !== null).lastIndexOf(true)
      : found;
  const point = points[selected];

  if (!point) {
    return null;
  }

  const { result, value, average, isRecord } = point;
  const valueText =
    value === null ? t('trend.noValue') : chart.valueText(value);
  const sinceDay = points[selected - 1]?.result.day ?? '';
  const facts = [
    format.day(result.day),
    result.session.isMatch && t('trend.match'),
    average !== null &&
      t('trend.average', { value: chart.averageText(average) }),
    ...chart.events
      .filter(({ day }) => day > sinceDay && day <= result.day)
      .map(({ label }) => label)
  ]
    .filter(Boolean)
    .join(' · ');

  function open(index: number) {
    const tapped = points[index]?.result;

    if (tapped) {
      setChosenId(tapped.id);
      openSession(tapped);
    }
  }

  return (
    <>
      <Tappable
        feedback="dim"
        accessibilityHint={t('records.openSession')}
        className="min-h-12 flex-row items-center gap-3"
        onPress={() => open(selected)}
      >
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="heading" numeric testID={`readout-${name}`}>
              {valueText}
            </Text>
            {isRecord && <Badge tone="success" label={t('records.record')} />}
          </View>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {facts}
          </Text>
        </View>
        <Icon icon={ChevronRight} tone="muted" />
      </Tappable>
      <TimeChart
        {...chart.plot}
        testID={`chart-${name}`}
        summary={chart.summary}
        valueText={`${valueText}, ${facts}`}
        selected={selected}
        onSelect={index => setChosenId(points[index]?.result.id)}
        onTap={open}
      />
    </>
  );
}

export function TrendCard({
  heading,
  ...query
}: TrendQuery & { heading: ReactNode }) {
  const { t, format } = useProgressWords();
  const chart = useTrendChart(query);
  const { trend } = chart;
  const lack = query.metric === 'meanRadius' ? 'noRadius' : 'tooFew';

  return (
    <Card>
      {heading}
      {trend.sessions < 2 ? (
        <EmptyView
          framed
          icon={ChartLine}
          tone="neutral"
          title={t(`trend.${lack}`)}
          message={t(`trend.${lack}Hint`)}
        />
      ) : (
        <>
          <ScrubbedTrend chart={chart} name={query.metric} />
          <Legend trend={trend} hasGear={chart.events.length > 0} />
          {trend.isThinned && (
            <Text variant="caption" tone="muted">
              {t('trend.thinned', { sessions: format.number(trend.sessions) })}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}
