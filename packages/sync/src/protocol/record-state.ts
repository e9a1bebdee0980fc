import { isSameJson } from '@shooting/domain/json';
import { KIND_RULES } from '@shooting/domain/kind-rules';
import type { Kind } from '@shooting/domain/schemas/kinds';
import type { RecordState } from './messages';

export function pickState({ data, deletedAt }: RecordState): RecordState {
  return deletedAt ? { data, deletedAt } : { data };
}

export function isLive({ data, deletedAt }: RecordState): boolean {
  return data !== null && !deletedAt;
}

/** The time of a deletion does not matter. */
export function isSameState(a: RecordState, b: RecordState): boolean {
  return !a.deletedAt === !b.deletedAt && isSameJson(a.data, b.data);
}

/** It keeps the content only for a kind that can be restored. */
export function toTombstone(
  kind: Kind,
  data: RecordState['data'],
  deletedAt: string
): RecordState {
  return { data: KIND_RULES[kind]?.deletion ? data : null, deletedAt };
}

/** When a tombstone's content goes, in milliseconds since 1970; otherwise Infinity. */
export function findExpiry(
  kind: Kind,
  { data, deletedAt }: RecordState
): number {
  const rules = KIND_RULES[kind]?.deletion;

  return rules && data && deletedAt
    ? rules.findExpiry(data, deletedAt)
    : Infinity;
}

/** True when a source on the server keeps part of the record up to date. */
export function isSourceHeld(
  kind: Kind,
  state: RecordState | undefined
): boolean {
  return Boolean(
    state?.data && KIND_RULES[kind]?.source?.isSourceHeld(state.data)
  );
}

/** The user's copy, with the source's part as the server has it. */
export function withSourcePart(
  kind: Kind,
  mine: RecordState['data'],
  server: RecordState | undefined
): RecordState['data'] {
  return mine && server?.data && isSourceHeld(kind, server)
    ? (KIND_RULES[kind]?.source?.withSourcePart(mine, server.data) ?? mine)
    : mine;
}
