import type { ScoringMode } from '@shooting/domain/disciplines/disciplines';
import type { Formats } from '@/lib/format/formats';

export function formatTotal(
  format: Formats,
  total: number,
  scoring: ScoringMode
): string {
  return format.number(total, scoring === 'decimal' ? 1 : 0);
}
