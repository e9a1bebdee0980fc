import { getResults } from '@shooting/domain/progress/progress';
import { honoursOf, type Honour } from '@shooting/domain/progress/records';
import { resultOf } from '@shooting/domain/progress/results';
import { useProgress } from '@/features/progress/hooks/use-progress';
import { useToday } from '@/lib/use-today';
import { useSessionSummary } from '@/store/use-records';

export function useSessionHonours(sessionId: string): Honour[] {
  const progress = useProgress();
  const today = useToday();
  const summary = useSessionSummary(sessionId);
  const result = summary && resultOf(summary);

  return result
    ? honoursOf(
        getResults(progress, result.course.disciplineCode),
        result,
        today
      )
    : [];
}
