import { SUMMARY_RULES } from '@shooting/domain/kind-rules';
import type {
  RecordAddress,
  RecordState,
  Revision
} from '../protocol/messages';

export const STORE_FORMAT = 2;

const PAGES = `s/${SUMMARY_RULES.version}-pages/`;

export const KEY = {
  format: 'format',
  position: 'position',
  /** What the whole account's upgrade will write. It is worked out once, before anything changes. */
  upgradePlan: 'upgrade',
  pageCount: `${PAGES}length`
} as const;

export const PREFIX = {
  record: 'r/',
  summarised: `r/${SUMMARY_RULES.kind}/`,
  /** Written before a record turns dirty and removed after, so start-up need not read every record. */
  queued: 'q/',
  conflict: 'c/',
  local: 'l/',
  anySummary: 's/',
  /** One record's summary, which outranks the pages. */
  summary: `s/${SUMMARY_RULES.version}/`,
  summaryPage: PAGES,
  pageColumns: `${PAGES}columns/`,
  pageDetails: `${PAGES}details/`
} as const;

/**
 * What Home can show without: the summarised records, and the details of all but the newest page.
 * A browser files each key by this, so one that it held for must not leave it.
 */
export function isBulkKey(key: string): boolean {
  return (
    key.startsWith(PREFIX.summarised) ||
    (key.startsWith(PREFIX.pageDetails) && key !== `${PREFIX.pageDetails}0`)
  );
}

/** Takes a summary's place before its record changes. */
export const STALE_SUMMARY = 'false';

/** An operation that may have reached the server. It is sent again, unchanged, until answered. */
interface Sent {
  opId: string;
  isRecovery?: boolean;
  /** What it carried, kept once the record has changed again. */
  state?: RecordState;
}

/** One key holds all of a record's state, because the device's store has no transactions. */
export interface LocalRecord extends RecordState, Revision {
  editIds?: string[];
  dirty?: boolean;
  /** While dirty: the server's version that the edits began from, where that is known. */
  base?: RecordState;
  /** Dirty only because the server lost this version. */
  needsRecovery?: boolean;
  sent?: Sent;
  /** The code with which the server refused it. It waits for the user. */
  problem?: string;
}

/** A version of the user's that lost to the server's. */
export interface Conflict extends RecordAddress {
  conflictId: string;
  mine: RecordState;
  /** Without it, the user's changes cannot be told from the other device's. */
  base?: RecordState;
}

export interface SyncPosition {
  /** The record format of the server's last answer. */
  format?: number;
  epoch: number | null;
  cursor: number;
  /** This device has had all of the account's history once. */
  isRestored: boolean;
}

/** The store was written by a later release, so this one must not touch it. */
export class NewerStoreError extends Error {
  override name = 'NewerStoreError';
}
