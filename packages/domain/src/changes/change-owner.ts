import { importedSessionId } from '../schemas/derived-ids';
import {
  createDismissal,
  getDismissalId,
  type Dismissal
} from '../schemas/dismissal.schema';
import type { Session } from '../schemas/session.schema';
import { getFirstCard } from '../sessions/session-source';
import type { Fields } from './field-tree';
import { replaceIds } from './record-ids';

interface OwnedRecord {
  kind: string;
  id: string;
  data: Fields | null;
}

/** An imported session's id comes from its owner's, so another account holds it under a new one. */
export function listNewIds(
  records: readonly OwnedRecord[],
  userId: string
): Map<string, string> {
  const newIds = new Map<string, string>();

  for (const { kind, id, data } of records) {
    const card = kind === 'sessions' && data && getFirstCard(data as Session);

    if (card) {
      newIds.set(id, importedSessionId(userId, card.source, card.id));
    }
  }

  return newIds;
}

/** One account's records as another must hold them, with every mention of those ids changed. */
export function changeOwner<T extends OwnedRecord>(
  records: readonly T[],
  newIds: ReadonlyMap<string, string>
): T[] {
  return records.map(record => {
    const renamed = replaceIds(record, newIds);

    if (renamed.kind !== 'dismissals' || !renamed.data) {
      return renamed;
    }

    const { offer, sessionIds } = renamed.data as Dismissal;
    const data = { ...renamed.data, ...createDismissal(offer, ...sessionIds) };

    return { ...renamed, id: getDismissalId(data), data };
  });
}
