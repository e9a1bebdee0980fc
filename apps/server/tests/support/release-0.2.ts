import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { PublicKind } from '@shooting/domain/public-api/public-records';
import type { StandInAccount } from './stand-in/accounts';
import type { Json } from './test-client';

// Release 0.2 wrote these for one account. Never remake them.
const locate = (name: string) => join(import.meta.dirname, '../fixtures', name);
const read = (name: string) =>
  gunzipSync(readFileSync(locate(name))).toString();

interface Shown {
  /** Each session's figures by id: on the phone, and there after its next sync. */
  phone: Record<string, string>;
  afterSync: Record<string, string>;
  /** The answer to `GET /sessions`. */
  api: Json[];
  /** Two halves of a match that were joined, and a card that was deleted. */
  files: { text: string; day: string }[];
  scoreboard: StandInAccount;
}

export const RELEASE_0_2 = {
  secretKey: 'a'.repeat(64),
  backupPath: locate('backup-0.2.gz'),
  databaseSql: read('database-0.2.sql.gz'),
  /** With unsent and unanswered writes, two drafts and a conflict copy. */
  phoneStore: JSON.parse(read('phone-0.2.json.gz')) as Record<string, string>,
  /** A record of each kind with every field, and the receipt that its POST left. */
  posts: JSON.parse(read('posts-0.2.json.gz')) as {
    kind: PublicKind;
    body: Json;
    opId: string;
  }[],
  shown: JSON.parse(read('shown-0.2.json.gz')) as Shown
};
