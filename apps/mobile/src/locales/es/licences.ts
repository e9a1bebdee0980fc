import type { licences as english } from '@/locales/en/licences';

export const licences: typeof english = {};
