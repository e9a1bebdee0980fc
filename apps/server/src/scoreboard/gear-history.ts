import type { GearUse } from '@shooting/domain/gear/last-used-gear';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { records } from '../records/records.table';

/** The user's live sessions that name any gear. */
export async function selectGearUses(
  db: Database,
  userId: string
): Promise<GearUse[]> {
  const rows = await db
    .select({ data: sql<string>`${records.data}` })
    .from(records)
    .where(
      and(
        eq(records.userId, userId),
        eq(records.kind, 'sessions'),
        isNull(records.deletedAt),
        sql`${records.data} ~ '"(firearm|ammoLot|ammoProfile)Id"'`
      )
    );

  return rows.map(({ data }) => {
    const session = JSON.parse(data) as Session;

    return {
      ...session,
      shotAt: Date.parse(session.date)
    };
  });
}
