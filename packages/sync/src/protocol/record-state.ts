import type { Kind } from '@shooting/domain/schemas/kinds';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { isCloudSession } from '@shooting/domain/sessions/cloud-session';
import { dequal } from 'dequal';
import type { RecordState } from './messages';

export function stateOf({ data, deletedAt }: RecordState): RecordState {
  return deletedAt ? { data, deletedAt } : { data };
}

/** Two deletions are the same whenever they were made. */
export function isSameState(a: RecordState, b: RecordState): boolean {
  return a.deletedAt || b.deletedAt
    ? Boolean(a.deletedAt && b.deletedAt)
    : dequal(a.data, b.data);
}

/** Only a scoreboard session outlives its deletion, so that the user can restore it. */
export function tombstoneOf(
  kind: Kind,
  data: RecordState['data'],
  deletedAt: string
): RecordState {
  return {
    data: kind === 'sessions' && data?.source === 'scoreboard' ? data : null,
    deletedAt
  };
}

/** The record as a session, when a scoreboard keeps its shots up to date. */
export function asCloudSession(
  kind: Kind,
  state: RecordState | undefined
): Session | undefined {
  const session =
    kind === 'sessions'
      ? (state?.data as Session | null | undefined)
      : undefined;

  return session && isCloudSession(session) ? session : undefined;
}
