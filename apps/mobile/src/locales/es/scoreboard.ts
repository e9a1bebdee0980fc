import type { scoreboard as english } from '@/locales/en/scoreboard';

export const scoreboard: typeof english = {};
