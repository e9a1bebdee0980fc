// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- The package has no types, and other workspaces compile this file too.
/// <reference path="./fs-native-extensions.d.ts" />
import { tryLock } from 'fs-native-extensions';
import { closeSync, openSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { getControlFile } from '../control/control-file';
import { SetupError } from '../settings';

export class FolderInUseError extends SetupError {
  constructor(readonly dataDir: string) {
    super(
      `The database in ${dataDir} is in use by another process. Stop that one, or set DATABASE_URL to share a PostgreSQL database.`
    );
  }
}

/**
 * The operating system holds the lock, so it ends with the process however that ends.
 * The package is held at 1.4.5 because 1.6 crashes Node 20 as it loads.
 */
export function lockFile(path: string): (() => void) | undefined {
  const file = openSync(path, 'a', 0o600);

  if (!tryLock(file)) {
    closeSync(file);

    return undefined;
  }

  return () => closeSync(file);
}

export function lockFolder(dataDir: string): () => void {
  const unlock = lockFile(join(dataDir, 'database.lock'));

  if (!unlock) {
    throw new FolderInUseError(dataDir);
  }

  // A server that was killed leaves its address, and another program may have that port by now.
  rmSync(getControlFile(dataDir), { force: true });

  return unlock;
}
