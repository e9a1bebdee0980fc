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

/** One step for each item, while the share done goes from `from` to `to`. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  [from, to]: [number, number],
  map: (item: Item) => Result
): Steps<Result[]> {
  const results: Result[] = [];

  for (const item of items) {
    results.push(map(item));
    yield from + ((to - from) * results.length) / items.length;
  }

  return results;
}
