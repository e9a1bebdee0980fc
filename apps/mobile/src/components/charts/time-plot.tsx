import {
  Circle,
  DashPathEffect,
  Line as Rule
} from '@shopify/react-native-skia';
import { Fragment } from 'react';
import { CartesianChart, Line, Scatter } from 'victory-native';
import { listTimeTicks } from '@/components/charts/time-axis';
import {
  CHART_PADDING,
  useChartAxes
} from '@/components/charts/use-chart-axes';
import type { OnScales } from '@/components/charts/use-chart-scales';
import { ValueBands, type ValueBand } from '@/components/charts/value-bands';
import { useFormat } from '@/lib/format/use-format';
import { useColors } from '@/theme/use-theme';

export type TimePoint = {
  /** Days since 1970; a fraction orders the points of one day. */
  at: number;
  /** Null leaves a gap. */
  value: number | null;
  average: number | null;
  isMarked: boolean;
};

export interface TimePlotProps {
  /** In time order. */
  points: TimePoint[];
  bands?: readonly ValueBand[];
  /** Day numbers to flag. */
  flags?: readonly number[];
  /** Values to rule across the chart. */
  goals?: readonly number[];
  /** The highest value that there can be. */
  ceiling?: number;
  formatTick: (value: number) => string;
}

const Y_PADDING = 0.18;
const X_PADDING = 0.03;
const FLAG_HEIGHT = 14;
const CROWDED_POINTS = 40;

function getDomain(
  points: readonly TimePoint[],
  goals: readonly number[],
  ceiling: number
) {
  const values = points
    .flatMap(({ value, average }) => [value, average])
    .filter(value => value !== null)
    .concat(goals);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const [first, last] = [points[0]?.at ?? 0, points.at(-1)?.at ?? 0];
  const margin = Math.max(Y_PADDING * (high - low), 0.005 * high) || 1;
  const slack = X_PADDING * (last - first) + 0.25;

  return {
    x: [first - slack, last + slack] as [number, number],
    y: [
      Math.max(0, low - margin),
      Math.max(high, Math.min(ceiling, high + margin))
    ] as [number, number]
  };
}

export function TimePlot({
  points,
  bands = [],
  flags = [],
  goals = [],
  ceiling = Infinity,
  formatTick,
  onScales
}: TimePlotProps & { onScales: OnScales }) {
  const colors = useColors();
  const axes = useChartAxes();
  const domain = getDomain(points, goals, ceiling);
  const ticks = listTimeTicks(...domain.x, useFormat());

  return (
    <CartesianChart
      data={points}
      xKey="at"
      yKeys={['value', 'average']}
      domain={domain}
      padding={CHART_PADDING}
      onScaleChange={onScales}
      xAxis={{
        ...axes.x,
        tickCount: ticks.size,
        tickValues: [...ticks.keys()],
        formatXLabel: at => ticks.get(at) ?? ''
      }}
      yAxis={[
        {
          ...axes.y,
          formatYLabel: value =>
            (value ?? 0) > ceiling ? '' : formatTick(value ?? 0)
        }
      ]}
      // Unclipped, so that a perfect score on the top line shows whole.
      renderOutside={({ points: drawn }) => (
        <>
          {points.length <= CROWDED_POINTS && (
            <Line
              points={drawn.value}
              color={colors.muted}
              strokeWidth={1}
              opacity={0.4}
            />
          )}
          <Scatter
            points={drawn.value}
            color={colors.muted}
            radius={points.length > CROWDED_POINTS ? 2 : 3}
          />
          <Line
            points={drawn.average}
            connectMissingData
            curveType="monotoneX"
            color={colors.primary}
            strokeWidth={2.5}
            strokeCap="round"
          />
          {drawn.value.map(
            ({ x, y }, at) =>
              points[at]?.isMarked && (
                <Fragment key={at}>
                  <Circle cx={x} cy={y ?? 0} r={5} color={colors.success} />
                  <Circle cx={x} cy={y ?? 0} r={2.5} color={colors.card} />
                </Fragment>
              )
          )}
        </>
      )}
    >
      {({ points: drawn, chartBounds, xScale, yScale }) => {
        const { left, right, bottom } = chartBounds;

        return (
          <>
            <ValueBands
              bands={bands}
              bounds={chartBounds}
              yScale={yScale}
              drawn={[
                ...drawn.value,
                ...drawn.average,
                ...flags.map(at => ({
                  x: xScale(at),
                  y: bottom - FLAG_HEIGHT / 2
                }))
              ]}
              ruled={goals}
              font={axes.font}
              colors={colors}
            />
            {goals.map(value => (
              <Rule
                key={value}
                p1={{ x: left, y: yScale(value) }}
                p2={{ x: right, y: yScale(value) }}
                color={colors.ink}
                strokeWidth={1.5}
              >
                <DashPathEffect intervals={[5, 4]} />
              </Rule>
            ))}
            {flags.map(at => (
              <Rule
                key={at}
                p1={{ x: xScale(at), y: bottom - FLAG_HEIGHT }}
                p2={{ x: xScale(at), y: bottom }}
                color={colors.info}
                strokeWidth={2}
              />
            ))}
          </>
        );
      }}
    </CartesianChart>
  );
}
