import type { analysis as english } from '@/locales/en/analysis';

export const analysis: typeof english = {};
