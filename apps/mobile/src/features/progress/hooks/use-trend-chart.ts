import { dayNumber } from '@shooting/domain/dates/plain-date';
import { LEVELS } from '@shooting/domain/progress/level';
import {
  buildTrend,
  listGearChanges,
  type TrendQuery
} from '@shooting/domain/progress/trend';
import { placeDays } from '@/components/charts/time-axis';
import { useGearEvents } from '@/features/gear';
import { useGoals } from '@/features/progress/hooks/use-goals';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';

/** Ticks are round numbers, so they show only the digits that tell them apart. */
const MAX_TICK_DIGITS = 5;

/** A trend as the chart takes it, in the user's units and words. */
export function useTrendChart(query: TrendQuery) {
  const { t, format, words } = useProgressWords();
  const gearEvents = useGearEvents();
  const standings = useGoals();
  const trend = buildTrend(query);
  const { course, metric } = query;
  const isRadius = metric === 'meanRadius';
  const perUnit = isRadius ? format.mmPerLengthUnit : 1;
  const inUnits = (value: number | null) => value && value / perUnit;
  const best =
    metric === 'total'
      ? course.maxTotal
      : (10 * course.maxTotal) / course.shots;
  const averageText = (value: number) =>
    isRadius ? words.radius(value) : format.number(value, 1);
  const valueText = (value: number) =>
    metric === 'total' ? words.score(value, course) : averageText(value);
  const valued = trend.points.filter(({ value }) => value !== null);
  const [first, last] = [valued[0], valued.at(-1)];
  const places = placeDays(trend.points.map(({ result }) => result.day));
  const events = listGearChanges(trend, gearEvents);
  const goals = standings
    .filter(
      each =>
        !isRadius &&
        !each.hasEnded &&
        each.goal.disciplineCode === course.disciplineCode &&
        each.course.key === course.key &&
        each.goal.total <= course.maxTotal
    )
    .map(({ goal }) => (goal.total * best) / course.maxTotal);

  return {
    trend,
    events,
    valueText,
    averageText,
    figures: [
      ['sessions', format.number(trend.sessions)],
      ['average', averageText(trend.mean ?? 0)],
      ['best', valueText((isRadius ? trend.lowest : trend.highest) ?? 0)],
      ['worst', valueText((isRadius ? trend.highest : trend.lowest) ?? 0)]
    ] as const,
    plot: {
      points: trend.points.map(({ value, average, isRecord }, index) => ({
        at: places[index] ?? 0,
        value: inUnits(value),
        average: inUnits(average),
        isMarked: isRecord
      })),
      bands: isRadius
        ? undefined
        : LEVELS.map(({ name, fromPercent }) => ({
            from: (best * fromPercent) / 100,
            label: t(`level.${name}`)
          })),
      ceiling: isRadius ? undefined : best,
      goals: [...new Set(goals)],
      flags: [...new Set(events.map(({ day }) => dayNumber(day)))],
      formatTick: (value: number) => format.editable(value, MAX_TICK_DIGITS)
    },
    summary:
      first && last
        ? t('trend.summary', {
            metric: t(`metric.${metric}`),
            sessions: format.number(trend.sessions),
            from: format.day(first.result.day),
            to: format.day(last.result.day),
            lowest: valueText(trend.lowest ?? 0),
            highest: valueText(trend.highest ?? 0),
            mean: averageText(trend.mean ?? 0),
            latest: valueText(last.value ?? 0)
          })
        : ''
  };
}

export type TrendChart = ReturnType<typeof useTrendChart>;
