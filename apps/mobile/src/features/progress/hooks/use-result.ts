import { findResult } from '@shooting/domain/progress/progress';
import type { Result } from '@shooting/domain/progress/results';
import { countShots } from '@shooting/domain/sessions/counted-shots';
import { useProgress } from '@/features/progress/hooks/use-progress';
import { useRecord, useSessionSummary } from '@/store/use-records';

export function useResult(sessionId: string | undefined): Result | undefined {
  return findResult(useProgress(), useSessionSummary(sessionId));
}

/** A result's scored shots, each with the face that it was shot on. */
export function useResultShots(result: Result | undefined) {
  const session = useRecord('sessions', result?.id);
  const { series = [], discipline } = session ? countShots(session) : {};

  return series
    .flat()
    .filter(({ stage }) => stage === (result?.stage ?? stage))
    .map(shot => ({
      ...shot,
      face: discipline?.stages[shot.stage]?.face ?? null
    }));
}
