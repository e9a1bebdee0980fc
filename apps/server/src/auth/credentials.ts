import { RECORD_FORMAT } from '@shooting/domain/migrations/record-format';
import { refusal } from '@shooting/sync/service/api-error';
import { and, eq, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { users, type User } from '../account/users.table';
import type { ServerContext } from '../context';
import { grants } from './auth.table';
import { issueTokens, type SignedIn } from './grants';
import {
  hashPassword,
  isPassword,
  newRecoveryCode,
  randomSecret,
  recoveryCodeHashOf
} from './secrets';

/** Matches the user only while the password is still the one that was checked. */
function withSamePassword(user: User) {
  return and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash));
}

export function createAccount(
  { db, now }: Pick<ServerContext, 'db' | 'now'>,
  email: string,
  passwordHash: string
): Promise<SignedIn> {
  return db.transaction(async transaction => {
    const [user] = await transaction
      .insert(users)
      .values({
        id: randomUUID(),
        email,
        passwordHash,
        tokenPrefix: randomSecret(),
        recordFormat: RECORD_FORMAT,
        createdAt: new Date(now())
      })
      .onConflictDoNothing()
      .returning();

    if (!user) {
      throw refusal('email_taken');
    }

    return issueTokens(transaction, user, now());
  });
}

export async function signIn(
  { db, now }: ServerContext,
  email: string,
  password: string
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

    return user && issueTokens(transaction, user, now());
  });
}

/** Signs every device out, and the caller in again. */
function replaceCredentials(
  { db, now }: ServerContext,
  whose: SQL | undefined,
  credentials: Partial<Pick<User, 'passwordHash' | 'recoveryCodeHash'>>
): Promise<SignedIn | undefined> {
  return db.transaction(async transaction => {
    const [user] = await transaction
      .update(users)
      .set(credentials)
      .where(whose)
      .returning();

    if (!user) {
      return undefined;
    }

    await transaction.delete(grants).where(eq(grants.userId, user.id));

    return issueTokens(transaction, user, now());
  });
}

export async function changePassword(
  context: ServerContext,
  user: User,
  change: { currentPassword: string; newPassword: string }
): Promise<SignedIn | undefined> {
  if (!(await isPassword(change.currentPassword, user.passwordHash))) {
    return undefined;
  }

  return replaceCredentials(context, withSamePassword(user), {
    passwordHash: await hashPassword(change.newPassword)
  });
}

/** A recovery code works once. */
export async function resetPassword(
  context: ServerContext,
  reset: { email: string; recoveryCode: string; newPassword: string }
): Promise<SignedIn | undefined> {
  return replaceCredentials(
    context,
    and(
      eq(users.email, reset.email),
      eq(users.recoveryCodeHash, recoveryCodeHashOf(reset.recoveryCode))
    ),
    {
      passwordHash: await hashPassword(reset.newPassword),
      recoveryCodeHash: null
    }
  );
}

export async function replaceRecoveryCode(
  { db }: ServerContext,
  user: User
): Promise<string> {
  const code = newRecoveryCode();

  await db
    .update(users)
    .set({ recoveryCodeHash: recoveryCodeHashOf(code) })
    .where(eq(users.id, user.id));

  return code;
}
