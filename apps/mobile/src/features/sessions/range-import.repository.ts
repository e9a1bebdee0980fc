import type { CardChoices } from '@shooting/domain/range-file/card-session';
import {
  planImport,
  type ImportPlan
} from '@shooting/domain/range-file/plan-import';
import type { RangeCard } from '@shooting/domain/range-file/range-cards';
import type { SessionGear } from '@shooting/domain/schemas/session.schema';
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

/** Restores a card that the user deleted, so ask before calling it for one. */
export async function importCard(
  store: RecordStore,
  userId: string,
  { card, gear, isMatch, joinToId, ...choices }: CardImport
): Promise<ImportPlan> {
  const plan = planImport(
    card,
    choices,
    {
      userId,
      summaries: store.summaries.all(),
      deleted: store.restorableSessions(),
      read: id => store.get('sessions', id)
    },
    joinToId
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
