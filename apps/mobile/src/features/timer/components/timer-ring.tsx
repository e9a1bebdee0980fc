import { Canvas, Circle, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { useLoaded } from '@/lib/use-loaded';
import { loadSkia } from '@/platform/skia';
import { useCalmMotion } from '@/theme/motion';
import { useColors } from '@/theme/use-theme';

const SIZE = 286;
const MIDDLE = SIZE / 2;
const STROKE = { style: 'stroke', strokeWidth: 14 } as const;
const RADIUS = 130;
const HALF_TURN = `a ${RADIUS} ${RADIUS} 0 0 1 0`;
const FROM_TWELVE = `M ${MIDDLE} ${MIDDLE - RADIUS} ${HALF_TURN} ${2 * RADIUS} ${HALF_TURN} ${-2 * RADIUS}`;

/** A longer step moves only a few pixels a second, which is not worth the battery. */
const MAX_SWEEP_MS = 150_000;

interface Props {
  color: string;
  leftMs: number;
  /** Infinity draws a full ring. */
  durationMs: number;
  isRunning: boolean;
  children: ReactNode;
}

export function TimerRing({
  color,
  leftMs,
  durationMs,
  isRunning,
  children
}: Props) {
  const colors = useColors();
  // The digits do not wait for the ring.
  const skia = useLoaded(loadSkia);
  const calm = useCalmMotion();
  const share = Number.isFinite(durationMs) ? leftMs / durationMs : 1;
  const sweeps = isRunning && !calm && durationMs <= MAX_SWEEP_MS;
  const drawn = useSharedValue(share);

  useEffect(() => {
    drawn.set(share);

    if (sweeps) {
      drawn.set(withTiming(0, { duration: leftMs, easing: Easing.linear }));
    }
  }, [drawn, share, sweeps, leftMs]);

  return (
    <View style={{ width: SIZE, height: SIZE }}>
      <View aria-hidden>
        {skia.status === 'loaded' && (
          <Canvas style={{ width: SIZE, height: SIZE }}>
            <Circle
              {...STROKE}
              cx={MIDDLE}
              cy={MIDDLE}
              r={RADIUS}
              color={colors.line}
            />
            <Path
              {...STROKE}
              path={FROM_TWELVE}
              end={drawn}
              strokeCap="round"
              color={color}
            />
          </Canvas>
        )}
      </View>
      <View className="absolute inset-0 items-center justify-center px-8">
        {children}
      </View>
    </View>
  );
}
