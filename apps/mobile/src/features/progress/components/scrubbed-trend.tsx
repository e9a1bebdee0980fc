import { dayNumber } from '@shooting/domain/dates/plain-date';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { TimeChart } from '@/components/charts/time-chart';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useProgressLinks } from '@/features/progress/hooks/use-progress-links';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import type { TrendChart } from '@/features/progress/hooks/use-trend-chart';
import { useCrowded } from '@/theme/use-crowded';

/** Holds the chosen point, so that scrubbing renders only the readout and the cursor. */
export function ScrubbedTrend({
  chart,
  name
}: {
  chart: TrendChart;
  name: string;
}) {
  const { t, format } = useProgressWords();
  const { openSession, openChange } = useProgressLinks();
  const crowded = useCrowded();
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
  const day = format.day(result.day);
  const match = result.session.isMatch && t('trend.match');
  const record = isRecord && t('records.record');
  const rolling =
    average === null
      ? ''
      : t('trend.average', { value: chart.averageText(average) });
  const changes = chart.events.filter(
    event => event.day > sinceDay && event.day <= result.day
  );
  const gear = [...new Set(changes.map(({ label }) => label))].join(' · ');
  const lastChange =
    chart.events.filter(event => event.day <= result.day).at(-1) ??
    chart.events[0];

  function compareAround(flag: number) {
    const change = chart.events.find(event => dayNumber(event.day) === flag);

    if (change) {
      openChange(result.course.disciplineCode, change.id);
    }
  }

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
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="heading" numeric testID={`readout-${name}`}>
              {valueText}
            </Text>
            {record && <Badge tone="success" label={record} />}
            {match && <Badge tone="accent" label={match} />}
          </View>
          <Text variant="small" tone="muted">
            {rolling ? day + (crowded ? '\n' : ' · ') + rolling : day}
          </Text>
        </View>
        <Icon icon={ChevronRight} tone="muted" />
      </Tappable>
      <TimeChart
        {...chart.plot}
        testID={`chart-${name}`}
        summary={chart.summary}
        valueText={[valueText, record, match, day, rolling, gear]
          .filter(Boolean)
          .join(', ')}
        selected={selected}
        onSelect={index => setChosenId(points[index]?.result.id)}
        onTapPoint={open}
        onTapFlag={compareAround}
      />
      {lastChange && (
        <Tappable
          feedback="dim"
          className="-my-1 min-h-12 flex-row items-center gap-3"
          onPress={() =>
            openChange(result.course.disciplineCode, lastChange.id)
          }
        >
          <View className="flex-1">
            <Text variant="small" tone="info">
              {`${lastChange.label} · ${format.day(lastChange.day)}`}
            </Text>
            <Text variant="caption" tone="muted">
              {t('trend.compareAround')}
            </Text>
          </View>
          <Icon icon={ChevronRight} tone="muted" />
        </Tappable>
      )}
    </>
  );
}
