import type { sync as english } from '@/locales/en/sync';

export const sync: typeof english = {};
