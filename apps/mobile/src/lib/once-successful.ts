/** Callers share one run of the task. After a failure the next call runs it again. */
export function onceSuccessful<Value>(
  task: () => Promise<Value>
): () => Promise<Value> {
  let run: Promise<Value> | undefined;

  return () =>
    (run ??= task().catch(error => {
      run = undefined;
      throw error;
    }));
}
