import type { gear as english } from '@/locales/en/gear';

export const gear: typeof english = {};
