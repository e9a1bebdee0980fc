import type { costs as english } from '@/locales/en/costs';

export const costs: typeof english = {};
