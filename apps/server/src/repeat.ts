/** Runs a chore on a timer, one run at a time. The returned function stops it and waits for the last run. */
export function repeat(
  everyMs: number,
  chore: () => Promise<void>,
  report: (error: unknown) => void
): () => Promise<void> {
  let running = Promise.resolve();
  const timer = setInterval(() => {
    running = running.then(chore).catch(report);
  }, everyMs).unref();

  return () => {
    clearInterval(timer);

    return running;
  };
}
