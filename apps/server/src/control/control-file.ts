import { join } from 'node:path';

/** How the operator's commands reach the running server that holds an embedded database. */
export interface ControlAddress {
  url: string;
  token: string;
}

export const getControlFile = (dataDir: string) =>
  join(dataDir, 'control.json');

/** A data folder of its own, to which the server copies its database for a backup. */
export const getSnapshotDir = (dataDir: string) => join(dataDir, 'snapshot');
