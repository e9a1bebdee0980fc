import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { ScrubArea } from '@/components/charts/scrub-area';
import { TimePlot, type TimePlotProps } from '@/components/charts/time-plot';
import { CHART_HEIGHT } from '@/components/charts/use-chart-axes';
import { useChartScales } from '@/components/charts/use-chart-scales';
import { withSkia } from '@/components/styled/with-skia';

type Props = TimePlotProps &
  Omit<ComponentProps<typeof ScrubArea>, 'stops' | 'children'>;

const CURSOR_SIZE = 16;
const AXIS_HEIGHT = 20;

/** Values on a true date axis, with a cursor on the chosen point. */
function ScrubbedPlot({
  points,
  bands,
  flags,
  ceiling,
  formatTick,
  ...scrubbing
}: Props) {
  const [scales, onScales] = useChartScales();
  const chosen = points[scrubbing.selected];

  return (
    <ScrubArea
      {...scrubbing}
      stops={points.map(({ at }) => scales?.x(at) ?? 0)}
    >
      <TimePlot
        points={points}
        bands={bands}
        flags={flags}
        ceiling={ceiling}
        formatTick={formatTick}
        onScales={onScales}
      />
      {scales && chosen && (
        <View
          className="absolute top-0 items-center"
          style={{
            left: scales.x(chosen.at) - CURSOR_SIZE / 2,
            width: CURSOR_SIZE,
            bottom: AXIS_HEIGHT
          }}
        >
          <View className="w-px flex-1 bg-muted opacity-40" />
          {chosen.value !== null && (
            <View
              className="absolute h-4 w-4 items-center justify-center rounded-full bg-card"
              style={{ top: scales.y(chosen.value) - CURSOR_SIZE / 2 }}
            >
              <View className="h-2.5 w-2.5 rounded-full bg-primary" />
            </View>
          )}
        </View>
      )}
    </ScrubArea>
  );
}

export const TimeChart = withSkia(ScrubbedPlot, { height: CHART_HEIGHT });
