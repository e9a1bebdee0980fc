import { lte, sql } from 'drizzle-orm';
import { attempts, grants } from './auth/auth.table';
import { getGrantCutoff } from './auth/grants';
import type { ServerContext } from './context';
import { receipts, records } from './records/records.table';
import { pruneCards } from './scoreboard/ranges/cards.repository';

export const PRUNE_EVERY_MS = 3_600_000;

/** A write that changes nothing leaves a receipt too, and no limit on records bounds those. */
export const MAX_RECEIPTS = 200_000;

/** A receipt lasts as long as a device can stay away and still be signed in. */
export async function pruneExpired(context: ServerContext): Promise<void> {
  const { db, now } = context;
  const oldest = getGrantCutoff(context);

  // Each device drops its own copy by the same rule, so the rev stays.
  await db
    .update(records)
    .set({ data: null, expiresAt: null })
    .where(lte(records.expiresAt, now()));
  await pruneCards(db, now());
  await db.delete(attempts).where(lte(attempts.endsAt, new Date(now())));
  await db.delete(grants).where(lte(grants.issuedAt, oldest));
  await db.delete(receipts).where(lte(receipts.createdAt, oldest));
  await db.execute(sql`
    delete from ${receipts} where ctid = any(array(
      select surplus.ctid
      from (select user_id from ${receipts} group by user_id having count(*) > ${MAX_RECEIPTS}) owners,
        lateral (select ctid from ${receipts} where user_id = owners.user_id
          order by created_at desc offset ${MAX_RECEIPTS}) surplus))`);
}
