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

/** The charge, in the purchase form, of rounds that never left the range. */
export const AT_RANGE = 'range';
