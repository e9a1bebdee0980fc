import type { recommendations as english } from '@/locales/en/recommendations';

export const recommendations: typeof english = {};
