import type { ScoringMode } from '@shooting/domain/disciplines/disciplines';
import type { ShotScore } from '@shooting/domain/scoring/score-position';
import type { Formats } from '@/lib/format/formats';

export { formatTotal } from '@/lib/format/format-total';

/** F-Class calls its centre a V. */
export function getInnerTenSign(maxRing: number): string {
  return maxRing === 5 ? 'V' : 'X';
}

export function formatInnerTens(count: number, maxRing = 10): string {
  return `${count}${getInnerTenSign(maxRing)}`;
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
