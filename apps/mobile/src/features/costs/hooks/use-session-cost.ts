import { sessionCostOf } from '@shooting/domain/costs/session-cost';
import { useGearBook } from '@/features/gear/hooks/use-gear-book';
import { useSessionSummary } from '@/store/use-records';

export function useSessionCost(sessionId: string) {
  const book = useGearBook();
  const session = useSessionSummary(sessionId);

  return session && { session, cost: sessionCostOf(book, session) };
}
