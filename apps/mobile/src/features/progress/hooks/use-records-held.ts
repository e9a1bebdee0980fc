import { getSeason } from '@shooting/domain/progress/periods';
import { getResults } from '@shooting/domain/progress/progress';
import {
  findRecordsHeld,
  type HeldRecord
} from '@shooting/domain/progress/records';
import { useProgress } from '@/features/progress/hooks/use-progress';
import { useResult } from '@/features/progress/hooks/use-result';
import { useSeasonCalendar } from '@/features/progress/hooks/use-season-calendar';

export function useRecordsHeld(sessionId: string): HeldRecord[] {
  const progress = useProgress();
  const season = getSeason(useSeasonCalendar());
  const result = useResult(sessionId);

  return result
    ? findRecordsHeld(
        getResults(progress, result.course.disciplineCode),
        result,
        season
      )
    : [];
}
