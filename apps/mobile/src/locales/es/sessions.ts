import type { sessions as english } from '@/locales/en/sessions';

export const sessions: typeof english = {};
