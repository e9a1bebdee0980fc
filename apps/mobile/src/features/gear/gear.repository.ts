import {
  gearBookOf,
  type GearBook,
  type GearRecords
} from '@shooting/domain/gear/gear-book';
import { gearUsageOf } from '@shooting/domain/gear/gear-usage';
import type { Data } from '@shooting/domain/schemas/kinds';
import type { SessionGear } from '@shooting/domain/schemas/session.schema';
import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import type {
  RecordStore,
  RecordWrite,
  Undo
} from '@shooting/sync/store/record-store';
import type { GearKind } from '@/features/gear/gear.constants';

interface KeptBook {
  records: GearRecords;
  sessions: readonly SessionSummary[];
  book: GearBook;
}

const keptBooks = new WeakMap<RecordStore, KeptBook>();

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

/** One book for every screen. The sessions are gone through again only after one of them changes. */
export function readGearBook(store: RecordStore): GearBook {
  const kept = keptBooks.get(store);
  const records = readGearRecords(store);
  const sessions = store.summaries.all();
  const usage = kept?.sessions === sessions ? kept.book.usage : undefined;
  const kinds = Object.keys(records) as GearKind[];

  if (
    kept &&
    usage &&
    kinds.every(kind => kept.records[kind] === records[kind])
  ) {
    return kept.book;
  }

  const book = gearBookOf(records, usage ?? gearUsageOf(sessions));

  keptBooks.set(store, { records, sessions, book });

  return book;
}

/** Lays fields over the latest copy, so that those a form does not show are kept. */
export function saveFields<K extends GearKind>(
  store: RecordStore,
  kind: K,
  id: string,
  fields: Partial<Data<K>>
): Promise<Undo> {
  const data: object = { ...store.get(kind, id), ...fields };

  return store.saveMany([{ kind, id, data } as RecordWrite]);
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
      pricePerRound
    })
  };

  return store.saveMany(
    sessionIds.flatMap(id => {
      const session = store.peek('sessions', id);

      return session
        ? { kind: 'sessions', id, data: { ...session, ...changes } }
        : [];
    })
  );
}
