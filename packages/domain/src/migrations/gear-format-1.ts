import {
  oldestFirst,
  type Firearm,
  type Licence,
  type Maintenance,
  type Purchase
} from '../gear/gear-records';
import { buildGearUsage, getFiringHistory } from '../gear/gear-usage';
import { pinService } from '../gear/round-count';
import { listExtraLimits, listPermits } from '../licences/limits';
import type { AccountUpgrade } from './account-upgrades';
import { upgradeStockCounts } from './stock-format-1';

/** Gives each service the moment at which its round count placed it. */
const upgradeServices: AccountUpgrade = ({ summaries, list }) => {
  const usage = buildGearUsage(summaries);
  const firearms = new Map(
    list<Firearm>('firearms').map(each => [each.id, each])
  );

  return list<Maintenance>('maintenance')
    .filter(({ time }) => !time)
    .map(({ id, ...service }) => {
      const firearm = firearms.get(service.firearmId) ?? {};
      const history = getFiringHistory(usage, service.firearmId);

      return {
        kind: 'maintenance',
        id,
        data: { ...service, ...pinService(service, firearm, history) }
      };
    });
};

/** Gives each permit an id. One that ended before both the last session and the last purchase asks for no renewal. */
const upgradePermits: AccountUpgrade = ({ summaries, list }) => {
  // The earlier of the two, so that one mistyped year silences no permit in force.
  const [lastUsed = ''] = [
    summaries[0]?.day,
    list<Purchase>('purchases').sort(oldestFirst).at(-1)?.date ?? ''
  ].sort();

  return list<Licence>('licences')
    .filter(licence => listPermits(licence).length > 0)
    .map(({ id, ...licence }) => {
      const extraLimits = listExtraLimits(licence).map(limit =>
        limit.basis === 'permit' && limit.to < lastUsed
          ? { ...limit, isArchived: true }
          : limit
      );

      return { kind: 'licences', id, data: { ...licence, extraLimits } };
    });
};

export const GEAR_UPGRADES = [
  upgradeServices,
  upgradeStockCounts,
  upgradePermits
];
