import { CLEAR } from './evidence';

/** Probes lie this far out, as shares of a hole's radius. */
const PROBE_RINGS = [0.3, 0.6];
/** Blur fills a numeral too, but never this evenly. */
const EVEN = 0.45;

/** For each pixel of a patch, the weakest evidence in a hole-sized disc around it. A stroke is too thin to have any. */
export function solidities(
  evidence: Uint16Array,
  size: number,
  patch: number[],
  holeRadius: number
): number[] {
  const probes = PROBE_RINGS.flatMap(share =>
    Array.from({ length: 8 }, (_, i) => {
      const angle = ((i + share) * Math.PI) / 4;

      return (
        Math.round(Math.sin(angle) * share * holeRadius) * size +
        Math.round(Math.cos(angle) * share * holeRadius)
      );
    })
  );

  return patch.map(at => {
    let weakest = evidence[at]!;
    let strongest = weakest;

    for (let i = 0; i < probes.length && weakest > CLEAR / 2; i++) {
      const value = evidence[at + probes[i]!] ?? 0;
      weakest = Math.min(weakest, value);
      strongest = Math.max(strongest, value);
    }

    return weakest > strongest * EVEN ? weakest : 0;
  });
}

/** The pixels of a patch that no hole-sized disc around one of `centres` covers. */
export function outsideDiscs(
  patch: number[],
  centres: number[],
  size: number,
  holeRadius: number
): number[] {
  const reach = (holeRadius * 0.8) ** 2;

  return patch.filter(at =>
    centres.every(
      centre =>
        ((at % size) - (centre % size)) ** 2 +
          (Math.floor(at / size) - Math.floor(centre / size)) ** 2 >
        reach
    )
  );
}
