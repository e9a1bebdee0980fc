import {
  getFace,
  getTopRing,
  type Face,
  type FaceCode
} from '@shooting/domain/disciplines/faces';
import { Circle, Group, Path, Rect } from '@shopify/react-native-skia';
import { CentredLabel } from '@/features/analysis/components/centred-label';
import { TARGET_COLORS } from '@/features/analysis/target-colors.constants';
import {
  chooseGridStepMm,
  getPixelsPerMm,
  type Viewport
} from '@/features/analysis/target-viewport.utils';
import type { ColorScheme } from '@/theme/palette';

const NUMBER_SIZE = { smallest: 7, largest: 14, shareOfRing: 0.62 };
const DIRECTIONS = {
  vertical: [
    [0, 1],
    [0, -1]
  ],
  cross: [
    [0, 1],
    [0, -1],
    [1, 0],
    [-1, 0]
  ]
} as const;

interface FaceProps {
  face: Face;
  viewport: Viewport;
}

function chooseInk({ blackDiameterMm }: Face, diameterMm: number): string {
  if (blackDiameterMm === null) {
    return TARGET_COLORS.benchRest;
  }

  return diameterMm < blackDiameterMm
    ? TARGET_COLORS.onBlack
    : TARGET_COLORS.onPaper;
}

function RingNumbers({ face, viewport }: FaceProps) {
  const scale = getPixelsPerMm(viewport);
  const middle = viewport.size / 2;

  return face.numberedRings.flatMap(ring => {
    const [inner = 0, outer = 0] = face.ringDiametersMm.slice(
      getTopRing(face) - ring - 1
    );
    const distance = ((inner + outer) / 4) * scale;
    const size = Math.min(
      NUMBER_SIZE.largest,
      ((outer - inner) / 2) * scale * NUMBER_SIZE.shareOfRing
    );

    return size < NUMBER_SIZE.smallest || distance + size / 2 > middle
      ? []
      : DIRECTIONS[face.numberLayout].map(([right, down]) => (
          <CentredLabel
            key={`${ring} ${right} ${down}`}
            text={String(ring)}
            x={middle + right * distance}
            y={middle + down * distance}
            size={Math.round(size)}
            color={chooseInk(face, (inner + outer) / 2)}
          />
        ));
  });
}

function Rings({ face, viewport }: FaceProps) {
  const scale = getPixelsPerMm(viewport);
  const middle = viewport.size / 2;
  const { ringDiametersMm, blackDiameterMm, innerTen } = face;
  const { aimingBarMm: bar, filledOuterRings = 0 } = face;
  const rimMm = ringDiametersMm.at(-1) ?? 0;
  const unfilledMm = ringDiametersMm.at(-1 - filledOuterRings) ?? 0;
  const circle = (diameterMm: number) => ({
    cx: middle,
    cy: middle,
    r: (diameterMm / 2) * scale
  });

  return (
    <Group>
      {blackDiameterMm !== null && (
        <Circle {...circle(blackDiameterMm)} color={TARGET_COLORS.black} />
      )}
      {filledOuterRings > 0 && (
        <Circle
          {...circle((unfilledMm + rimMm) / 2)}
          style="stroke"
          strokeWidth={((rimMm - unfilledMm) / 2) * scale}
          color={TARGET_COLORS.benchRestBand}
        />
      )}
      {[...new Set([innerTen.diameterMm, ...ringDiametersMm])].map(diameter => (
        <Circle
          key={diameter}
          {...circle(diameter)}
          style={diameter < 1 ? 'fill' : 'stroke'}
          strokeWidth={1}
          color={chooseInk(face, diameter)}
        />
      ))}
      {bar &&
        [-rimMm / 2, rimMm / 2 - bar.length].map(leftMm => (
          <Rect
            key={leftMm}
            x={middle + leftMm * scale}
            y={middle - (bar.width / 2) * scale}
            width={bar.length * scale}
            height={bar.width * scale}
            color={TARGET_COLORS.onBlack}
          />
        ))}
      <RingNumbers face={face} viewport={viewport} />
    </Group>
  );
}

function Grid({ viewport }: { viewport: Viewport }) {
  const { size, radiusMm } = viewport;
  const stepMm = chooseGridStepMm(radiusMm);
  const steps = Math.floor(radiusMm / stepMm);
  const cross = (step: number) => {
    const at = size / 2 + step * stepMm * getPixelsPerMm(viewport);

    return `M${at} 0V${size}M0 ${at}H${size}`;
  };
  const lines = Array.from({ length: 2 * steps + 1 }, (_, at) =>
    cross(at - steps)
  );

  return (
    <Group style="stroke" strokeWidth={1}>
      <Path path={lines.join('')} color={TARGET_COLORS.grid} />
      <Path path={cross(0)} color={TARGET_COLORS.onPaper} />
    </Group>
  );
}

interface Props {
  /** Null draws a millimetre grid, for a face whose rings are unknown. */
  face: FaceCode | null;
  viewport: Viewport;
  scheme: ColorScheme;
}

/** The printed face, to scale. It goes inside a Skia canvas, which no React context reaches. */
export function TargetFace({ face, viewport, scheme }: Props) {
  return (
    <Group>
      <Rect
        width={viewport.size}
        height={viewport.size}
        color={TARGET_COLORS.paper[scheme]}
      />
      {face ? (
        <Rings face={getFace(face)} viewport={viewport} />
      ) : (
        <Grid viewport={viewport} />
      )}
    </Group>
  );
}
