import type { GearRecords } from '@shooting/domain/gear/gear-book';

export type GearKind = keyof GearRecords;

export const COMMON_CALIBRES = [
  '4.5 mm',
  '.22 LR',
  '.32 S&W Long',
  '.38 Special',
  '9 mm',
  '.223 Rem',
  '.308 Win'
];

export const GEAR_TABS = [
  'firearms',
  'ammo',
  'purchases',
  'maintenance'
] as const;

export type GearTab = (typeof GEAR_TABS)[number];

/** The value of a picker's last option, which adds a record instead of choosing one. */
export const ADD_NEW = 'add-new';

export const CLICK_UNITS = { mm: 'mm', moa: 'MOA', mrad: 'mrad' } as const;
