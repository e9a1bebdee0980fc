import type { deviceValues as phoneValues } from '@/platform/device-values';

export const deviceValues: typeof phoneValues = {
  read: key => localStorage.getItem(key) ?? undefined,
  write: (key, value) => localStorage.setItem(key, value)
};
