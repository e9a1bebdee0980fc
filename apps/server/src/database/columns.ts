import { bigint, timestamp } from 'drizzle-orm/pg-core';

/** Revs stay below 2^53, so they are read as numbers. */
export const revColumn = (name: string) =>
  bigint(name, { mode: 'number' }).notNull();

export const instantColumn = (name: string) =>
  timestamp(name, { withTimezone: true }).notNull();
