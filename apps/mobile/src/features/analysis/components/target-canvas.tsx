import type { FaceCode } from '@shooting/domain/disciplines/faces';
import type { Position } from '@shooting/domain/scoring/score-position';
import { Canvas, type CanvasRef } from '@shopify/react-native-skia';
import { useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { withSkia } from '@/components/styled/with-skia';
import { TargetFace } from '@/features/analysis/components/target-face';
import {
  toPosition,
  type Viewport
} from '@/features/analysis/target-viewport.utils';
import { useScheme } from '@/theme/use-theme';

const MAX_SIZE = 480;
const MAX_TAP_DRIFT = 10;

const LoadedCanvas = withSkia(Canvas);

interface Props {
  face: FaceCode | null;
  radiusMm: number;
  /** What the picture shows, for screen readers. */
  label: string;
  canvasRef?: RefObject<CanvasRef | null>;
  onTap?: (position: Position, viewport: Viewport) => void;
  /** Skia elements to draw over the face. */
  children?: (viewport: Viewport) => ReactNode;
}

/** A drag that starts on it still scrolls the screen. */
function TapArea({ onTap }: { onTap: (x: number, y: number) => void }) {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DRIFT)
    .onStart(({ x, y }) => onTap(x, y));

  return (
    <GestureDetector gesture={tap} touchAction="manipulation">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

/** A square as wide as its parent, with the face as its ground. */
export function TargetCanvas({
  face,
  radiusMm,
  label,
  canvasRef,
  onTap,
  children
}: Props) {
  const scheme = useScheme();
  const [size, setSize] = useState(0);
  const viewport = { size, radiusMm };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="w-full self-center overflow-hidden rounded-sm"
      style={{ aspectRatio: 1, maxWidth: MAX_SIZE }}
      // A covered screen measures zero in a browser.
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(known => layout.width || known)
      }
    >
      {size > 0 && (
        <LoadedCanvas ref={canvasRef} style={{ width: size, height: size }}>
          <TargetFace {...{ face, viewport, scheme }} />
          {children?.(viewport)}
        </LoadedCanvas>
      )}
      {onTap && (
        <TapArea
          onTap={(x, y) => onTap(toPosition(viewport, x, y), viewport)}
        />
      )}
    </View>
  );
}
