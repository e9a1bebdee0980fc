import { createRequire } from 'node:module';
import type { en as english } from '@/locales/en';

export type Texts = typeof english;

// The app is not an ES module package, so `import` would not find its names.
const require = createRequire(import.meta.url);

export const { en } = require('../../apps/mobile/src/locales/en') as {
  en: Texts;
};
export const { es } = require('../../apps/mobile/src/locales/es') as {
  es: Texts;
};
