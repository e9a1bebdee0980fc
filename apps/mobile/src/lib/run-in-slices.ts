export interface SliceOptions<Step> {
  /** Takes the latest step's value, once for each slice. */
  onProgress?: (step: Step) => void;
  signal?: AbortSignal;
  /** How long to work before the screen may draw and take touches. */
  sliceMs?: number;
}

export function letScreenDraw(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Runs long work without freezing the screen. Null when it was cancelled. */
export async function runInSlices<Step, Result>(
  steps: Iterator<Step, Result>,
  { onProgress, signal, sliceMs = 30 }: SliceOptions<Step> = {}
): Promise<Result | null> {
  let sliceEnd = Date.now() + sliceMs;

  while (!signal?.aborted) {
    const step = steps.next();

    if (step.done) {
      return step.value;
    }

    if (Date.now() >= sliceEnd) {
      onProgress?.(step.value);
      await letScreenDraw();
      sliceEnd = Date.now() + sliceMs;
    }
  }

  return null;
}
