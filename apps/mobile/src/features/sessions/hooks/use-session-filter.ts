import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import { useState } from 'react';
import { useSessionSummaries } from '@/store/use-records';

export type SessionFilter = ReturnType<typeof useSessionFilter>;

export function useSessionFilter() {
  const all = useSessionSummaries();
  const [discipline, setDiscipline] = useState<DisciplineCode | null>(null);
  const [source, setSource] = useState<SessionSummary['source'] | null>(null);
  const used = new Set(all.map(summary => summary.disciplineCode));

  return {
    hasSessions: all.length > 0,
    sessions: all.filter(
      summary =>
        (!discipline || summary.disciplineCode === discipline) &&
        (!source || summary.source === source)
    ),
    disciplines: [...new Set([...used, discipline])].filter(
      code => code !== null
    ),
    discipline,
    setDiscipline,
    source,
    setSource,
    clear: () => {
      setDiscipline(null);
      setSource(null);
    }
  };
}
