import { RECORD_FORMAT } from '@shooting/domain/migrations/record-format';
import { refusal } from '@shooting/sync/service/api-error';
import { and, eq, gt, or, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { users, type User } from '../account/users.table';
import type { ServerContext } from '../context';
import { grants } from './auth.table';
import { issueTokens, type SignedIn } from './grants';
import {
  createRecoveryCode,
  hashPassword,
  hashRecoveryCode,
  isPassword,
  generateSecret
} from './secrets';

export const RESET_CODE_HOURS = 24;

type Context = Pick<ServerContext, 'db' | 'now'>;

interface Credentials {
  email: string;
  password: string;
}

/** Matches the user only while the password is still the one that was checked. */
function withSamePassword(user: User) {
  return and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash));
}

export async function createAccount(
  { db, now }: Context,
  { email, password }: Credentials,
  deviceName: string | null
): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);

  return db.transaction(async transaction => {
    const [user] = await transaction
      .insert(users)
      .values({
        id: randomUUID(),
        email,
        passwordHash,
        tokenPrefix: generateSecret(),
        recordFormat: RECORD_FORMAT,
        createdAt: new Date(now())
      })
      .onConflictDoNothing()
      .returning();

    if (!user) {
      throw refusal('email_taken');
    }

    return issueTokens(transaction, user, now(), deviceName);
  });
}

export async function signIn(
  { db, now }: Context,
  { email, password }: Credentials,
  deviceName: string | null
): Promise<SignedIn | undefined> {
  const [known] = await db.select().from(users).where(eq(users.email, email));

  if (!(await isPassword(password, known?.passwordHash)) || !known) {
    return undefined;
  }

  return db.transaction(async transaction => {
    const [user] = await transaction
      .select()
      .from(users)
      .where(withSamePassword(known))
      .for('no key update');

    return user && issueTokens(transaction, user, now(), deviceName);
  });
}

/** Ends every other way into the account, tokens and codes alike, and signs the caller in again. */
async function replacePassword(
  { db, now }: Context,
  whose: SQL | undefined,
  password: string,
  deviceName: string | null
): Promise<SignedIn | undefined> {
  const passwordHash = await hashPassword(password);

  return db.transaction(async transaction => {
    const [user] = await transaction
      .update(users)
      .set({
        passwordHash,
        recoveryCodeHash: null,
        resetCodeHash: null,
        resetCodeEndsAt: null
      })
      .where(whose)
      .returning();

    if (!user) {
      return undefined;
    }

    await transaction.delete(grants).where(eq(grants.userId, user.id));

    return issueTokens(transaction, user, now(), deviceName);
  });
}

export async function changePassword(
  context: Context,
  user: User,
  change: { currentPassword: string; newPassword: string },
  deviceName: string | null
): Promise<SignedIn | undefined> {
  if (!(await isPassword(change.currentPassword, user.passwordHash))) {
    return undefined;
  }

  return replacePassword(
    context,
    withSamePassword(user),
    change.newPassword,
    deviceName
  );
}

/** Takes the user's own recovery code or the operator's reset code. Either works once. */
export function resetPassword(
  context: Context,
  reset: { email: string; recoveryCode: string; newPassword: string },
  deviceName: string | null
): Promise<SignedIn | undefined> {
  const codeHash = hashRecoveryCode(reset.recoveryCode);
  const hasCode = or(
    eq(users.recoveryCodeHash, codeHash),
    and(
      eq(users.resetCodeHash, codeHash),
      gt(users.resetCodeEndsAt, new Date(context.now()))
    )
  );

  return replacePassword(
    context,
    and(eq(users.email, reset.email), hasCode),
    reset.newPassword,
    deviceName
  );
}

/** Undefined for a wrong password. */
export async function replaceRecoveryCode(
  { db }: Context,
  user: User,
  password: string
): Promise<string | undefined> {
  if (!(await isPassword(password, user.passwordHash))) {
    return undefined;
  }

  const code = createRecoveryCode();
  const [updated] = await db
    .update(users)
    .set({ recoveryCodeHash: hashRecoveryCode(code) })
    .where(withSamePassword(user))
    .returning({ id: users.id });

  return updated && code;
}

/** Undefined for an unknown e-mail. Until the code is used, nothing changes for the user. */
export async function issueResetCode(
  { db, now }: Context,
  email: string
): Promise<string | undefined> {
  const code = createRecoveryCode();
  const [updated] = await db
    .update(users)
    .set({
      resetCodeHash: hashRecoveryCode(code),
      resetCodeEndsAt: new Date(now() + RESET_CODE_HOURS * 3_600_000)
    })
    .where(eq(users.email, email))
    .returning({ id: users.id });

  return updated && code;
}
