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

/** The clock puts the new epoch above every rev that the lost history can have reached. */
export function counterAfterRestore(counter: Counter, nowMs: number): Counter {
  const epoch = Math.max(counter.lastRev + 1, nowMs * 1000);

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
