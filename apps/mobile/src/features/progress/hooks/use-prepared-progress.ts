import { prepareInSteps } from '@shooting/domain/progress/prepare';
import { useEffect } from 'react';
import {
  useLeadingDiscipline,
  useProgress
} from '@/features/progress/hooks/use-progress';

const START_AFTER_MS = 500;
const SLICE_MS = 6;

/** Works out the Progress tab's figures between frames, so that it opens at once on a long history. */
export function usePreparedProgress(): void {
  const results = useProgress()[useLeadingDiscipline()];

  useEffect(() => {
    const steps = prepareInSteps(results);
    let timer = setTimeout(work, START_AFTER_MS);

    function work() {
      const until = Date.now() + SLICE_MS;

      while (!steps.next().done) {
        if (Date.now() >= until) {
          timer = setTimeout(work, SLICE_MS);

          return;
        }
      }
    }

    return () => clearTimeout(timer);
  }, [results]);
}
