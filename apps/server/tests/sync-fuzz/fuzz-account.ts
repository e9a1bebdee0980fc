import { randomUUID } from 'node:crypto';
import type { Card } from '@shooting/domain/import/card';
import { RECORD_FORMAT } from '@shooting/domain/migrations/record-format';
import type { Server } from '@shooting/sync/client/http';
import { counterAfterRestore } from '@shooting/sync/service/epochs';
import { parseRow } from '@shooting/sync/service/record-table';
import { eq } from 'drizzle-orm';
import { users } from '../../src/account/users.table';
import { grants } from '../../src/auth/auth.table';
import { issueTokens } from '../../src/auth/grants';
import { receipts, records } from '../../src/records/records.table';
import { withUserLock } from '../../src/records/user-records';
import { writeSessions } from '../../src/scoreboard/write-sessions';
import type { RunningServer } from '../../src/server';

const HOUR_MS = 3_600_000;

/** A new account on the real server, and the things that only the server's side can do to it. */
export async function createFuzzAccount(
  { app, context }: RunningServer,
  clock: { nowMs: number }
) {
  const { db } = context;
  const server: Server = {
    url: '',
    async fetch(url, { headers, body }) {
      const response = await app.inject({ method: 'POST', url, headers, body });

      return {
        status: response.statusCode,
        headers: new Headers(),
        text: async () => response.body
      };
    }
  };
  const userId = randomUUID();
  // Made in the table, since hashing a password would take most of a seed's time.
  const [created] = await db
    .insert(users)
    .values({
      id: userId,
      email: `shooter-${userId}@example.com`,
      passwordHash: '',
      tokenPrefix: userId,
      recordFormat: RECORD_FORMAT,
      createdAt: new Date(clock.nowMs)
    })
    .returning();
  const isUser = eq(users.id, userId);

  return {
    server,
    userId,
    signIn: async () => (await issueTokens(db, created!, clock.nowMs)).tokens,
    expireAccessTokens: () => void (clock.nowMs += HOUR_MS),
    readRows: async () =>
      (await db.select().from(records).where(eq(records.userId, userId))).map(
        parseRow
      ),

    writeFromScoreboard: (card: Card) =>
      withUserLock(context, userId, writer =>
        writeSessions(writer, userId, [card])
      ),

    /** Only this user's rows, so that one database serves thousands of runs. */
    async backUp() {
      const [user] = await db.select().from(users).where(isUser);
      const tables = await Promise.all(
        [records, receipts, grants].map(async table => ({
          table,
          rows: await db.select().from(table).where(eq(table.userId, userId))
        }))
      );

      return async () => {
        await db.delete(users).where(isUser);
        await db
          .insert(users)
          .values({ ...user!, ...counterAfterRestore(user!, clock.nowMs) });

        for (const { table, rows } of tables.filter(
          each => each.rows.length > 0
        )) {
          await db.insert(table).values(rows);
        }
      };
    }
  };
}

export type FuzzAccount = Awaited<ReturnType<typeof createFuzzAccount>>;
