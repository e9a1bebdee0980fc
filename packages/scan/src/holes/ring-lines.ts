import { quantile } from '../maths/order';
import { CLEAR, type MarkedView } from './evidence';
import type { FrontView } from './front-view';
import { LINE, type Band } from './zones';

const PROBES = 48;

/** Evidence that the line alone does not reach. */
function aboveLine(
  evidence: Uint16Array,
  { size, reach }: FrontView,
  { inner, outer }: Band
): number {
  const peaks = Array.from({ length: PROBES }, (_, probe) => {
    const x = Math.cos((2 * Math.PI * (probe + 0.5)) / PROBES);
    const y = Math.sin((2 * Math.PI * (probe + 0.5)) / PROBES);
    let peak = 0;

    for (let radius = inner; radius <= outer; radius += 0.5) {
      peak = Math.max(
        peak,
        evidence[
          ((reach + y * radius) | 0) * size + ((reach + x * radius) | 0)
        ]!
      );
    }

    return peak;
  });

  return quantile(peaks, 0.8) * 1.25 + CLEAR / 2;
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
    const ceiling = aboveLine(beside, front, band);
    // A band with no inside, such as the dot of a ten, is bridged across the centre.
    const inward = band.inner > 1 ? band.inner - 0.8 : -band.outer - 0.8;
    const outward = band.outer + 0.8;

    eachBandPixel(front, band, (at, x, y) => {
      if ((kinds[at]! & LINE) === 0 || beside[at]! > ceiling) {
        return;
      }

      const radius = Math.sqrt(x * x + y * y);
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
