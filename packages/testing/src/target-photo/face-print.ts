import type { Face } from '@shooting/domain/disciplines/faces';
import {
  getFaceLayout,
  isInk,
  isInkEdge
} from '@shooting/scan/geometry/face-layout';

/** Seven-segment numerals: the ends of each stroke, in a box one wide and two high. */
const SEGMENTS = {
  a: [0, 0, 1, 0],
  b: [1, 0, 1, 1],
  c: [1, 1, 1, 2],
  d: [0, 2, 1, 2],
  e: [0, 1, 0, 2],
  f: [0, 0, 0, 1],
  g: [0, 1, 1, 1]
} as const;

const NUMERALS = [
  '',
  'bc',
  'abged',
  'abgcd',
  'fgbc',
  'afgcd',
  'afgecd',
  'abc',
  'abcdefg',
  'abcdfg'
].map(names => [...names].map(name => SEGMENTS[name as keyof typeof SEGMENTS]));

function onNumeral(
  ring: number,
  x: number,
  y: number,
  height: number
): boolean {
  const across = (x / height) * 2 + 0.5;
  const down = (y / height) * 2 + 1;
  const half = 0.12;

  return NUMERALS[ring]!.some(
    ([left, top, right, bottom]) =>
      across > left - half &&
      across < right + half &&
      down > top - half &&
      down < bottom + half
  );
}

/** Whether a face is inked at a point, in millimetres with y down. */
export function facePrint(face: Face): (x: number, y: number) => boolean {
  const layout = getFaceLayout(face);
  const { ringWidth, outerRadius, aimingBar } = layout;
  const halfLine = Math.max(0.075, outerRadius / 900);
  const numeralHeight = Math.max(1.1, ringWidth * 0.3);
  const lines = [...layout.ringRadii, layout.innerTenRadius].filter(
    radius => !isInkEdge(layout, radius)
  );

  function isMarked(x: number, y: number, radius: number): boolean {
    const vertical = Math.abs(y) > Math.abs(x);

    if (lines.some(line => Math.abs(radius - line) < halfLine)) {
      return true;
    }

    if (Math.abs(vertical ? x : y) > numeralHeight) {
      return false;
    }

    if (aimingBar && !vertical) {
      return (
        Math.abs(y) < aimingBar.width / 2 &&
        radius > outerRadius - aimingBar.length &&
        radius < outerRadius
      );
    }

    return layout.numeralRadii.some((at, i) =>
      onNumeral(
        face.numberedRings[i]!,
        vertical ? x : x - Math.sign(x) * at,
        vertical ? y - Math.sign(y) * at : y,
        numeralHeight
      )
    );
  }

  return (x, y) => {
    const radius = Math.sqrt(x * x + y * y);

    return isInk(layout, radius) !== isMarked(x, y, radius);
  };
}
