import { once } from 'es-toolkit/function';
import { groupByKey } from '../group-by';
import {
  oldestFirst,
  type Ammo,
  type Firearm,
  type GearRecords,
  type Licence,
  type Maintenance,
  type Purchase,
  type Sight
} from './gear-records';
import {
  getFiringHistory,
  needsGear,
  NO_FIREARM,
  type GearUsage
} from './gear-usage';
import { drawOnLots, type LotDraws } from './lot-draws';

/**
 * A user's gear, indexed. Logs run oldest first. A record may name one that is
 * missing, since a child can sync before its parent.
 */
export interface GearIndex extends LotDraws {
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

function byId<T extends { id: string }>(records: readonly T[]): Map<string, T> {
  return new Map(records.map(record => [record.id, record]));
}

export function buildGearIndex(
  records: GearRecords,
  usage: GearUsage
): GearIndex {
  const purchases = records.purchases.slice().sort(oldestFirst);
  const purchasesByAmmo = groupByKey(purchases, each => each.ammoProfileId);
  // A pass over every session, which Home needs only for a holding cap.
  const draw = once(() => drawOnLots(purchasesByAmmo, usage.sessions));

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
      records.sights.slice().sort(oldestFirst),
      entry => entry.firearmId
    ),
    get ledgers() {
      return draw().ledgers;
    },
    get drawsBySession() {
      return draw().drawsBySession;
    },
    usage
  };
}

/** Someone who logs no ammunition, or no gear at all, is not asked for it. */
export function countSessionsToAssign(index: GearIndex): number {
  if (index.ammo.size > 0) {
    return index.usage.sessionsNeedingGear;
  }

  return index.firearms.size > 0
    ? getFiringHistory(index.usage, NO_FIREARM).sessions.filter(needsGear)
        .length
    : 0;
}

/** Gear that history names is archived, never deleted. */
export function isInUse(
  index: GearIndex,
  kind: 'firearms' | 'ammo' | 'purchases' | 'licences',
  id: string
): boolean {
  const { usage } = index;
  const isNamed = (field: 'ammoLotId' | 'ammoProfileId') =>
    usage.sessions.some(
      session =>
        session[field] === id ||
        session.lotShares?.some(share => share[field] === id)
    );

  switch (kind) {
    case 'firearms':
      return (
        usage.histories.has(id) ||
        index.maintenanceByFirearm.has(id) ||
        index.sightsByFirearm.has(id) ||
        [...index.purchases.values()].some(each => each.firearmId === id) ||
        [...index.licences.values()].some(({ extraLimits }) =>
          extraLimits?.some(limit => limit.firearmId === id)
        )
      );
    case 'ammo':
      return index.purchasesByAmmo.has(id) || isNamed('ammoProfileId');
    case 'purchases':
      return (
        isNamed('ammoLotId') ||
        [...index.drawsBySession.values()].some(draws =>
          draws.some(({ lot }) => lot?.id === id)
        )
      );
    case 'licences':
      return (
        index.purchasesByLicence.has(id) ||
        [...index.firearms.values()].some(each => each.licenceId === id)
      );
  }
}
