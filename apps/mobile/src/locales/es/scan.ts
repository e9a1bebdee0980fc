import type { scan as english } from '@/locales/en/scan';

export const scan: typeof english = {};
