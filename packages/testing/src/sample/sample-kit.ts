import type { BuiltInCode } from '@shooting/domain/disciplines/built-in';
import type { Data } from '@shooting/domain/schemas/kinds';

/** A firearm with the ammunition that it fires. */
export interface SampleKit {
  firearm: Data<'firearms'>;
  ammo: Data<'ammo'> & { pricePerRound: number };
  /** Pellets need none. */
  needsLicence: boolean;
  lotSize: number;
  serviceCents: number;
  /** Each with its share of all sessions. */
  disciplines: readonly {
    code: BuiltInCode;
    share: number;
    stageSpread?: readonly number[];
  }[];
}

export const SAMPLE_KITS: readonly SampleKit[] = [
  {
    firearm: {
      name: 'Steyr evo 10',
      calibre: '4.5 mm',
      type: 'Air pistol',
      openingRoundCount: 1200,
      clickValue: {
        unit: 'mm',
        horizontal: 1.2,
        vertical: 1.2,
        atDistanceM: 10
      }
    },
    ammo: {
      name: 'RWS R10 Match Pistol',
      calibre: '4.5 mm',
      velocityMs: 158,
      pricePerRound: 0.025
    },
    needsLicence: false,
    lotSize: 2500,
    serviceCents: 6000,
    disciplines: [{ code: '10m-air-pistol', share: 0.6 }]
  },
  {
    firearm: {
      name: 'Pardini SP',
      calibre: '.22 LR',
      type: 'Pistol',
      clickValue: { unit: 'mm', horizontal: 7, vertical: 7, atDistanceM: 25 }
    },
    ammo: {
      name: 'SK Pistol Match',
      calibre: '.22 LR',
      velocityMs: 320,
      pricePerRound: 0.17
    },
    needsLicence: true,
    lotSize: 1000,
    serviceCents: 8500,
    disciplines: [
      { code: '25m-standard-pistol', share: 0.25, stageSpread: [1, 1.2, 1.5] },
      { code: '25m-pistol', share: 0.15, stageSpread: [1, 1.15] }
    ]
  }
];
