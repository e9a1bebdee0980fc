import { useState } from 'react';
import { View } from 'react-native';
import { Bar, CartesianChart } from 'victory-native';
import { ScrubArea } from '@/components/charts/scrub-area';
import {
  CHART_HEIGHT,
  CHART_PADDING,
  useChartAxes
} from '@/components/charts/use-chart-axes';
import { useChartScales } from '@/components/charts/use-chart-scales';
import { withSkia } from '@/components/styled/with-skia';
import { Text } from '@/components/ui/text';
import { useColors } from '@/theme/use-theme';

interface Props {
  /** `label` goes on the axis; `title`, if given, names the chosen bar in full. */
  bars: readonly {
    key: string;
    label: string;
    title?: string;
    value: number;
  }[];
  formatValue: (value: number) => string;
  /** For the gridlines' round values. */
  formatTick: (value: number) => string;
  accessibilityLabel: string;
}

const MAX_LABELS = 6;
const HEADROOM = 1.1;
const CORNERS = { topLeft: 4, topRight: 4 };

/** Bars from zero. The last is chosen at first; a tap or a drag reads another. */
function ScrubbedBars({
  bars,
  formatValue,
  formatTick,
  accessibilityLabel
}: Props) {
  const colors = useColors();
  const axes = useChartAxes();
  const [scales, onScales] = useChartScales();
  const [chosenKey, setChosenKey] = useState<string>();
  const places = bars.map((_, place) => place);
  const found = bars.findIndex(({ key }) => key === chosenKey);
  const selected = found < 0 ? bars.length - 1 : found;
  const chosen = bars[selected];
  const labelEvery = Math.ceil(bars.length / MAX_LABELS);

  if (!chosen) {
    return null;
  }

  const title = chosen.title ?? chosen.label;
  const highest = Math.max(...bars.map(({ value }) => value));

  return (
    <View className="gap-3">
      <View className="flex-row items-baseline justify-between gap-3">
        <Text variant="subhead" numeric>
          {formatValue(chosen.value)}
        </Text>
        <Text variant="caption" tone="muted" className="shrink">
          {title}
        </Text>
      </View>
      <ScrubArea
        summary={accessibilityLabel}
        valueText={`${title}: ${formatValue(chosen.value)}`}
        stops={places.map(place => ({ x: scales?.x(place) ?? 0 }))}
        selected={selected}
        onSelect={index => setChosenKey(bars[index]?.key)}
      >
        <CartesianChart
          data={bars.map(({ value }, place) => ({ place, value }))}
          xKey="place"
          yKeys={['value']}
          domain={{
            x: [-0.6, bars.length - 0.4],
            y: [0, HEADROOM * (highest || 1)]
          }}
          padding={CHART_PADDING}
          onScaleChange={onScales}
          xAxis={{
            ...axes.x,
            tickCount: MAX_LABELS,
            tickValues: places.filter(
              place => (bars.length - 1 - place) % labelEvery === 0
            ),
            formatXLabel: place => bars[place]?.label ?? ''
          }}
          yAxis={[
            {
              ...axes.y,
              ...(highest === 0 && { tickValues: [0] }),
              formatYLabel: formatTick
            }
          ]}
        >
          {({ points, chartBounds }) => {
            const shape = {
              chartBounds,
              roundedCorners: CORNERS,
              color: colors.primary,
              barWidth:
                (0.64 * (chartBounds.right - chartBounds.left)) /
                Math.max(bars.length, MAX_LABELS)
            };

            return (
              <>
                {/* Hides the gridlines behind the pale bars. */}
                <Bar {...shape} points={points.value} color={colors.card} />
                <Bar {...shape} points={points.value} opacity={0.45} />
                <Bar
                  {...shape}
                  points={points.value.slice(selected, selected + 1)}
                />
              </>
            );
          }}
        </CartesianChart>
      </ScrubArea>
    </View>
  );
}

export const BarChart = withSkia(ScrubbedBars, { height: CHART_HEIGHT });
