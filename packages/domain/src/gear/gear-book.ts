import type { Entity } from '../schemas/kinds';
import { groupByKey } from '../group-by';
import { compareText } from '../sorted';
import type { GearUsage } from './gear-usage';
import { drawsOnLots, type LotDraws } from './lot-draws';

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

/**
 * A user's gear, indexed. Logs run oldest first. A record may name one that is
 * missing, since a child can sync before its parent.
 */
export interface GearBook extends LotDraws {
  firearms: ReadonlyMap<string, Firearm>;
  ammo: ReadonlyMap<string, Ammo>;
  purchases: ReadonlyMap<string, Purchase>;
  licences: ReadonlyMap<string, Licence>;
  purchasesByLicence: ReadonlyMap<string | undefined, Purchase[]>;
  purchasesByAmmo: ReadonlyMap<string, Purchase[]>;
  maintenanceByFirearm: ReadonlyMap<string, Maintenance[]>;
  sightsByFirearm: ReadonlyMap<string, Sight[]>;
  usage: GearUsage;
}

/** The id breaks ties, so every device has the same order. */
export function oldestFirst(
  a: Pick<Purchase, 'id' | 'date'>,
  b: Pick<Purchase, 'id' | 'date'>
): number {
  return compareText(a.date, b.date) || compareText(a.id, b.id);
}

function byId<T extends { id: string }>(records: readonly T[]): Map<string, T> {
  return new Map(records.map(record => [record.id, record]));
}

export function gearBookOf(records: GearRecords, usage: GearUsage): GearBook {
  const purchases = records.purchases.slice().sort(oldestFirst);
  const purchasesByAmmo = groupByKey(purchases, each => each.ammoProfileId);

  return {
    firearms: byId(records.firearms),
    ammo: byId(records.ammo),
    purchases: byId(purchases),
    licences: byId(records.licences),
    purchasesByLicence: groupByKey(purchases, each => each.licenceId),
    purchasesByAmmo,
    maintenanceByFirearm: groupByKey(
      records.maintenance.slice().sort(oldestFirst),
      entry => entry.firearmId
    ),
    sightsByFirearm: groupByKey(
      records.sights
        .slice()
        .sort(
          (a, b) =>
            (a.date === b.date ? (a.sequence ?? 0) - (b.sequence ?? 0) : 0) ||
            oldestFirst(a, b)
        ),
      entry => entry.firearmId
    ),
    ...drawsOnLots(purchasesByAmmo, usage),
    usage
  };
}

/** Gear that history names is archived, never deleted. */
export function isInUse(
  book: GearBook,
  kind: 'firearms' | 'ammo' | 'purchases' | 'licences',
  id: string
): boolean {
  const { usage } = book;

  switch (kind) {
    case 'firearms':
      return (
        usage.lines.has(id) ||
        book.maintenanceByFirearm.has(id) ||
        book.sightsByFirearm.has(id) ||
        [...book.purchases.values()].some(each => each.firearmId === id) ||
        [...book.licences.values()].some(({ extraLimits }) =>
          extraLimits?.some(limit => limit.firearmId === id)
        )
      );
    case 'ammo':
      return usage.lotlessProfiles.has(id) || book.purchasesByAmmo.has(id);
    case 'purchases':
      return (
        usage.firedByLot.has(id) ||
        [...book.drawsBySession.values()].some(draws =>
          draws.some(({ lot }) => lot.id === id)
        )
      );
    case 'licences':
      return (
        book.purchasesByLicence.has(id) ||
        [...book.firearms.values()].some(each => each.licenceId === id)
      );
  }
}
