import { importedSessionId } from '../schemas/derived-ids';
import {
  createDismissal,
  getDismissalId,
  type Dismissal
} from '../schemas/dismissal.schema';
import type { Session } from '../schemas/session.schema';
import { getFirstCard } from '../sessions/session-source';
import type { Fields } from './field-tree';

interface OwnedRecord {
  kind: string;
  id: string;
  data: Fields | null;
}

/**
 * One account's records as another account must hold them. An imported session's id comes from its
 * owner's, so it changes, and so does every mention of it in any field of any kind.
 */
export function changeOwner<T extends OwnedRecord>(
  records: readonly T[],
  userId: string
): T[] {
  const newIds = new Map<unknown, string>();

  for (const { kind, id, data } of records) {
    const card = kind === 'sessions' && data && getFirstCard(data as Session);

    if (card) {
      newIds.set(id, importedSessionId(userId, card.source, card.id));
    }
  }

  return records.map(record => {
    const renamed = JSON.parse(
      JSON.stringify(record, (_, value: unknown) => newIds.get(value) ?? value)
    ) as T;

    if (renamed.kind !== 'dismissals' || !renamed.data) {
      return renamed;
    }

    const { offer, sessionIds } = renamed.data as Dismissal;
    const data = { ...renamed.data, ...createDismissal(offer, ...sessionIds) };

    return { ...renamed, id: getDismissalId(data), data };
  });
}
