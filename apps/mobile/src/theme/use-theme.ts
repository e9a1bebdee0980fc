import { createContext, use } from 'react';
import { PALETTES, type ColorScheme, type Palette } from '@/theme/palette';

export const SchemeContext = createContext<ColorScheme>('light');

/** The theme's colours as values, for Skia and views that take no classes. */
export function useColors(): Palette {
  return PALETTES[use(SchemeContext)];
}

export function useScheme(): ColorScheme {
  return use(SchemeContext);
}
