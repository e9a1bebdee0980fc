import type { FaceLayout } from '../geometry/face-layout';
import type { Blob } from './blobs';
import { CLEAR, type MarkedView } from './evidence';
import type { DisturbedNumeral } from './print';
import { LINE, PAPER } from './zones';

export interface SizedView extends MarkedView {
  /** In pixels of the front view. */
  holeRadius: number;
}

export interface Scene extends SizedView {
  layout: FaceLayout;
  numerals: DisturbedNumeral[];
  photoPxPerMm: number;
}

/** A faint smooth mark is a crease or a gleam. A faint hole shows as fibres. */
const MIN_PEAK = { smooth: CLEAR * 2, fibrous: CLEAR * 1.6 };
const STRONG_PEAK = CLEAR * 2.9;
/** As elongations: one hole, two in a row, and the longest run that shots make. */
const ROUND = 1.7;
const PAIR = 2.2;
const MAX_CHAIN = 4;
const MAX_CLUTTER = 0.07;
const CLUTTER_PROBES = 96;

export function countHoleAreas(blob: Blob, { holeRadius }: SizedView): number {
  return blob.pixels.length / (Math.PI * holeRadius ** 2);
}

/** The card's edge, a thumb or a shadow runs out of the view; a hole has paper all round. */
function runsOutOfView({ pixels }: Blob, { front }: SizedView): boolean {
  const { size, luma, reach } = front;
  const gap = 3;

  return pixels.some(
    at =>
      Math.hypot((at % size) - reach, at / size - reach) > reach - gap ||
      !(
        luma[at - gap] &&
        luma[at + gap] &&
        luma[at - gap * size] &&
        luma[at + gap * size]
      )
  );
}

/** A paster or a patch of glare is wide, and differs only a little from the card. */
function isPatch(blob: Blob, view: SizedView): boolean {
  return countHoleAreas(blob, view) > 1.5 && blob.strength < CLEAR * 1.55;
}

/** Sharpening, compression and creases leave weak marks, most of them along the lines. */
function isArtefact(blob: Blob, view: SizedView): boolean {
  if (blob.peak > STRONG_PEAK) {
    return false;
  }

  const offLines =
    blob.pixels.filter(at => (view.zones.kinds[at]! & LINE) === 0).length /
    blob.pixels.length;
  const leastArea =
    blob.elongation < 1.45 && blob.peak > CLEAR * 2 ? 0.15 : 0.45;

  return (
    blob.peak < MIN_PEAK[blob.solidity > 0.85 ? 'smooth' : 'fibrous'] ||
    blob.elongation > PAIR ||
    blob.distinct < 0.6 ||
    offLines < 0.5 ||
    offLines * countHoleAreas(blob, view) < leastArea
  );
}

export function isLookAlike(blob: Blob, view: SizedView): boolean {
  return (
    blob.elongation > MAX_CHAIN ||
    isPatch(blob, view) ||
    isArtefact(blob, view) ||
    runsOutOfView(blob, view)
  );
}

/** Short thin marks on the paper, of which a note leaves many and a shot few. */
export function isWrittenOn(blobs: Blob[], view: SizedView): boolean {
  const strokes = blobs.filter(
    blob =>
      blob.elongation > PAIR &&
      blob.strength > CLEAR * 1.5 &&
      countHoleAreas(blob, view) < 1 &&
      view.zones.kinds[blob.pixels[0]!] === PAPER
  );

  return strokes.length >= 5;
}

/** Round, with clean surroundings. A loop of handwriting has strokes that lead away from it. */
export function standsAlone(
  blob: Blob,
  { front, evidence, holeRadius }: SizedView
): boolean {
  // The wipe round a hole is far fainter than its core, and is no clutter.
  const clutter = Math.max(blob.strength * 0.55, blob.peak * 0.3);
  let marked = 0;

  for (let probe = 0; probe < CLUTTER_PROBES; probe++) {
    const angle = (2 * Math.PI * probe) / CLUTTER_PROBES;
    const radius = holeRadius * (1.2 + (probe % 4) * 0.25);
    const x = Math.floor(blob.x + Math.cos(angle) * radius);
    const y = Math.floor(blob.y + Math.sin(angle) * radius);
    marked += evidence[y * front.size + x]! > clutter ? 1 : 0;
  }

  return blob.elongation < ROUND && marked / CLUTTER_PROBES < MAX_CLUTTER;
}

/** Most of the card's plain holes are ragged, so others may have all but closed. Punched ones never do. */
export function hasTornHoles(blobs: Blob[], view: SizedView): boolean {
  const holes = blobs.filter(
    blob => countHoleAreas(blob, view) > 0.6 && blob.elongation < 1.55
  );
  const torn = holes.filter(
    blob => blob.strength < blob.peak * 0.75 && standsAlone(blob, view)
  );

  return (
    torn.length > holes.filter(blob => blob.strength >= blob.peak * 0.8).length
  );
}
