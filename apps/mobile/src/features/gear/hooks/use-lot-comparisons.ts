import type { GearIndex } from '@shooting/domain/gear/gear-index';
import {
  compareLots,
  type LotComparison
} from '@shooting/domain/gear/lot-comparison';
import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import { useGearIndex } from '@/features/gear/hooks/use-gear-index';
import { useSessionSummaries } from '@/store/use-records';

/** A change to any session makes a new index. */
const comparisonsByIndex = new WeakMap<GearIndex, LotComparison[]>();

function getComparisons(index: GearIndex, sessions: readonly SessionSummary[]) {
  const comparisons =
    comparisonsByIndex.get(index) ?? compareLots(index, sessions);

  comparisonsByIndex.set(index, comparisons);

  return comparisons;
}

export function useLotComparisons(): LotComparison[] {
  return getComparisons(useGearIndex(), useSessionSummaries());
}
