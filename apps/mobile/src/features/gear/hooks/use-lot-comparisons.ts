import {
  compareLots,
  type LotComparison
} from '@shooting/domain/gear/lot-comparison';
import { useSessionSummaries } from '@/store/use-records';

const comparisonsOfSessions = new WeakMap<object, LotComparison[]>();

function comparisonsOf(sessions: Parameters<typeof compareLots>[0]) {
  const comparisons =
    comparisonsOfSessions.get(sessions) ?? compareLots(sessions);

  comparisonsOfSessions.set(sessions, comparisons);

  return comparisons;
}

export function useLotComparisons(): LotComparison[] {
  return comparisonsOf(useSessionSummaries());
}
