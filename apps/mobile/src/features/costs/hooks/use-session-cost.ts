import { getSessionCost } from '@shooting/domain/costs/session-cost';
import { useGearIndex } from '@/features/gear';
import { useSessionSummary } from '@/store/use-records';

export function useSessionCost(sessionId: string) {
  const index = useGearIndex();
  const session = useSessionSummary(sessionId);

  return session && { session, cost: getSessionCost(index, session) };
}
