import { BUILT_IN_CATALOGUE } from '../disciplines/catalogue';
import type { Discipline, ScoringMode } from '../disciplines/disciplines';
import { totalOf } from '../scoring/totals';
import { rowsOf, type RangeCard } from './range-cards';

export interface CardTotals {
  scoring: ScoringMode;
  shotCount: number;
  warmupShots: number;
  total: number;
  innerTens: number;
}

/** In the discipline's scoring, where the file allows it. Finals at 10 m and 50 m count decimals. */
export function cardTotals(
  card: RangeCard,
  discipline: Discipline | undefined = BUILT_IN_CATALOGUE.find(
    card.disciplineCode
  )
): CardTotals {
  const rows = rowsOf(card.parts);
  const scored = rows.filter(row => row.phase !== 'sighter');
  const wantsDecimals =
    discipline?.scoring === 'decimal' ||
    (card.isFinal && discipline?.distanceM !== 25);
  const scoring =
    wantsDecimals && scored.every(row => row.hasDecimal || row.value === 0)
      ? 'decimal'
      : 'whole';

  return {
    scoring,
    shotCount: scored.length,
    warmupShots: rows.length - scored.length,
    total: totalOf(scored, scoring),
    innerTens: scored.filter(row => row.isX).length
  };
}
