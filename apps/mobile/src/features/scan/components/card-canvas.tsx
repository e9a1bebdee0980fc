import type { Face } from '@shooting/domain/disciplines/faces';
import { Canvas, Group, Image } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { withSkia } from '@/components/styled/with-skia';
import { TargetFace } from '@/features/analysis';
import type { ShownPhoto } from '@/features/scan/hooks/use-scan-session';
import { toSkiaImage } from '@/features/scan/photo-pixels.service';
import { useScheme } from '@/theme/use-theme';

interface Props {
  face: Face;
  /** Without a photo, as for an earlier card, the printed face is drawn. */
  photo?: ShownPhoto;
  size: number;
  /** The square that the card fills, in points from the canvas's corner. */
  frame: { x: number; y: number; side: number };
  radiusMm: number;
}

function CardDrawing({ face, photo, size, frame, radiusMm }: Props) {
  const scheme = useScheme();
  const [image] = useState(() => photo && toSkiaImage(photo.picture));
  const { x, y, side } = frame;
  const circle = {
    rect: { x: 0, y: 0, width: side, height: side },
    rx: side / 2,
    ry: side / 2
  };

  useEffect(() => () => image?.dispose(), [image]);

  return (
    <Canvas style={{ width: size, height: size }}>
      <Group transform={[{ translateX: x }, { translateY: y }]}>
        <Group clip={circle}>
          {image ? (
            <Image
              image={image}
              fit="fill"
              {...circle.rect}
              origin={{ x: side / 2, y: side / 2 }}
              transform={[
                { rotate: ((photo?.quarterTurns ?? 0) * Math.PI) / 2 }
              ]}
            />
          ) : (
            <TargetFace
              face={face.code}
              viewport={{ size: side, radiusMm }}
              scheme={scheme}
            />
          )}
        </Group>
      </Group>
    </Canvas>
  );
}

export const CardCanvas = withSkia(CardDrawing);
