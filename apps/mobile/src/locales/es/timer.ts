import type { timer as english } from '@/locales/en/timer';

export const timer: typeof english = {};
