// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- The package has no types, and other workspaces compile this file too.
/// <reference path="./fs-native-extensions.d.ts" />
import { tryLock } from 'fs-native-extensions';
import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { SetupError } from '../settings';

/**
 * The operating system holds the lock, so it ends with the process however that ends.
 * The package is held at 1.4.5 because 1.6 crashes Node 20 as it loads.
 */
export function lockFolder(folder: string): () => void {
  const file = openSync(join(folder, 'database.lock'), 'a', 0o600);

  if (!tryLock(file)) {
    closeSync(file);
    throw new SetupError(
      `The database in ${folder} is in use by another process. Stop that one, or set DATABASE_URL to share a PostgreSQL database.`
    );
  }

  return () => closeSync(file);
}
