import type { progress as english } from '@/locales/en/progress';

export const progress: typeof english = {};
