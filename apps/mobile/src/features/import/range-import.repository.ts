import { createImportHistory } from '@shooting/domain/import/import-history';
import {
  findHolder,
  planImport,
  type ImportPlan
} from '@shooting/domain/import/plan-import';
import type { RangeCard } from '@shooting/domain/range-file/range-cards';
import {
  toCardAddress,
  toCards,
  type CardChoices
} from '@shooting/domain/range-file/to-cards';
import type {
  Session,
  SessionGear
} from '@shooting/domain/schemas/session.schema';
import type {
  RecordStore,
  RecordWrite
} from '@shooting/sync/store/record-store';

interface CardImport extends CardChoices {
  card: RangeCard;
  gear: SessionGear;
  isMatch: boolean;
  joinToId?: string;
}

function readImportHistory(store: RecordStore, userId: string) {
  return createImportHistory({
    userId,
    summaries: store.summaries.all(),
    deleted: store.restorableSessions().filter(({ removal }) => !removal),
    read(id) {
      const record = store.database.read({ kind: 'sessions', id });

      return (
        record && {
          id,
          session: (record.data ?? undefined) as Session | undefined,
          isDeleted: Boolean(record.deletedAt)
        }
      );
    }
  });
}

/** The session that already has some of the card, live or deleted. */
export function findCardHolder(
  store: RecordStore,
  userId: string,
  card: RangeCard
) {
  const history = readImportHistory(store, userId);
  const holders = card.parts.flatMap(
    part => findHolder(toCardAddress(part), history) ?? []
  );

  return holders.find(({ isDeleted }) => !isDeleted) ?? holders[0];
}

/** Restores a card that the user deleted, so ask before calling it for one. */
export async function importCard(
  store: RecordStore,
  userId: string,
  { card, gear, isMatch, joinToId, ...choices }: CardImport
): Promise<ImportPlan> {
  const plan = planImport(
    toCards(card, choices),
    readImportHistory(store, userId),
    { ...choices, joinToId }
  );
  const userFields = plan.outcome === 'added' && {
    ...gear,
    isMatch: isMatch || undefined
  };
  const writes = plan.writes.map(({ id, session }): RecordWrite => ({
    kind: 'sessions',
    id,
    data: { ...session, ...userFields }
  }));

  if (card.startNumber > 0) {
    writes.push({
      kind: 'settings',
      id: 'startNumber',
      data: { value: card.startNumber }
    });
  }

  if (writes.length > 0) {
    await store.saveMany(writes);
  }

  return plan;
}
