import type { FaceCode } from '@shooting/domain/disciplines/faces';
import { Canvas, type CanvasRef } from '@shopify/react-native-skia';
import { useState, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { withSkia } from '@/components/styled/with-skia';
import { TargetFace } from '@/features/analysis/components/target-face';
import type { Viewport } from '@/features/analysis/target-viewport.utils';
import { useScheme } from '@/theme/use-theme';

const LARGEST_SIZE = 480;

const LoadedCanvas = withSkia(Canvas);

interface Props {
  face: FaceCode | null;
  radiusMm: number;
  /** What the picture shows, for screen readers. */
  label: string;
  canvasRef?: RefObject<CanvasRef | null>;
  /** Skia elements to draw over the face. */
  children?: (viewport: Viewport) => ReactNode;
}

/** A square as wide as its parent, with the face as its ground. */
export function TargetCanvas({
  face,
  radiusMm,
  label,
  canvasRef,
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
      style={{ aspectRatio: 1, maxWidth: LARGEST_SIZE }}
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
    </View>
  );
}
