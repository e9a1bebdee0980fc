import {
  EMPTY_QUERY,
  findSessions,
  type SessionQuery
} from '@shooting/domain/sessions/find-sessions';
import { useState } from 'react';
import { useSessionSummaries } from '@/store/use-records';

export type SessionFilter = ReturnType<typeof useSessionFilter>;

export function useSessionFilter() {
  const all = useSessionSummaries();
  const [query, setQuery] = useState(EMPTY_QUERY);
  const used = new Set(all.map(summary => summary.disciplineCode));

  return {
    hasSessions: all.length > 0,
    hasMatches: all.some(({ isMatch }) => isMatch),
    hasText: all.some(each => each.notes ?? each.matchName ?? each.venue),
    sessions: findSessions(all, query),
    disciplines: [...new Set([...used, query.discipline])].filter(
      code => code !== null
    ),
    query,
    change: (fields: Partial<SessionQuery>) =>
      setQuery({ ...query, ...fields }),
    clear: () => setQuery(EMPTY_QUERY)
  };
}
