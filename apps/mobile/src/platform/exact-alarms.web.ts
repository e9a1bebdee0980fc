import type { exactAlarms as phoneAlarms } from '@/platform/exact-alarms';

/** A browser sets no alarms. */
export const exactAlarms: typeof phoneAlarms = {
  needPermission: () => false,
  requestPermission: async () => undefined
};
