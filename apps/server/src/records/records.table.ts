import type { Kind } from '@shooting/domain/schemas/kinds';
import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../account/users.table';
import { instantColumn, revColumn } from '../database/columns';

export const records = pgTable(
  'records',
  {
    userId: ownerColumn(),
    kind: text('kind').$type<Kind>().notNull(),
    id: text('id').notNull(),
    rev: revColumn('rev'),
    editRev: revColumn('edit_rev'),
    forkRev: revColumn('fork_rev'),
    /** JSON as text, because jsonb refuses NUL and lone surrogates. */
    data: text('data'),
    deletedAt: text('deleted_at'),
    editIds: text('edit_ids'),
    firstReceipt: text('first_receipt'),
    expiresAt: bigint('expires_at', { mode: 'number' })
  },
  table => [
    primaryKey({ columns: [table.userId, table.id, table.kind] }),
    // Every rev is above 0. The condition keeps lookups by id off this index, which the planner
    // prefers for a user whom its statistics have not seen, and then reads whole for each id.
    index('records_by_rev')
      .on(table.userId, table.rev)
      .where(sql`${table.rev} > 0`),
    // Lists the other kinds without passing over the sessions, and costs those nothing to write.
    index('records_by_kind')
      .on(table.userId, table.kind, table.rev)
      .where(sql`${table.kind} <> 'sessions'`),
    index('records_by_expiry')
      .on(table.expiresAt)
      .where(sql`${table.expiresAt} is not null`)
  ]
);

/** The outcome of each operation after a record's first, so that one sent again is not applied again. */
export const receipts = pgTable(
  'receipts',
  {
    userId: ownerColumn(),
    /** As a JSON string, for the same reason as a record's data. */
    opId: text('op_id').notNull(),
    rev: revColumn('rev'),
    editRev: revColumn('edit_rev'),
    createdAt: instantColumn('created_at')
  },
  table => [primaryKey({ columns: [table.userId, table.opId] })]
);
