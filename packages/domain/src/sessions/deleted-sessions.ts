import { DAY_MS } from '../dates/plain-date';
import type { Session } from '../schemas/session.schema';
import { getSource } from './session-source';

export const RESTORE_DAYS = 30;

export interface DeletionRules<T> {
  /** When its content goes, in milliseconds since 1970. Infinity leaves that to the user. */
  findExpiry(record: T, deletedAt: string): number;
  /** False where the deletion was a step of something else, which rewrote the record. */
  isPlainDeletion(record: T): boolean;
}

export const SESSION_DELETION_RULES: DeletionRules<Session> = {
  findExpiry: (session, deletedAt) =>
    getSource(session) === 'scoreboard' || session.cards || session.removal
      ? Infinity
      : Date.parse(deletedAt) + RESTORE_DAYS * DAY_MS,

  isPlainDeletion: ({ removal }) => !removal
};

/** What the user can restore, the latest deletion first. An import's days left are infinite. */
export function listRecentlyDeleted<T extends Session & { deletedAt: string }>(
  deleted: readonly T[],
  nowMs: number
): { session: T; daysLeft: number }[] {
  const { findExpiry, isPlainDeletion } = SESSION_DELETION_RULES;

  return deleted
    .filter(isPlainDeletion)
    .sort(
      (a, b) =>
        Date.parse(b.deletedAt) - Date.parse(a.deletedAt) ||
        Date.parse(b.date) - Date.parse(a.date)
    )
    .map(session => {
      const from = Math.max(nowMs, Date.parse(session.deletedAt));
      const leftMs = findExpiry(session, session.deletedAt) - from;

      return { session, daysLeft: Math.ceil(leftMs / DAY_MS) };
    })
    .filter(({ daysLeft }) => daysLeft > 0);
}
