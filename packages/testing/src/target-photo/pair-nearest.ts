/** Pairs found hits with true holes one to one, nearest first, to measure a scan's accuracy. */
export function pairNearest<Hit, Hole>(
  hits: readonly Hit[],
  holes: readonly Hole[],
  reach: number,
  measureGap: (hit: Hit, hole: Hole) => number
) {
  const taken = new Set<Hit | Hole>();

  return hits
    .flatMap(hit =>
      holes.map(hole => ({ hit, hole, gap: measureGap(hit, hole) }))
    )
    .sort((a, b) => a.gap - b.gap)
    .filter(({ hit, hole, gap }) => {
      const isPair = gap <= reach && !taken.has(hit) && !taken.has(hole);

      if (isPair) {
        taken.add(hit).add(hole);
      }

      return isPair;
    });
}
