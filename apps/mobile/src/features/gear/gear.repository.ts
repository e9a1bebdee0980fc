import {
  buildGearIndex,
  type GearIndex
} from '@shooting/domain/gear/gear-index';
import {
  getNextEntryTime,
  type GearRecords
} from '@shooting/domain/gear/gear-records';
import { buildGearUsage } from '@shooting/domain/gear/gear-usage';
import type {
  Session,
  SessionGear
} from '@shooting/domain/schemas/session.schema';
import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import type { RecordStore, Undo } from '@shooting/sync/store/record-store';

interface KeptIndex {
  records: GearRecords;
  sessions: readonly SessionSummary[];
  index: GearIndex;
}

const keptIndexes = new WeakMap<RecordStore, KeptIndex>();

export function readGearRecords(store: RecordStore): GearRecords {
  return {
    firearms: store.list('firearms'),
    ammo: store.list('ammo'),
    purchases: store.list('purchases'),
    maintenance: store.list('maintenance'),
    sights: store.list('sights'),
    licences: store.list('licences')
  };
}

/** One index for every screen. The sessions are gone through again only after one of them changes. */
export function readGearIndex(store: RecordStore): GearIndex {
  const kept = keptIndexes.get(store);
  const records = readGearRecords(store);
  const sessions = store.summaries.all();
  const usage = kept?.sessions === sessions ? kept.index.usage : undefined;
  const kinds = Object.keys(records) as (keyof GearRecords)[];

  if (
    kept &&
    usage &&
    kinds.every(kind => kept.records[kind] === records[kind])
  ) {
    return kept.index;
  }

  const index = buildGearIndex(records, usage ?? buildGearUsage(sessions));

  keptIndexes.set(store, { records, sessions, index });

  return index;
}

/** Changes the firearm, the ammunition or both; a part that is not given stays as it is. */
export function assignGear(
  store: RecordStore,
  sessionIds: readonly string[],
  { firearmId, ammoLotId, ammoProfileId, pricePerRound }: SessionGear
): Promise<Undo> {
  const changes = {
    ...(firearmId && { firearmId }),
    ...((ammoLotId ?? ammoProfileId) && {
      ammoLotId,
      ammoProfileId,
      pricePerRound,
      otherLots: undefined
    })
  };

  return changeSessions(store, sessionIds, session => ({
    ...session,
    ...changes
  }));
}

export function changeSessions(
  store: RecordStore,
  ids: readonly string[],
  change: (session: Session) => Session
): Promise<Undo> {
  return store.saveMany(
    ids.flatMap(id => {
      const session = store.peek('sessions', id);

      return session ? { kind: 'sessions', id, data: change(session) } : [];
    })
  );
}

/** The `enteredAt` of an entry that joins a log now. */
export function stampEntry(
  log: readonly { enteredAt?: string }[] = []
): string {
  return getNextEntryTime(log, Date.now());
}
