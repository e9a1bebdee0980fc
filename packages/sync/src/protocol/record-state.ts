import { isSameJson } from '@shooting/domain/json';
import type { Kind } from '@shooting/domain/schemas/kinds';
import { SOURCE_RULES } from '@shooting/domain/source-rules';
import type { RecordState } from './messages';

export function stateOf({ data, deletedAt }: RecordState): RecordState {
  return deletedAt ? { data, deletedAt } : { data };
}

/** Two deletions are the same whenever they were made. */
export function isSameState(a: RecordState, b: RecordState): boolean {
  return a.deletedAt || b.deletedAt
    ? Boolean(a.deletedAt && b.deletedAt)
    : isSameJson(a.data, b.data);
}

/** Only an imported record outlives its deletion, so that the user can restore it. */
export function tombstoneOf(
  kind: Kind,
  data: RecordState['data'],
  deletedAt: string
): RecordState {
  return {
    data: data && SOURCE_RULES[kind]?.isAlwaysRestorable(data) ? data : null,
    deletedAt
  };
}

/** True when a source on the server keeps part of the record up to date. */
export function isSourceHeld(
  kind: Kind,
  state: RecordState | undefined
): boolean {
  return Boolean(state?.data && SOURCE_RULES[kind]?.isSourceHeld(state.data));
}

/** The user's copy, with the source's part as the server has it. */
export function withSourcePart(
  kind: Kind,
  mine: RecordState['data'],
  server: RecordState | undefined
): RecordState['data'] {
  return mine && server?.data && isSourceHeld(kind, server)
    ? (SOURCE_RULES[kind]?.withSourcePart(mine, server.data) ?? mine)
    : mine;
}
