import {
  fitEllipse,
  type Group as ShotGroup
} from '@shooting/domain/analysis/group';
import type { Position } from '@shooting/domain/scoring/score-position';
import { Circle, Group, Oval, Path } from '@shopify/react-native-skia';
import { CentredLabel } from '@/features/analysis/components/centred-label';
import { TARGET_COLORS } from '@/features/analysis/target-colors.constants';
import {
  getPixelsPerMm,
  toPixels,
  type Viewport
} from '@/features/analysis/target-viewport.utils';

const MIN_HIT_RADIUS = 2;
const NUMBER_SIZE = 11;
const CROSS_REACH = 7;
/** Hits this wide, or covering this much of the picture, overlap heavily: their centres are marked instead of their edges. */
const WIDE_HIT_RADIUS = 22;
const CROWDED_COVER = 0.2;

interface HitsProps {
  viewport: Viewport;
  hits: readonly (Position & { index?: number })[];
  gaugeMm: number;
  /** `faded` hits are outside the selection. `dimmed` ones stand behind the `chosen` one. */
  look?: 'plain' | 'numbered' | 'faded' | 'dimmed' | 'chosen';
}

function toCirclesPath(
  centres: readonly { x: number; y: number }[],
  r: number
) {
  const half = (dx: number) => `a${r} ${r} 0 1 0 ${dx} 0`;

  return centres
    .map(({ x, y }) => `M${x - r} ${y}${half(2 * r)}${half(-2 * r)}Z`)
    .join('');
}

/** Holes at their true size, as one shape that the rings show through. One beyond the picture is a ring at its edge. */
export function HitMarks({ viewport, hits, gaugeMm, look }: HitsProps) {
  const r = Math.max(MIN_HIT_RADIUS, (gaugeMm / 2) * getPixelsPerMm(viewport));
  const isFaded = look === 'faded';
  const isChosen = look === 'chosen';
  const isHeaped =
    !isChosen &&
    (r > WIDE_HIT_RADIUS ||
      (r > NUMBER_SIZE &&
        hits.length * Math.PI * r ** 2 > CROWDED_COVER * viewport.size ** 2));
  const holdsNumber = r > NUMBER_SIZE * 0.7;
  const color = isFaded ? TARGET_COLORS.otherHit : TARGET_COLORS.hit;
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
  const inside = marks.filter(({ isOutside }) => !isOutside);
  const outside = marks.filter(({ isOutside }) => isOutside);
  const holes = toCirclesPath(inside, r);

  return (
    <Group opacity={look === 'dimmed' ? 0.6 : 1}>
      {inside.length > 0 && (
        <Path
          path={holes}
          color={color}
          opacity={
            isFaded
              ? 0.3
              : isHeaped
                ? 0.55
                : holdsNumber && !isChosen
                  ? 0.75
                  : 1
          }
        />
      )}
      {inside.length > 0 && !isFaded && (
        <Path
          path={holes}
          style="stroke"
          strokeWidth={isChosen ? 2.5 : 0.75}
          color={isHeaped ? color : TARGET_COLORS.hitEdge}
          opacity={0.8}
        />
      )}
      {inside.length > 0 && !isFaded && isHeaped && (
        <>
          <Path path={toCirclesPath(inside, 3)} color={TARGET_COLORS.black} />
          <Path path={toCirclesPath(inside, 2)} color={TARGET_COLORS.hitEdge} />
        </>
      )}
      {outside.length > 0 && (
        <Path
          path={toCirclesPath(outside, r + 3)}
          style="stroke"
          strokeWidth={2}
          color={color}
        />
      )}
      {(look === 'numbered' || isChosen) &&
        marks.map(({ x, y, index }, at) => {
          const labelY = holdsNumber ? y : y - r - NUMBER_SIZE * 0.7;

          return (
            <Group key={at}>
              <Circle
                cx={x}
                cy={labelY}
                r={isChosen ? 9 : 7}
                color={TARGET_COLORS.hitEdge}
              />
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
  group,
  color: lineColor = TARGET_COLORS.group
}: {
  viewport: Viewport;
  group: ShotGroup;
  color?: string;
}) {
  const scale = getPixelsPerMm(viewport);
  const { x, y } = toPixels(viewport, group.centre);
  const ellipse = fitEllipse(group);
  const major = (ellipse?.semiMajorMm ?? 0) * scale;
  // Shots in a line have no width, and Skia draws nothing for an empty oval.
  const minor = Math.max(0.5, (ellipse?.semiMinorMm ?? 0) * scale);
  const cross = `M${-CROSS_REACH} 0H${CROSS_REACH}M0 ${-CROSS_REACH}V${CROSS_REACH}`;

  return (
    <Group transform={[{ translateX: x }, { translateY: y }]}>
      {[TARGET_COLORS.groupHalo, lineColor].map((color, layer) => (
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
