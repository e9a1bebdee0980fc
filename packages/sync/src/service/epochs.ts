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
    restores: [...counter.restores, { epoch, floor: counter.lastRev }]
  };
}

/** The rev above which a device of another epoch holds versions that the server lost. */
export function floorFor(counter: Counter, deviceEpoch: number): number {
  const floors = counter.restores
    .filter(restore => restore.epoch > deviceEpoch)
    .map(restore => restore.floor);

  return floors.length > 0 ? Math.min(...floors) : 0;
}
