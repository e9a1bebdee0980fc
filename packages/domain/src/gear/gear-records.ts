import type { Entity } from '../schemas/kinds';
import { compareText } from '../sorted';

export type Firearm = Entity<'firearms'>;
export type Ammo = Entity<'ammo'>;
export type Purchase = Entity<'purchases'>;
export type Maintenance = Entity<'maintenance'>;
export type Sight = Entity<'sights'>;
export type Licence = Entity<'licences'>;

export interface GearRecords {
  firearms: readonly Firearm[];
  ammo: readonly Ammo[];
  purchases: readonly Purchase[];
  maintenance: readonly Maintenance[];
  sights: readonly Sight[];
  licences: readonly Licence[];
}

/** The id breaks ties, so every device has the same order. */
export function oldestFirst(
  a: Pick<Purchase, 'id' | 'date'>,
  b: Pick<Purchase, 'id' | 'date'>
): number {
  return compareText(a.date, b.date) || compareText(a.id, b.id);
}
