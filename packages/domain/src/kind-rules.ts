import type { Fields } from './changes/field-tree';
import type { Kind } from './schemas/kinds';
import {
  SESSION_DELETION_RULES,
  type DeletionRules
} from './sessions/deleted-sessions';
import {
  newestFirst,
  summariseSession,
  SUMMARY_VERSION,
  type SessionSummary
} from './sessions/session-summary';
import { SESSION_SOURCE_RULES, type SourceRules } from './sessions/source-part';
import {
  fromSummaryColumns,
  toSummaryColumns
} from './sessions/summary-columns';

/** What a kind tells the sync about itself. Most kinds need none of it. */
interface KindRules {
  /** A source writes part of each record, beside the user. */
  source?: SourceRules<Fields>;
  /** A deleted record keeps its content, so that it can be restored. */
  deletion?: DeletionRules<Fields>;
  /** A conflict is merged with no notice, and the later upload wins each clash. */
  mergesUnasked?: boolean;
}

export const KIND_RULES: Partial<Record<Kind, KindRules>> = {
  sessions: { source: SESSION_SOURCE_RULES, deletion: SESSION_DELETION_RULES },
  settings: { mergesUnasked: true },
  imports: { mergesUnasked: true }
};

export type Summary = SessionSummary;

/** The kind whose records are too large to read at start, so that a device keeps a summary of each. */
export const SUMMARY_RULES = {
  kind: 'sessions',
  version: SUMMARY_VERSION,
  summarise: summariseSession,
  compare: newestFirst,
  toColumns: toSummaryColumns,
  fromColumns: fromSummaryColumns,
  /** The large fields, which are read from the device when first used. A spread of a summary leaves them out. */
  details: ['series', 'faces', 'rhythm', 'cards'] satisfies (keyof Summary)[]
} as const;
