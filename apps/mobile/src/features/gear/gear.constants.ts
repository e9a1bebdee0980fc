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
