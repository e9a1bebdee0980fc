import {
  type EntryCourse,
  getCourse
} from '@shooting/domain/entry/entry-course';
import { countSeriesInUse } from '@shooting/domain/entry/session-draft';
import { LIMITS } from '@shooting/domain/limits';
import { useShallow } from 'zustand/react/shallow';
import { useEntry, useEntryActions } from '@/features/entry/hooks/use-entry';

export function useEntryCourse() {
  const { setCourse } = useEntryActions();
  const course = useEntry(useShallow(state => getCourse(state.draft.scores)));
  const fitting = (each: number) => Math.floor(LIMITS.shotsPerSession / each);

  return {
    ...course,
    mostSeries: fitting(course.shotsPerSeries),
    mostShotsPerSeries: fitting(course.seriesCount),
    change: (fields: Partial<EntryCourse>) =>
      setCourse({ ...course, ...fields })
  };
}

export function useSeriesInUse(): number {
  return useEntry(state => countSeriesInUse(state.draft.scores));
}
