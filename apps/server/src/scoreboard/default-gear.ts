import {
  lastUsedGear,
  type GearUse
} from '@shooting/domain/gear/last-used-gear';
import { currentGear } from '@shooting/domain/gear/lots';
import type { Entity, Kind } from '@shooting/domain/schemas/kinds';
import type {
  Session,
  SessionGear
} from '@shooting/domain/schemas/session.schema';
import { getFirstCard } from '@shooting/domain/sessions/session-source';
import type { RecordReader } from '@shooting/sync/service/record-table';

async function readLiveRecord<K extends Kind>(
  reader: RecordReader,
  kind: K,
  id: string | undefined
): Promise<Map<string, Entity<K>>> {
  const rows = id ? await reader.rows([{ kind, id }]) : [];

  return new Map(
    rows
      .filter(row => row.data)
      .map(row => [row.id, { ...row.data, id: row.id } as Entity<K>])
  );
}

/** History keeps the gear and price of its time. A new session gets today's price and nothing archived. */
export async function findDefaultGear(
  reader: RecordReader,
  gearUses: readonly GearUse[],
  session: Session
): Promise<SessionGear> {
  const gear = lastUsedGear(gearUses, session);

  if (getFirstCard(session)?.isBackfill) {
    return gear;
  }

  const firearms = await readLiveRecord(reader, 'firearms', gear.firearmId);
  const purchases = await readLiveRecord(reader, 'purchases', gear.ammoLotId);
  const lot = purchases.get(gear.ammoLotId ?? '');
  const ammo = await readLiveRecord(
    reader,
    'ammo',
    lot?.ammoProfileId ?? gear.ammoProfileId
  );

  // A session can reach the server before the gear that it names.
  const isAwaited =
    (gear.firearmId && firearms.size === 0) ||
    ((gear.ammoLotId ?? gear.ammoProfileId) && ammo.size === 0);

  return isAwaited ? gear : currentGear({ firearms, purchases, ammo }, gear);
}
