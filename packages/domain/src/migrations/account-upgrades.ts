import type { Data, Entity, Kind } from '../schemas/kinds';
import type { SessionSummary } from '../sessions/session-summary';

/** An account's live records in format 1, but for the sessions, which are upgraded already. */
export interface OldAccount {
  /** Newest first. */
  summaries: readonly SessionSummary[];
  list: <Old extends object = Entity<Kind>>(
    kind: Exclude<Kind, 'sessions'>
  ) => (Old & { id: string })[];
}

export type UpgradedRecord = {
  [K in Kind]: { kind: K; id: string; data: Data<K> };
}[Kind];

/**
 * Gives the records to rewrite or add, from the whole account. The server and each device run it
 * apart, so it reads no clock and derives its ids.
 */
export type AccountUpgrade = (account: OldAccount) => UpgradedRecord[];
