import type { Pause } from '@shooting/files/import/write-in-batches';
import type { RunSteps } from '@shooting/files/open/open-file.types';
import { letScreenDraw, runInSlices } from '@/lib/run-in-slices';

export interface Slicing {
  signal: AbortSignal;
  onProgress?: (share: number) => void;
}

export class CancelledError extends Error {}

/** For one stage of longer work, which fills the progress bar from `from` to `to`. Both reject on Cancel. */
export function createStage({ signal, onProgress }: Slicing, from = 0, to = 1) {
  let reached = 0;
  const report = (share: number) =>
    onProgress?.(from + (to - from) * (reached = Math.max(reached, share)));

  function assertGoingOn() {
    if (signal.aborted) {
      throw new CancelledError();
    }
  }

  const run: RunSteps = async steps => {
    const result = await runInSlices(steps, { signal, onProgress: report });

    assertGoingOn();

    return result as NonNullable<typeof result>;
  };
  const pause: Pause = async share => {
    report(share);
    await letScreenDraw();
    assertGoingOn();
  };

  return { run, pause };
}

export function ignoreCancel(error: unknown): undefined {
  if (!(error instanceof CancelledError)) {
    throw error;
  }
}
