import type { Session } from '../schemas/session.schema';
import {
  summariseSession,
  type SessionSummary
} from '../sessions/session-summary';

export interface SummarySource {
  /** The summary that a device keeps. Working one out costs more than writing the session. */
  findSummary?(id: string): SessionSummary | undefined;
}

export function getSummary(
  source: SummarySource,
  id: string,
  session: Session
): SessionSummary {
  return source.findSummary?.(id) ?? summariseSession(id, session);
}
