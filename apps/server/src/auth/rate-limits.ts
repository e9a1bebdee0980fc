import { ApiError, refusal } from '@shooting/sync/service/api-error';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { attempts } from './auth.table';
import { digestOf } from './secrets';

const ANY = '*';
const SIGN_UP = 'sign-up';
const SECRETS = ['password', 'recovery-code'] as const;

type Secret = (typeof SECRETS)[number];

interface Tally {
  subject: string;
  address: string;
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    const { status, code, message } = refusal('rate_limited');

    super(status, code, message);
  }
}

function subjectOf(email: string, secret: Secret): string {
  return digestOf(`${secret} ${email}`);
}

function isTally({ subject, address }: Tally) {
  return and(eq(attempts.subject, subject), eq(attempts.address, address));
}

async function count(
  { db, now, settings }: ServerContext,
  tally: Tally,
  limit: number
): Promise<void> {
  const isRunning = gt(attempts.endsAt, new Date(now()));
  const [counted] = await db
    .insert(attempts)
    .values({
      ...tally,
      count: 1,
      endsAt: new Date(now() + settings.rateLimitMinutes * 60_000)
    })
    .onConflictDoUpdate({
      target: [attempts.subject, attempts.address],
      set: {
        count: sql`case when ${isRunning} then ${attempts.count} + 1 else 1 end`,
        endsAt: sql`case when ${isRunning} then ${attempts.endsAt} else excluded.ends_at end`
      }
    })
    .returning();

  if (counted && counted.count > limit) {
    throw new RateLimitError(
      Math.ceil((counted.endsAt.getTime() - now()) / 1000)
    );
  }
}

export function countSignUp(
  context: ServerContext,
  address: string
): Promise<void> {
  return count(
    context,
    { subject: SIGN_UP, address: digestOf(address) },
    context.settings.signUpsPerAddress
  );
}

/**
 * Runs a check of a password or recovery code, which gives undefined for a wrong one. The guess is
 * counted first, so guesses sent together cannot pass the limit, and a right one is taken back.
 */
export async function limitGuesses<T>(
  context: ServerContext,
  guesser: { email: string; address: string; secret?: Secret },
  check: () => Promise<T | undefined>
): Promise<T | undefined> {
  const { db, settings } = context;
  const subject = subjectOf(guesser.email, guesser.secret ?? 'password');
  const address = digestOf(guesser.address);
  const own = { subject, address };
  const ofAddress = { subject: ANY, address };
  const ofAccount = { subject, address: ANY };

  // Narrowest first: one address that keeps on trying never locks the owner out elsewhere.
  await count(context, own, settings.failuresPerAccountAndAddress);
  await count(context, ofAddress, settings.failuresPerAddress);
  await count(context, ofAccount, settings.failuresPerAccount);

  const result = await check();

  if (result !== undefined) {
    await db.delete(attempts).where(isTally(own));

    for (const tally of [ofAddress, ofAccount]) {
      await db
        .update(attempts)
        .set({ count: sql`greatest(${attempts.count} - 1, 0)` })
        .where(isTally(tally));
    }
  }

  return result;
}

export async function forgetGuesses(db: Database, email: string) {
  const subjects = SECRETS.map(secret => subjectOf(email, secret));

  await db.delete(attempts).where(inArray(attempts.subject, subjects));
}
