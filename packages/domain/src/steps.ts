/** Long work in short steps. Each yields the share done, so that a caller can draw between them or stop. */
export type Steps<Result> = Generator<number, Result>;

/** Runs every step at once, where there is no screen to keep alive. */
export function finish<Result>(steps: Steps<Result>): Result {
  let step = steps.next();

  while (!step.done) {
    step = steps.next();
  }

  return step.value;
}
