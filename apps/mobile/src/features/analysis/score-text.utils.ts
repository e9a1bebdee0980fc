import type { ScoringMode } from '@shooting/domain/disciplines/disciplines';
import type { ShotScore } from '@shooting/domain/scoring/score-position';
import type { Formats } from '@/lib/format/formats';

/** F-Class calls its centre a V. */
export function getInnerTenSign(maxRing: number): string {
  return maxRing === 5 ? 'V' : 'X';
}

export function formatInnerTens(count: number, maxRing = 10): string {
  return `${count}${getInnerTenSign(maxRing)}`;
}

export function formatTotal(
  format: Formats,
  total: number,
  scoring: ScoringMode
): string {
  return format.number(total, scoring === 'decimal' ? 1 : 0);
}

/** As on a score sheet: X or the ring, or the decimal value. */
export function formatShot(
  format: Formats,
  { value, isX }: ShotScore,
  scoring: ScoringMode
): string {
  if (scoring === 'decimal') {
    return format.number(value, 1);
  }

  return isX ? getInnerTenSign(Math.floor(value)) : String(Math.floor(value));
}
