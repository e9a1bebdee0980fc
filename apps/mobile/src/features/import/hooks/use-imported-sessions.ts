import { useSessionSummaries } from '@/store/use-records';

/** Newest first. One that was merged shows as the session that it went into. */
export function useImportedSessions(sessionIds: readonly string[]) {
  const ids = new Set<string | undefined>(sessionIds);

  return useSessionSummaries().filter(
    ({ id, cards }) =>
      ids.has(id) || cards?.some(card => ids.has(card.mergedFrom))
  );
}
