import {
  ellipseOf,
  type Group as ShotGroup
} from '@shooting/domain/analysis/group';
import type { Position } from '@shooting/domain/scoring/score-position';
import { Circle, Group, Oval, Path } from '@shopify/react-native-skia';
import { CentredLabel } from '@/features/analysis/components/centred-label';
import { TARGET_COLORS } from '@/features/analysis/target-colors.constants';
import {
  pixelsPerMm,
  toPixels,
  type Viewport
} from '@/features/analysis/target-viewport.utils';

const SMALLEST_HIT_RADIUS = 2;
const NUMBER_SIZE = 11;
const CROSS_REACH = 7;
/** Hits this wide overlap heavily, so they let the rings and each other show through. */
const WIDE_HIT_RADIUS = 22;

interface HitsProps {
  viewport: Viewport;
  hits: readonly (Position & { index?: number })[];
  gaugeMm: number;
  look?: 'plain' | 'numbered' | 'faded';
}

/** Holes at their true size. One beyond the picture is a ring at its edge. */
export function HitMarks({ viewport, hits, gaugeMm, look }: HitsProps) {
  const r = Math.max(
    SMALLEST_HIT_RADIUS,
    (gaugeMm / 2) * pixelsPerMm(viewport)
  );
  const isFaded = look === 'faded';
  const color = isFaded ? TARGET_COLORS.otherHit : TARGET_COLORS.hit;
  const opacity = isFaded ? 0.25 : r > WIDE_HIT_RADIUS ? 0.3 : 0.85;
  const marks = hits.map(({ xMm, yMm, index }) => {
    const shrink = Math.max(
      1,
      Math.max(Math.abs(xMm), Math.abs(yMm)) / viewport.radiusMm
    );
    const { x, y } = toPixels(viewport, {
      xMm: xMm / shrink,
      yMm: yMm / shrink
    });

    return { x, y, index, isOutside: shrink > 1 };
  });
  const holdsNumber = r > NUMBER_SIZE * 0.7;

  return (
    <Group>
      {marks.map(({ x, y, isOutside }, at) => (
        <Group key={at}>
          {!isOutside && <Circle cx={x} cy={y} {...{ r, color, opacity }} />}
          {(isOutside || !isFaded) && (
            <Circle
              cx={x}
              cy={y}
              r={isOutside ? r + 3 : r}
              style="stroke"
              strokeWidth={isOutside ? 2 : 0.75}
              color={isOutside ? color : TARGET_COLORS.hitEdge}
            />
          )}
        </Group>
      ))}
      {look === 'numbered' &&
        marks.map(({ x, y, index }, at) => {
          const labelY = holdsNumber ? y : y - r - NUMBER_SIZE * 0.7;

          return (
            <Group key={at}>
              <Circle cx={x} cy={labelY} r={7} color={TARGET_COLORS.hitEdge} />
              <CentredLabel
                text={String(index ?? at + 1)}
                x={x}
                y={labelY}
                size={NUMBER_SIZE}
                color={TARGET_COLORS.black}
              />
            </Group>
          );
        })}
    </Group>
  );
}

/** The two-sigma ellipse and the centre, haloed to show on black and on paper. */
export function GroupMarks({
  viewport,
  group
}: {
  viewport: Viewport;
  group: ShotGroup;
}) {
  const scale = pixelsPerMm(viewport);
  const { x, y } = toPixels(viewport, group.centre);
  const ellipse = ellipseOf(group);
  const major = (ellipse?.semiMajorMm ?? 0) * scale;
  // Shots in a line have no width, and Skia draws nothing for an empty oval.
  const minor = Math.max(0.5, (ellipse?.semiMinorMm ?? 0) * scale);
  const cross = `M${-CROSS_REACH} 0H${CROSS_REACH}M0 ${-CROSS_REACH}V${CROSS_REACH}`;

  return (
    <Group transform={[{ translateX: x }, { translateY: y }]}>
      {[TARGET_COLORS.groupHalo, TARGET_COLORS.group].map((color, layer) => (
        <Group
          key={color}
          color={color}
          style="stroke"
          strokeCap="round"
          strokeWidth={layer ? 2 : 3.5}
        >
          {ellipse && (
            <Oval
              x={-major}
              y={-minor}
              width={2 * major}
              height={2 * minor}
              transform={[{ rotate: (-ellipse.majorAxisDeg * Math.PI) / 180 }]}
            />
          )}
          <Path path={cross} />
        </Group>
      ))}
    </Group>
  );
}
