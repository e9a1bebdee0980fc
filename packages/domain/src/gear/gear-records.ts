import type { Entity } from '../schemas/kinds';
import { compareText } from '../sorted';

export type Firearm = Entity<'firearms'>;
export type Ammo = Entity<'ammo'>;
export type Purchase = Entity<'purchases'>;
export type Maintenance = Entity<'maintenance'>;
export type Sight = Entity<'sights'>;
export type Licence = Entity<'licences'>;
export type Paper = Entity<'documents'>;
export type StockCorrection = NonNullable<Purchase['corrections']>[number];

export interface GearRecords {
  firearms: readonly Firearm[];
  ammo: readonly Ammo[];
  purchases: readonly Purchase[];
  maintenance: readonly Maintenance[];
  sights: readonly Sight[];
  licences: readonly Licence[];
}

type LogEntry = Pick<Sight, 'id' | 'date' | 'enteredAt' | 'sequence'>;

/** An entry with no time comes first. */
export function compareEntryTimes(a: LogEntry, b: LogEntry): number {
  return (
    (Date.parse(a.enteredAt ?? '') || 0) - (Date.parse(b.enteredAt ?? '') || 0)
  );
}

/** A day's entries run in the order of entry. The id breaks ties, so every device has the same order. */
export function oldestFirst(a: LogEntry, b: LogEntry): number {
  return (
    compareText(a.date, b.date) ||
    compareEntryTimes(a, b) ||
    (a.sequence ?? 0) - (b.sequence ?? 0) ||
    compareText(a.id, b.id)
  );
}

/** The `enteredAt` that puts a new entry after all others, even on a device whose clock is behind. */
export function getNextEntryTime(
  log: readonly Pick<LogEntry, 'enteredAt'>[],
  now: number
): string {
  return new Date(
    log.reduce(
      (last, { enteredAt }) =>
        enteredAt ? Math.max(last, Date.parse(enteredAt) + 1) : last,
      now
    )
  ).toISOString();
}
