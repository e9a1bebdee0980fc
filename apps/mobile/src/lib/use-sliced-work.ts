import { useEffect, useRef, useState } from 'react';
import type { SliceOptions } from '@/lib/run-in-slices';

/** Progress and Cancel for `runInSlices`. Leaving the screen cancels too. */
export function useSlicedWork() {
  const running = useRef<AbortController>(null);
  const [progress, setProgress] = useState<number | null>(null);

  useEffect(() => () => running.current?.abort(), []);

  function track<Result>(
    work: (
      slicing: Required<Omit<SliceOptions<number>, 'sliceMs'>>
    ) => Promise<Result>
  ): Promise<Result> {
    const { signal } = (running.current = new AbortController());

    return work({
      signal,
      // Whole percents, so that most slices draw nothing.
      onProgress: share => setProgress(Math.floor(share * 100) / 100)
    }).finally(() => setProgress(null));
  }

  return {
    /** Null unless work is under way. */
    progress,
    track,
    cancel: () => running.current?.abort()
  };
}
