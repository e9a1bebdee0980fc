import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { findNearestStop, type Stop } from '@/components/charts/nearest-stop';
import { CHART_HEIGHT } from '@/components/charts/use-chart-axes';
import { haptic } from '@/platform/haptics';

interface Props extends PropsWithChildren {
  /** The chart in words, for screen readers. */
  summary: string;
  /** The chosen point in words. */
  valueText: string;
  /** Each point's place, from left to right. */
  stops: readonly Stop[];
  selected: number;
  onSelect: (index: number) => void;
  /** Without it, a tap selects. */
  onTap?: (touch: Stop) => void;
  testID?: string;
}

const SLOP = 8;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A sideways drag moves through a chart's points; an upright one is left to the page. */
export function ScrubArea({
  summary,
  valueText,
  stops,
  selected,
  onSelect,
  onTap,
  testID,
  children
}: Props) {
  function select(index: number) {
    if (index !== selected && index >= 0 && index < stops.length) {
      haptic('selection');
      onSelect(index);
    }
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-2 * SLOP, 2 * SLOP])
    .onUpdate(({ x }) => select(findNearestStop(stops, { x })));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLOP)
    .onStart(({ x, y }) =>
      onTap ? onTap({ x, y }) : onSelect(findNearestStop(stops, { x }))
    );

  return (
    <View style={{ height: CHART_HEIGHT }}>
      <View aria-hidden style={{ flex: 1, pointerEvents: 'none' }}>
        {children}
      </View>
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          testID={testID}
          collapsable={false}
          style={{ position: 'absolute', inset: 0 }}
          accessible
          role="slider"
          aria-label={summary}
          aria-valuemin={0}
          aria-valuemax={Math.max(0, stops.length - 1)}
          aria-valuenow={selected}
          aria-valuetext={valueText}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            select(selected + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
        />
      </GestureDetector>
    </View>
  );
}
