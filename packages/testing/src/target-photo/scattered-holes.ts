import type { Position } from '@shooting/domain/scoring/score-position';

/** Denser near the centre, like a real group. No two are closer than `apartMm`. */
export function scatteredHoles(
  random: () => number,
  { count, spreadMm, apartMm }: Record<'count' | 'spreadMm' | 'apartMm', number>
): Position[] {
  const holes: Position[] = [];

  while (holes.length < count) {
    const angle = random() * 2 * Math.PI;
    const radius = spreadMm * random() ** 0.7;
    const xMm = radius * Math.cos(angle);
    const yMm = radius * Math.sin(angle);

    if (
      holes.every(hole => Math.hypot(hole.xMm - xMm, hole.yMm - yMm) > apartMm)
    ) {
      holes.push({ xMm, yMm });
    }
  }

  return holes;
}
