import { groupByKey } from '../group-by';
import { importedSessionId } from '../schemas/derived-ids';
import type { Session } from '../schemas/session.schema';
import type { SessionSummary } from '../sessions/session-summary';
import { toCardKey, type CardAddress } from './card';

export interface StoredSession {
  id: string;
  /** Missing once it is deleted for good. */
  session: Session | undefined;
  isDeleted: boolean;
}

/** The user's sessions, as far as an import needs them. */
export interface ImportHistory {
  /** The id of a session made from the card, which is the same on every device. */
  getSessionId: (card: CardAddress) => string;
  /** The session that lists the card, where that is known without its id. */
  findHolderId: (card: CardAddress) => string | undefined;
  read: (id: string) => StoredSession | undefined;
  listDay: (day: string) => readonly SessionSummary[];
}

interface Owner {
  userId: string;
  formerUserIds?: readonly string[];
}

interface Sessions extends Owner {
  summaries: readonly SessionSummary[];
  /** Those that can be restored. */
  deleted: readonly (Pick<Session, 'cards'> & { id: string })[];
  read: ImportHistory['read'];
}

/** Every id that a session made from the card may have, today's first. */
export function listSessionIds(
  { userId, formerUserIds = [] }: Owner,
  { source, id }: CardAddress
): string[] {
  return [userId, ...formerUserIds].map(each =>
    importedSessionId(each, source, id)
  );
}

export function createImportHistory({
  userId,
  formerUserIds = [],
  summaries,
  deleted,
  read
}: Sessions): ImportHistory {
  const holders = new Map<string, string>();
  const byDay = groupByKey(summaries, ({ day }) => day);

  for (const { id, cards } of [...deleted, ...summaries]) {
    cards?.forEach(card => holders.set(toCardKey(card), id));
  }

  return {
    getSessionId: ({ source, id }) => importedSessionId(userId, source, id),
    findHolderId: card =>
      holders.get(toCardKey(card)) ??
      (formerUserIds.length > 0
        ? listSessionIds({ userId, formerUserIds }, card).find(id => read(id))
        : undefined),
    read,
    listDay: day => byDay.get(day) ?? []
  };
}
