import { DAY_MS } from '@shooting/domain/dates/plain-date';
import type { Tokens } from '@shooting/sync/protocol/accounts';
import { refusal, type ApiError } from '@shooting/sync/service/api-error';
import { and, desc, eq, gt, inArray, lte, ne, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { deletedAccounts, users, type User } from '../account/users.table';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { grants, type StoredGrant } from './auth.table';
import { digest, generateSecret } from './secrets';

/** A device uses the last answer that reached it, so older unused ones can go. */
export const MAX_UNUSED_SUCCESSORS = 10;

/** For scripts that sign in on every run. A device that has refreshed once is not affected. */
const MAX_FIRST_GRANTS = 250;

export interface SignedIn {
  user: User;
  tokens: Tokens;
}

export function getGrantCutoff({ now, settings }: ServerContext): Date {
  return new Date(now() - settings.refreshTokenDays * DAY_MS);
}

/** Only a token of a deleted account gets the 410 that makes a device wipe its copy. */
async function refuseToken(db: Database, token: string): Promise<ApiError> {
  const [prefix = ''] = token.split('.');
  const matches = await db.$count(
    deletedAccounts,
    eq(deletedAccounts.tokenPrefixHash, digest(prefix))
  );

  return refusal(matches > 0 ? 'account_deleted' : 'invalid_token');
}

function isSameSignIn(grant: Pick<StoredGrant, 'userId' | 'signInId'>) {
  return and(
    eq(grants.userId, grant.userId),
    eq(grants.signInId, grant.signInId)
  );
}

async function keepNewest(
  transaction: Database,
  count: number,
  among: SQL | undefined
): Promise<void> {
  const surplus = transaction
    .select({ refreshHash: grants.refreshHash })
    .from(grants)
    .where(among)
    .orderBy(desc(grants.issuedAt))
    .offset(count);

  await transaction.delete(grants).where(inArray(grants.refreshHash, surplus));
}

async function addGrant(
  transaction: Database,
  user: User,
  grant: Omit<StoredGrant, 'accessHash' | 'refreshHash' | 'userId'>
): Promise<SignedIn> {
  const accessToken = `${user.tokenPrefix}.${generateSecret()}`;
  const refreshToken = `${user.tokenPrefix}.${grant.family}.${generateSecret()}`;

  await transaction.insert(grants).values({
    ...grant,
    accessHash: digest(accessToken),
    refreshHash: digest(refreshToken),
    userId: user.id
  });

  return { user, tokens: { accessToken, refreshToken } };
}

/** Starts a sign-in. Call it holding the lock on the user's row, so that a new password cannot miss these tokens. */
export async function issueTokens(
  transaction: Database,
  user: User,
  nowMs: number,
  deviceName: string | null = null
): Promise<SignedIn> {
  await keepNewest(
    transaction,
    MAX_FIRST_GRANTS - 1,
    and(eq(grants.userId, user.id), eq(grants.generation, 1))
  );

  return addGrant(transaction, user, {
    signInId: randomUUID(),
    family: generateSecret(),
    generation: 1,
    deviceName,
    signedInAt: new Date(nowMs),
    issuedAt: new Date(nowMs)
  });
}

export async function authenticate(
  { db, now, settings }: ServerContext,
  accessToken: string
) {
  const [found] = await db
    .select({
      user: users,
      device: {
        id: grants.signInId,
        name: grants.deviceName,
        signedInAt: grants.signedInAt
      }
    })
    .from(grants)
    .innerJoin(users, eq(users.id, grants.userId))
    .where(
      and(
        eq(grants.accessHash, digest(accessToken)),
        gt(
          grants.issuedAt,
          new Date(now() - settings.accessTokenSeconds * 1000)
        )
      )
    );

  if (!found) {
    throw await refuseToken(db, accessToken);
  }

  return found;
}

async function lockGrant(transaction: Database, which: SQL | undefined) {
  const [user] = await transaction
    .select()
    .from(users)
    .where(
      inArray(
        users.id,
        transaction.select({ id: grants.userId }).from(grants).where(which)
      )
    )
    .for('no key update');
  // Read under the lock, since the grant may have ended while waiting for it.
  const [grant] = await transaction.select().from(grants).where(which).limit(1);

  return user && grant && { user, grant };
}

/** The token keeps working until a successor is used, because this answer may never arrive. */
export function refreshTokens(
  context: ServerContext,
  refreshToken: string
): Promise<SignedIn> {
  return context.db.transaction(async transaction => {
    const found = await lockGrant(
      transaction,
      eq(grants.refreshHash, digest(refreshToken))
    );

    if (!found || found.grant.issuedAt <= getGrantCutoff(context)) {
      throw await refuseToken(transaction, refreshToken);
    }

    const { user, grant } = found;

    await transaction
      .delete(grants)
      .where(
        and(
          isSameSignIn(grant),
          lte(grants.generation, grant.generation),
          ne(grants.refreshHash, grant.refreshHash)
        )
      );
    await keepNewest(
      transaction,
      MAX_UNUSED_SUCCESSORS - 1,
      and(isSameSignIn(grant), gt(grants.generation, grant.generation))
    );

    return addGrant(transaction, user, {
      ...grant,
      generation: grant.generation + 1,
      issuedAt: new Date(context.now())
    });
  });
}

/** False when no grant matches. The lock keeps a refresh under way from outliving the sign-in. */
function endSignIn(db: Database, which: SQL | undefined): Promise<boolean> {
  return db.transaction(async transaction => {
    const found = await lockGrant(transaction, which);

    if (found) {
      await transaction.delete(grants).where(isSameSignIn(found.grant));
    }

    return found !== undefined;
  });
}

/** Any refresh token that the sign-in ever had ends it, so a copy that has moved on ends too. */
export async function signOut(
  db: Database,
  refreshToken: string
): Promise<void> {
  const [, family = digest(refreshToken)] =
    /^[\w-]+\.([\w-]+)\./.exec(refreshToken) ?? [];

  await endSignIn(db, eq(grants.family, family));
}

export function signDeviceOut(
  db: Database,
  userId: string,
  signInId: string
): Promise<boolean> {
  return endSignIn(db, isSameSignIn({ userId, signInId }));
}
