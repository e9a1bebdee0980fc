export interface Restore {
  epoch: number;
  /** The last rev that the backup held. */
  floor: number;
}

/** Where one user's history stands. */
export interface Counter {
  epoch: number;
  lastRev: number;
  restores: Restore[];
}

export const MAX_RESTORES = 20;

/** Folds the oldest restores into one with their lowest floor. A device that missed them only uploads more. */
function foldOldest(restores: Restore[]): Restore[] {
  const oldest = restores.slice(0, 1 - MAX_RESTORES);
  const last = oldest.at(-1);

  if (!last) {
    return restores;
  }

  const floor = oldest.reduce(
    (min, each) => Math.min(min, each.floor),
    last.floor
  );

  return [{ ...last, floor }, ...restores.slice(oldest.length)];
}

/** Where the last rev of the lost history is unknown, the clock puts the new epoch above it. */
export function counterAfterRestore(
  counter: Counter,
  nowMs: number,
  lostLastRev = 0
): Counter {
  const epoch = Math.max(counter.lastRev + 1, lostLastRev + 1, nowMs * 1000);

  return {
    epoch,
    lastRev: epoch,
    restores: foldOldest([
      ...counter.restores,
      { epoch, floor: counter.lastRev }
    ])
  };
}

/** The rev above which a device of another epoch holds versions that the server lost. */
export function findFloor(counter: Counter, deviceEpoch: number): number {
  const floors = counter.restores
    .filter(restore => restore.epoch > deviceEpoch)
    .map(restore => restore.floor);

  return floors.length > 0 ? Math.min(...floors) : 0;
}
