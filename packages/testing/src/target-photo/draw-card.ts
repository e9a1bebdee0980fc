import type { Face } from '@shooting/domain/disciplines/faces';
import type { Position } from '@shooting/domain/scoring/score-position';
import { getFaceLayout } from '@shooting/scan/geometry/face-layout';
import type { Picture } from '@shooting/scan/picture';
import { facePrint } from './face-print';

type Colour = readonly [red: number, green: number, blue: number];

/** A photo of a shot card to draw, for tests and benchmarks. */
export interface CardScene {
  face: Face;
  holes: readonly Position[];
  holeDiameterMm: number;
  width?: number;
  height?: number;
  /** The rings' diameter as a share of the picture's width. */
  fill?: number;
  /** Moves the target right, as a share of the picture's width. */
  shift?: number;
  /** How far the card leans away from the camera, and the direction that it leans in. */
  tiltDegrees?: number;
  tiltTowardsDegrees?: number;
  /** The share of the light that a shadow across the card takes. */
  shadow?: number;
  /** Passes of a three-pixel blur. */
  blur?: number;
  /** What shows through the holes. */
  backing?: keyof typeof BACKINGS;
  /** Bulls side by side on one card, this many millimetres apart. Only the middle one is shot. */
  bullPitchMm?: number;
}

const PAPER: Colour = [226, 214, 186];
const INK: Colour = [44, 42, 44];
const WIPE: Colour = [120, 116, 110];
const TABLE: Colour = [122, 88, 60];
const BACKINGS = {
  light: [250, 250, 252],
  wood: [176, 112, 58],
  dark: [10, 10, 12]
} as const;
const SUBSAMPLES = [
  [0.375, 0.125],
  [0.875, 0.375],
  [0.625, 0.875],
  [0.125, 0.625]
] as const;

function cardColours(scene: CardScene): (x: number, y: number) => Colour {
  const { face, holes, holeDiameterMm, backing = 'wood', bullPitchMm } = scene;
  const isInked = facePrint(face);
  const halfCard = bullPitchMm
    ? bullPitchMm * 2.5
    : getFaceLayout(face).outerRadius * 1.15;
  const radius = holeDiameterMm / 2;
  const onBull = (value: number) =>
    bullPitchMm ? value - Math.round(value / bullPitchMm) * bullPitchMm : value;

  return (x, y) => {
    if (Math.abs(x) > halfCard || Math.abs(y) > halfCard) {
      return TABLE;
    }

    let nearest = Infinity;

    for (const { xMm, yMm } of holes) {
      if (
        Math.abs(x - xMm) < holeDiameterMm &&
        Math.abs(y + yMm) < holeDiameterMm
      ) {
        const ragged =
          1 + 0.06 * Math.sin(7 * Math.atan2(y + yMm, x - xMm) + xMm);
        nearest = Math.min(
          nearest,
          (Math.hypot(x - xMm, y + yMm) * ragged) / radius
        );
      }
    }

    if (nearest < 1) {
      return nearest < 0.85 ? BACKINGS[backing] : WIPE;
    }

    return isInked(onBull(x), onBull(y)) ? INK : PAPER;
  };
}

function blurOnce({ data, width }: Picture): void {
  for (const step of [4, width * 4]) {
    const source = data.slice();

    for (let at = step; at < data.length - step; at++) {
      data[at] =
        (source[at - step]! + 2 * source[at]! + source[at + step]! + 2) >> 2;
    }
  }
}

/** Draws the scene through a pinhole camera. `random` gives the sensor's noise. */
export function drawCard(scene: CardScene, random: () => number): Picture {
  const {
    width = 1200,
    height = 1600,
    fill = 0.85,
    shift = 0,
    shadow = 0,
    blur = 0
  } = scene;
  const tilt = ((scene.tiltDegrees ?? 0) * Math.PI) / 180;
  const towards = ((scene.tiltTowardsDegrees ?? 90) * Math.PI) / 180;
  const [towardsX, towardsY] = [Math.cos(towards), Math.sin(towards)];
  const [slope, stretch] = [Math.tan(tilt), 1 / Math.cos(tilt) - 1];
  const mmPerPx = (2 * getFaceLayout(scene.face).outerRadius) / (fill * width);
  const colourAt = cardColours(scene);
  const picture = { width, height, data: new Uint8Array(width * height * 4) };

  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at += 4) {
      let red = 0;
      let green = 0;
      let blue = 0;

      for (const offset of SUBSAMPLES) {
        const x = column + offset[0] - width * (0.5 + shift);
        const y = row + offset[1] - height / 2;
        const along = x * towardsX + y * towardsY;
        const scale = mmPerPx / (1 - (slope * along) / (1.3 * width));
        const colour = colourAt(
          (x + along * stretch * towardsX) * scale,
          (y + along * stretch * towardsY) * scale
        );
        red += colour[0];
        green += colour[1];
        blue += colour[2];
      }

      const intoShadow =
        (column + row * 0.4 - width * 0.55 - height * 0.2) / (width * 0.03);
      const light =
        ((1 - shadow * Math.max(0, Math.min(1, intoShadow))) *
          (1 - (0.12 * row) / height)) /
        SUBSAMPLES.length;
      const noise = random() * 5;
      picture.data[at] = red * light + noise;
      picture.data[at + 1] = green * light + noise;
      picture.data[at + 2] = blue * light + noise;
      picture.data[at + 3] = 255;
    }
  }

  for (let pass = 0; pass < blur; pass++) {
    blurOnce(picture);
  }

  return picture;
}
