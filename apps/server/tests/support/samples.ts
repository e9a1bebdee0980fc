import type { PublicKind } from '@shooting/domain/public-api/public-records';
import type { Operation } from '@shooting/sync/protocol/messages';
import { randomUUID } from 'node:crypto';
import type { Json } from './test-client';

const OTHER_ID = '0b0e6d5a-6f0e-4c57-9f43-0d3b8a3f7c11';

export function shotsOf(count: number, fields: Json = {}): Json[] {
  return Array.from({ length: count }, (_, at) => ({
    seriesNo: Math.floor(at / 10) + 1,
    index: (at % 10) + 1,
    value: 9,
    ...fields
  }));
}

/** For each kind, a record as the API takes it and a change to it. */
export const SAMPLES: Record<PublicKind, [record: Json, change: Json]> = {
  sessions: [
    {
      disciplineCode: '10m-air-pistol',
      date: '2026-03-01T10:00:00.000Z',
      source: 'manual',
      notes: 'Calm'
    },
    { notes: 'Windy' }
  ],
  firearms: [
    { name: 'Pardini', calibre: '.22 LR', type: 'pistol' },
    { openingRoundCount: 1200 }
  ],
  ammo: [
    { name: 'Club', calibre: '.22 LR', velocityMs: 320, pricePerRound: 0.019 },
    { velocityMs: 330 }
  ],
  purchases: [
    {
      ammoProfileId: OTHER_ID,
      quantity: 500,
      date: '2026-06-01',
      totalPrice: 19.99
    },
    { totalPrice: 0.29 }
  ],
  maintenance: [
    { firearmId: OTHER_ID, date: '2026-06-01', kind: 'cleaning', cost: 60 },
    { note: 'New spring' }
  ],
  goals: [
    { disciplineCode: '10m-air-pistol', total: 565, byDate: '2027-06-30' },
    { isMatchOnly: true }
  ],
  documents: [
    { name: 'Federation card', number: '0042', expiryDate: '2027-12-31' },
    { firearmId: OTHER_ID }
  ],
  sights: [
    { firearmId: OTHER_ID, date: '2026-06-01', clicksH: -2, clicksV: 3 },
    { clicksV: 0 }
  ],
  licences: [
    {
      class: 'F',
      number: '0001',
      issueDate: '2025-01-01',
      expiryDate: '2028-01-01',
      purchaseLimit: 1000,
      limitPeriodDays: 365
    },
    { expiryDate: '2031-01-01' }
  ],
  disciplines: [
    {
      name: 'Club 40',
      weapon: 'pistol',
      distanceM: 10,
      gaugeMm: 4.5,
      maxRing: 10,
      scoring: 'whole',
      shotsPerSeries: 10,
      stages: [
        { face: '10m-air-pistol', seriesCount: 4, timing: 'match-clock' }
      ]
    },
    { name: 'Club forty' }
  ],
  recommendations: [
    { category: 'Suggested training', text: 'Dry fire', status: 'open' },
    { status: 'done', linkedSessionId: OTHER_ID }
  ]
};

export function sampleOf(kind: PublicKind, fields: Json = {}) {
  return { id: randomUUID(), ...SAMPLES[kind][0], ...fields };
}

export function newAmmo(name = 'Club'): Operation {
  return {
    opId: randomUUID(),
    kind: 'ammo',
    id: randomUUID(),
    baseRev: 0,
    data: { name, calibre: '.22 LR' }
  };
}

/** A licence of about 10 KB for each of its limits. */
export function makeLongLicence(limits: number) {
  const limit = {
    basis: 'calendar-year',
    quantity: 100,
    calibre: 'x'.repeat(10_000)
  };

  return sampleOf('licences', { extraLimits: Array(limits).fill(limit) });
}
