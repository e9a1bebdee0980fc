import { prepareInSteps } from '@shooting/domain/progress/prepare';
import { useEffect } from 'react';
import { useProgress } from '@/features/progress/hooks/use-progress';
import { runInSlices } from '@/lib/run-in-slices';
import { useUserSettings } from '@/store/settings';

const START_AFTER_MS = 500;
const SLICE_MS = 6;

/** Works out the Progress tab's figures between frames, so that it opens at once on a long history. */
export function usePreparedProgress(): void {
  const progress = useProgress();
  const { mainDiscipline } = useUserSettings();

  useEffect(() => {
    const work = new AbortController();
    const timer = setTimeout(
      () =>
        void runInSlices(prepareInSteps(progress, mainDiscipline), {
          signal: work.signal,
          sliceMs: SLICE_MS
        }),
      START_AFTER_MS
    );

    return () => {
      clearTimeout(timer);
      work.abort();
    };
  }, [progress, mainDiscipline]);
}
