import type { GearBook } from '@shooting/domain/gear/gear-book';
import {
  compareLots,
  type LotComparison
} from '@shooting/domain/gear/lot-comparison';
import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import { useGearBook } from '@/features/gear/hooks/use-gear-book';
import { useSessionSummaries } from '@/store/use-records';

/** A change to any session makes a new book. */
const comparisonsOfBooks = new WeakMap<GearBook, LotComparison[]>();

function comparisonsOf(book: GearBook, sessions: readonly SessionSummary[]) {
  const comparisons =
    comparisonsOfBooks.get(book) ?? compareLots(book, sessions);

  comparisonsOfBooks.set(book, comparisons);

  return comparisons;
}

export function useLotComparisons(): LotComparison[] {
  return comparisonsOf(useGearBook(), useSessionSummaries());
}
