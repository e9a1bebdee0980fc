import type { TrendQuery } from '@shooting/domain/progress/trend';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { EmptyView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { ScrubbedTrend } from '@/features/progress/components/scrubbed-trend';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import {
  useTrendChart,
  type TrendChart
} from '@/features/progress/hooks/use-trend-chart';
import { useCrowded } from '@/theme/use-crowded';

const LEGEND = {
  session: 'h-1.5 w-1.5 rounded-full bg-muted',
  average: 'h-0.5 w-3.5 rounded-full bg-primary',
  record: 'h-2.5 w-2.5 rounded-full border-2 border-success',
  goal: 'h-0.5 w-2 bg-ink',
  gear: 'h-3 w-0.5 bg-info'
};

function Legend({ chart: { trend, plot, events } }: { chart: TrendChart }) {
  const { t } = useTranslation('progress');
  const entries = [
    'session' as const,
    'average' as const,
    trend.points.some(({ isRecord }) => isRecord) && ('record' as const),
    plot.goals.length > 0 && ('goal' as const),
    events.length > 0 && ('gear' as const)
  ].filter(entry => entry !== false);

  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
      {entries.map(entry => (
        <View key={entry} className="max-w-full flex-row items-center gap-1.5">
          <View className={LEGEND[entry]} />
          <Text variant="caption" tone="muted" className="shrink">
            {t(`trend.legend.${entry}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The whole period's figures, however few of its sessions are drawn. */
function PeriodFigures({ chart }: { chart: TrendChart }) {
  const { t } = useTranslation('progress');
  const crowded = useCrowded();

  return (
    <View className="flex-row flex-wrap justify-between gap-y-2 border-t border-line pt-3">
      {chart.figures.map(([name, value]) => (
        <View
          key={name}
          accessible
          className={crowded ? 'min-w-[50%] gap-0.5' : 'gap-0.5 pr-2'}
        >
          <Text variant="caption" tone="muted">
            {t(`figure.${name}`)}
          </Text>
          <Text weight="medium" numeric>
            {value}
          </Text>
        </View>
      ))}
    </View>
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
          <Legend chart={chart} />
          {trend.isThinned && (
            <Text variant="caption" tone="muted">
              {t('trend.thinned', { sessions: format.number(trend.sessions) })}
            </Text>
          )}
          <PeriodFigures chart={chart} />
        </>
      )}
    </Card>
  );
}
