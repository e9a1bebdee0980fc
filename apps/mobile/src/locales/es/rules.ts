import type { rules as english } from '@/locales/en/rules';

export const rules: typeof english = {};
