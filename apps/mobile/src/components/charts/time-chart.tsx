import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { findNearestStop, type Stop } from '@/components/charts/nearest-stop';
import { ScrubArea } from '@/components/charts/scrub-area';
import { TimePlot, type TimePlotProps } from '@/components/charts/time-plot';
import { CHART_HEIGHT } from '@/components/charts/use-chart-axes';
import { useChartScales } from '@/components/charts/use-chart-scales';
import { withSkia } from '@/components/styled/with-skia';
import { WhenInView } from '@/components/ui/when-in-view';

type Props = TimePlotProps &
  Omit<ComponentProps<typeof ScrubArea>, 'stops' | 'children' | 'onTap'> & {
    onTapPoint: (index: number) => void;
    onTapFlag: (day: number) => void;
  };

const CURSOR_SIZE = 16;
const AXIS_HEIGHT = 20;
const FLAG_Y = CHART_HEIGHT - AXIS_HEIGHT;

// Wrapped in a function, so that the chart library is not run until a plot is drawn.
const LoadedPlot = withSkia((props: ComponentProps<typeof TimePlot>) => (
  <TimePlot {...props} />
));

/** Values on a true date axis, with a cursor on the chosen point. */
export function TimeChart({
  points,
  bands,
  flags,
  goals,
  ceiling,
  formatTick,
  onTapPoint,
  onTapFlag,
  ...scrubbing
}: Props) {
  const [scales, onScales] = useChartScales();
  const chosen = points[scrubbing.selected];
  const stops = points.map(({ at, value }) => ({
    x: scales?.x(at) ?? 0,
    // A gap is never the nearest.
    y: value === null ? Infinity : scales?.y(value)
  }));

  function tap(touch: Stop) {
    const marks = (flags ?? []).map(day => ({
      x: scales?.x(day) ?? 0,
      y: FLAG_Y
    }));
    const nearest = findNearestStop([...stops, ...marks], touch);
    const flag = flags?.[nearest - stops.length];

    if (flag !== undefined) {
      onTapFlag(flag);
    } else if (scales) {
      onTapPoint(nearest);
    }
  }

  return (
    <ScrubArea {...scrubbing} stops={stops} onTap={tap}>
      <WhenInView className="flex-1">
        <LoadedPlot
          {...{ points, bands, flags, goals, ceiling, formatTick, onScales }}
        />
      </WhenInView>
      {scales && chosen && (
        <View
          testID="chart-cursor"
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
