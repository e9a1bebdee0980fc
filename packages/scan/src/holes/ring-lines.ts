import { quantile } from '../maths/order';
import { CLEAR, type MarkedView } from './evidence';
import type { FrontView } from './front-view';
import { LINE, type Band } from './zones';

const PROBES = 48;

const STEP_PX = 0.5;

/** For each step across a band, the evidence that the line alone does not reach. */
function ceilingsAcross(
  evidence: Uint16Array,
  { size, reach }: FrontView,
  { inner, outer }: Band
): number[] {
  const steps = Math.ceil((outer - inner) / STEP_PX) + 3;
  const levels = Array.from({ length: steps }, (_, step) => {
    const radius = inner + step * STEP_PX;
    const around = Array.from({ length: PROBES }, (_, probe) => {
      const angle = (2 * Math.PI * (probe + 0.5)) / PROBES;

      return evidence[
        ((reach + Math.sin(angle) * radius) | 0) * size +
          ((reach + Math.cos(angle) * radius) | 0)
      ]!;
    });

    return quantile(around, 0.8);
  });

  // The line wanders by a step or so.
  return levels.map(
    (level, step) =>
      Math.max(level, levels[step - 1] ?? 0, levels[step + 1] ?? 0) * 1.3 +
      CLEAR
  );
}

/** Calls `visit` with each pixel of a band and its place from the centre. */
function eachBandPixel(
  { size, reach }: FrontView,
  { inner, outer }: Band,
  visit: (at: number, x: number, y: number) => void
): void {
  const outerSquare = outer * outer + 1;
  const innerSquare = inner * inner - 1;

  for (let y = 0.5 - Math.ceil(outer + 1); y < outer + 1; y++) {
    const centre = (reach + y - 0.5) * size + reach - 0.5;
    const first =
      Math.ceil(Math.sqrt(Math.max(0, innerSquare - y * y)) - 0.5) + 0.5;

    for (let x = first; x * x + y * y <= outerSquare; x++) {
      visit(centre + x, x, y);
      visit(centre - x, -x, y);
    }
  }
}

/**
 * A pixel on a ring line keeps its evidence only if the line cannot explain
 * it. Otherwise it takes after the two pixels beside the line.
 */
export function eraseRingLines({ evidence, front, zones }: MarkedView): void {
  const { kinds, bands } = zones;
  const { size, reach } = front;
  const beside = new Uint16Array(evidence);

  for (const band of bands) {
    const ceilings = ceilingsAcross(beside, front, band);
    // A band with no inside, such as the dot of a ten, is bridged across the centre.
    const inward = band.inner > 1 ? band.inner - 0.8 : -band.outer - 0.8;
    const outward = band.outer + 0.8;

    eachBandPixel(front, band, (at, x, y) => {
      const radius = Math.sqrt(x * x + y * y);
      const ceiling =
        ceilings[((radius - band.inner) / STEP_PX + 0.5) | 0] ?? Infinity;

      if ((kinds[at]! & LINE) === 0 || beside[at]! > ceiling) {
        return;
      }

      const inside =
        beside[
          ((reach + (y * inward) / radius) | 0) * size +
            ((reach + (x * inward) / radius) | 0)
        ]!;
      const outside =
        beside[
          ((reach + (y * outward) / radius) | 0) * size +
            ((reach + (x * outward) / radius) | 0)
        ]!;
      const weaker = inside < outside ? inside : outside;
      const mean = (inside + outside) / 2;
      evidence[at] = mean < weaker * 1.6 ? mean : weaker * 1.6;
    });
  }
}
