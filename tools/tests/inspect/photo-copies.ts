import sharp, { type Sharp } from 'sharp';
import { getBlackRadiusPx, type LabelledPhoto } from './labelled-photos';

/** A random number between two values. */
type Draw = (low: number, high: number) => number;

type MakeCopy = (
  original: Sharp,
  photo: LabelledPhoto,
  draw: Draw
) => Promise<{
  picture: Sharp;
  /** From a pixel of the copy to the same place in the original. */
  toOriginal?: (x: number, y: number) => [number, number];
  /** Whether a pixel of the original is still in the frame. */
  shows?: (x: number, y: number) => boolean;
}>;

type Paint = (colour: Uint8ClampedArray, x: number, y: number) => void;

const BACKINGS = [
  [205, 35, 40],
  [30, 80, 200],
  [30, 150, 70],
  [240, 130, 20],
  [235, 215, 40],
  [225, 70, 160]
];

/** Sizes in pixels. Club sheets have an air pistol card's proportions. */
function measureCard(photo: LabelledPhoto) {
  const black = getBlackRadiusPx(photo);
  const [x, y] = photo.geometry.centrePx;
  const isRifle = photo.face.endsWith('rifle');

  return {
    x,
    y,
    black,
    outer: black * (isRifle ? 1.49 : 2.6),
    hole: black * (isRifle ? 0.148 : 0.076)
  };
}

function mix(colour: Uint8ClampedArray, other: number[], share: number): void {
  for (let i = 0; i < 3 && share > 0; i++) {
    colour[i]! += (other[i]! - colour[i]!) * Math.min(1, share);
  }
}

async function repaint(original: Sharp, paint: Paint) {
  const { data, info } = await original
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const colour = new Uint8ClampedArray(3);

  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += channels) {
      for (let i = 0; i < 3; i++) {
        colour[i] = data[at + i]!;
      }

      paint(colour, x, y);

      for (let i = 0; i < 3; i++) {
        data[at + i] = colour[i]!;
      }
    }
  }

  return { picture: sharp(data, { raw: { width, height, channels } }).jpeg() };
}

/** A lamp's reflection on the black, speckled by the paper's grain. Its width is in black radii. */
function addGlare(
  widths: [number, number],
  stretches: [number, number]
): MakeCopy {
  return (original, photo, draw) => {
    const card = measureCard(photo);
    const centreX = card.x + card.black * draw(-0.65, 0.65);
    const centreY = card.y + card.black * draw(-0.65, 0.65);
    const width = card.black * draw(...widths);
    const length = width * draw(...stretches);
    const angle = draw(0, Math.PI);
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const strength = draw(0.3, 0.75);
    const grain = draw(0.05, 0.35);
    const lamp = [255, draw(240, 255), draw(215, 255)];

    return repaint(original, (colour, x, y) => {
      const along = ((x - centreX) * cos + (y - centreY) * sin) / length;
      const across = ((y - centreY) * cos - (x - centreX) * sin) / width;
      const fade = (along * along + across * across) / 2;
      const share = fade < 7 ? strength * Math.exp(-fade) : 0;

      if (share > 0.002) {
        mix(colour, lamp, share * draw(1 - grain, 1 + grain));
      }
    });
  };
}

/** A coloured sheet shows in the holes and round a trimmed card, and shifts the white balance. */
const addBacking: MakeCopy = (original, photo, draw) => {
  const card = measureCard(photo);
  const backing = BACKINGS[Math.floor(draw(0, BACKINGS.length))]!;
  const shaded = backing.map(value => value * 0.45);
  const cast = backing.map(value => 1.04 - value / 1600);
  const halfSide = card.outer * draw(1, 1.15);
  const holes = photo.holes.map(hole => ({ ...hole, open: draw(0.45, 0.95) }));

  return repaint(original, (colour, x, y) => {
    mix(
      colour,
      backing,
      Math.max(Math.abs(x - card.x), Math.abs(y - card.y)) - halfSide
    );

    for (const hole of holes) {
      if (Math.abs(x - hole.x) < card.hole) {
        const isLit =
          Math.hypot(x - hole.x - card.hole * 0.4, y - hole.y) < card.hole;
        mix(
          colour,
          isLit ? backing : shaded,
          card.hole * hole.open - Math.hypot(x - hole.x, y - hole.y)
        );
      }
    }

    cast.forEach((gain, i) => (colour[i]! *= gain));
  });
};

/** The frame cuts the outer rings on up to four sides. */
const cutRings: MakeCopy = async (original, photo, draw) => {
  const card = measureCard(photo);
  const drawReach = () => card.outer * draw(0.62, 1.15);
  const left = Math.max(0, Math.round(card.x - drawReach()));
  const top = Math.max(0, Math.round(card.y - drawReach()));
  const width = Math.min(photo.width, Math.round(card.x + drawReach())) - left;
  const height = Math.min(photo.height, Math.round(card.y + drawReach())) - top;

  return {
    picture: original.extract({ left, top, width, height }).jpeg(),
    toOriginal: (x, y) => [x + left, y + top],
    shows: (x, y) => x > left && x < left + width && y > top && y < top + height
  };
};

export const PHOTO_COPIES: Record<string, MakeCopy> = {
  'as taken': async original => ({
    picture: original.png({ compressionLevel: 0 })
  }),
  'turned a quarter': async (original, { height }) => ({
    picture: original.rotate(90).jpeg(),
    toOriginal: (x, y) => [y, height - x]
  }),
  'mirrored at 70% size and JPEG quality 45': async (original, { width }) => ({
    picture: original
      .flop()
      .resize(Math.round(width * 0.7))
      .jpeg({ quality: 45 }),
    toOriginal: (x, y) => [width - x / 0.7, y / 0.7]
  }),
  'with a sheen': addGlare([0.3, 0.7], [1, 2]),
  'with a spot of glare': addGlare([0.07, 0.22], [1, 3]),
  'on a coloured backing': addBacking,
  'with rings cut by the frame': cutRings
};
