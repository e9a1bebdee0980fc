import { DAY_MS } from '@shooting/domain/dates/plain-date';
import type { Tokens } from '@shooting/sync/protocol/accounts';
import { refusal, type ApiError } from '@shooting/sync/service/api-error';
import { and, eq, gt, inArray, lte, ne } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { deletedAccounts, users, type User } from '../account/users.table';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { grants } from './auth.table';
import { digestOf, randomSecret } from './secrets';

export interface SignedIn {
  user: User;
  tokens: Tokens;
}

export function oldestLiveGrant({ now, settings }: ServerContext): Date {
  return new Date(now() - settings.refreshTokenDays * DAY_MS);
}

/** Only a token of a deleted account gets the 410 that makes a device wipe its copy. */
async function refusalOf(db: Database, token: string): Promise<ApiError> {
  const [prefix = ''] = token.split('.');
  const matches = await db.$count(
    deletedAccounts,
    eq(deletedAccounts.tokenPrefixHash, digestOf(prefix))
  );

  return refusal(matches > 0 ? 'account_deleted' : 'invalid_token');
}

/** Call it holding the lock on the user's row, so that a new password cannot miss these tokens. */
export async function issueTokens(
  transaction: Database,
  user: User,
  nowMs: number,
  previous?: { signInId: string; generation: number }
): Promise<SignedIn> {
  const accessToken = `${user.tokenPrefix}.${randomSecret()}`;
  const refreshToken = `${user.tokenPrefix}.${randomSecret()}`;

  await transaction.insert(grants).values({
    accessHash: digestOf(accessToken),
    refreshHash: digestOf(refreshToken),
    userId: user.id,
    signInId: previous?.signInId ?? randomUUID(),
    generation: (previous?.generation ?? 0) + 1,
    issuedAt: new Date(nowMs)
  });

  return { user, tokens: { accessToken, refreshToken } };
}

export async function userOfAccessToken(
  { db, now, settings }: ServerContext,
  token: string
): Promise<User> {
  const [found] = await db
    .select({ user: users })
    .from(grants)
    .innerJoin(users, eq(users.id, grants.userId))
    .where(
      and(
        eq(grants.accessHash, digestOf(token)),
        gt(
          grants.issuedAt,
          new Date(now() - settings.accessTokenSeconds * 1000)
        )
      )
    );

  if (!found) {
    throw await refusalOf(db, token);
  }

  return found.user;
}

async function lockOwner(transaction: Database, refreshHash: string) {
  const [user] = await transaction
    .select()
    .from(users)
    .where(
      inArray(
        users.id,
        transaction
          .select({ id: grants.userId })
          .from(grants)
          .where(eq(grants.refreshHash, refreshHash))
      )
    )
    .for('no key update');
  // Read under the lock, since the grant may have ended while waiting for it.
  const [grant] = await transaction
    .select()
    .from(grants)
    .where(eq(grants.refreshHash, refreshHash));

  return user && grant && { user, grant };
}

function sameSignIn({ userId, signInId }: typeof grants.$inferSelect) {
  return and(eq(grants.userId, userId), eq(grants.signInId, signInId));
}

/** The token keeps working until a successor is used, because this answer may never arrive. */
export function refreshTokens(
  context: ServerContext,
  refreshToken: string
): Promise<SignedIn> {
  return context.db.transaction(async transaction => {
    const found = await lockOwner(transaction, digestOf(refreshToken));

    if (!found || found.grant.issuedAt <= oldestLiveGrant(context)) {
      throw await refusalOf(transaction, refreshToken);
    }

    const { user, grant } = found;

    await transaction
      .delete(grants)
      .where(
        and(
          sameSignIn(grant),
          lte(grants.generation, grant.generation),
          ne(grants.refreshHash, grant.refreshHash)
        )
      );

    return issueTokens(transaction, user, context.now(), grant);
  });
}

export function endSignIn(db: Database, refreshToken: string): Promise<void> {
  return db.transaction(async transaction => {
    const found = await lockOwner(transaction, digestOf(refreshToken));

    if (found) {
      await transaction.delete(grants).where(sameSignIn(found.grant));
    }
  });
}
