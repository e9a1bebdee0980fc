import { ApiError, refusal } from '@shooting/sync/service/api-error';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { pauseIfBusy } from '../pause';
import { createKeyedQueue } from '../queues';
import { attempts } from './auth.table';
import { digest } from './secrets';

const ANY = '*';
const SIGN_UP = 'sign-up';

/** Each has its own tally, so that forgetting the password does not block the way back in. */
const SECRETS = ['password', 'recovery-code', 'scoreboard'] as const;

type Secret = (typeof SECRETS)[number];

interface Guess {
  /** The e-mail, or the user's id. */
  account: string;
  secret: Secret;
  address: string;
}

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

function hashSubject(account: string, secret: Secret): string {
  return digest(`${secret} ${account}`);
}

function isTally({ subject, address }: Tally) {
  return and(eq(attempts.subject, subject), eq(attempts.address, address));
}

async function count(
  { db, now, settings }: ServerContext,
  tally: Tally,
  limit: number
): Promise<void> {
  // The embedded engine answers on this thread, so a run of queries would hold everyone else up.
  await pauseIfBusy();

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
    { subject: SIGN_UP, address: digest(address) },
    context.settings.signUpsPerAddress
  );
}

async function takeBack(db: Database, tally: Tally): Promise<void> {
  await pauseIfBusy();
  await db
    .update(attempts)
    .set({ count: sql`greatest(${attempts.count} - 1, 0)` })
    .where(isTally(tally));
}

async function runLimitedCheck<T>(
  context: ServerContext,
  own: Tally,
  secret: Secret,
  check: () => Promise<T | undefined>
): Promise<T | undefined> {
  const { db, settings } = context;
  const ofAddress = { ...own, subject: ANY };
  const ofAccount = { ...own, address: ANY };

  // Narrowest first: one address that keeps on trying never locks the owner out elsewhere.
  await count(context, own, settings.failuresPerAccountAndAddress);
  await count(context, ofAddress, settings.failuresPerAddress);
  await count(context, ofAccount, settings.failuresPerAccount);

  const result = await check();

  if (result !== undefined) {
    await takeBack(db, ofAccount);
    await takeBack(db, ofAddress);
    // An outage at a scoreboard, or a sign-in to another account there, excuses no earlier guess.
    await (secret === 'scoreboard'
      ? takeBack(db, own)
      : db.delete(attempts).where(isTally(own)));
    await pauseIfBusy();
  }

  return result;
}

/** Guesses at one secret wait their turn, so many right ones sent together never look like too many. */
const enqueueGuess = createKeyedQueue();

/**
 * Runs a check of a secret, which gives undefined for a wrong one. The guess is counted first, so
 * that guesses sent to several processes cannot pass the limit, and a right one is taken back.
 */
export function limitGuesses<T>(
  context: ServerContext,
  { account, secret, address }: Guess,
  check: () => Promise<T | undefined>
): Promise<T | undefined> {
  const subject = hashSubject(account, secret);

  return enqueueGuess(subject, () =>
    runLimitedCheck(
      context,
      { subject, address: digest(address) },
      secret,
      check
    )
  );
}

export async function forgetGuesses(
  db: Database,
  { id, email }: { id: string; email: string }
): Promise<void> {
  const subjects = SECRETS.flatMap(secret => [
    hashSubject(id, secret),
    hashSubject(email, secret)
  ]);

  await db.delete(attempts).where(inArray(attempts.subject, subjects));
}
