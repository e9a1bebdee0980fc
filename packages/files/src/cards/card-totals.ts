import type {
  Discipline,
  ScoringMode
} from '@shooting/domain/disciplines/disciplines';
import { sumShots } from '@shooting/domain/scoring/totals';
import { listScored, type FileCard } from './file-card';

/** In the discipline's scoring, where the file allows it. Finals at 10 m and 50 m count decimals. */
export function countCard(
  { shots, isFinal }: Pick<FileCard, 'shots' | 'isFinal'>,
  discipline: Discipline | undefined
) {
  const scored = listScored(shots);
  const wantsDecimals =
    discipline?.scoring === 'decimal' ||
    (isFinal && discipline?.distanceM !== 25);
  const scoring: ScoringMode =
    wantsDecimals && scored.every(shot => shot.hasDecimal || shot.value === 0)
      ? 'decimal'
      : 'whole';

  return {
    scoring,
    shotCount: scored.length,
    warmupShots: shots.length - scored.length,
    total: sumShots(scored, scoring),
    innerTens: scored.filter(shot => shot.isX).length
  };
}
