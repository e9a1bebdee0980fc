import { buildGearIndex, type GearIndex } from '../../src/gear/gear-index';
import type {
  GearRecords,
  Licence,
  Maintenance,
  Purchase
} from '../../src/gear/gear-records';
import { buildGearUsage, type Firing } from '../../src/gear/gear-usage';
import { planCharge, type PlannedPurchase } from '../../src/licences/allowance';
import { buildQuotaLedger } from '../../src/licences/quota-ledger';
import { listLimitStandings } from '../../src/licences/standings';
import { newestFirst } from '../../src/sessions/session-summary';

export const SEED = { seed: 2026, numRuns: 300 };

export const PISTOL = {
  id: 'pistol',
  name: 'Pistol',
  calibre: '.22 LR',
  type: 'Pistol'
};
export const RIMFIRE = { id: 'rimfire', name: 'Club', calibre: '.22 LR' };

let lastId = 0;

export function firing(
  day: string,
  shotCount: number,
  rest: Partial<Firing> = {}
): Firing {
  return {
    id: `session-${++lastId}`,
    day,
    shotAt: Date.parse(day),
    shotCount,
    warmupShots: 0,
    firearmId: PISTOL.id,
    ...rest
  };
}

export function purchase(
  date: string,
  quantity: number,
  rest: Partial<Purchase> = {}
): Purchase {
  return {
    id: `purchase-${++lastId}`,
    ammoProfileId: RIMFIRE.id,
    licenceId: 'licence',
    date,
    quantity,
    ...rest
  };
}

export function service(date: string, rest: Partial<Maintenance> = {}) {
  return {
    id: `service-${++lastId}`,
    firearmId: PISTOL.id,
    date,
    kind: 'Cleaning',
    ...rest
  };
}

export function licence(rest: Partial<Licence> = {}): Licence {
  return {
    id: 'licence',
    class: 'F',
    number: 'F-1',
    issueDate: '2025-01-01',
    expiryDate: '2030-01-01',
    ...rest
  };
}

export function buildIndex(
  records: Partial<GearRecords>,
  sessions: Firing[] = []
) {
  return buildGearIndex(
    {
      firearms: [PISTOL],
      ammo: [RIMFIRE],
      purchases: [],
      maintenance: [],
      sights: [],
      licences: [],
      ...records
    },
    buildGearUsage(sessions.slice().sort(newestFirst))
  );
}

/** After everything in any test. */
export const LAST_DAY = '2099-01-01';

export function getAllowance(
  index: GearIndex,
  held: Licence,
  planned: PlannedPurchase
) {
  return planCharge(buildQuotaLedger(index, held), planned).allowance;
}

export function listStandings(index: GearIndex, held: Licence, date: string) {
  return listLimitStandings(buildQuotaLedger(index, held), date);
}
