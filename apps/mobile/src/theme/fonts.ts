import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_500Medium } from '@expo-google-fonts/instrument-sans/500Medium';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';
import { InstrumentSans_700Bold } from '@expo-google-fonts/instrument-sans/700Bold';

/** Each weight is a family of its own, so never set `fontWeight`. */
export const FONT_FAMILY = {
  regular: 'InstrumentSans-Regular',
  medium: 'InstrumentSans-Medium',
  semibold: 'InstrumentSans-SemiBold',
  bold: 'InstrumentSans-Bold'
};

export type FontWeight = keyof typeof FONT_FAMILY;

/** The font files, also for Skia's `useFont`. */
export const FONT_FILE: Record<FontWeight, number> = {
  regular: InstrumentSans_400Regular,
  medium: InstrumentSans_500Medium,
  semibold: InstrumentSans_600SemiBold,
  bold: InstrumentSans_700Bold
};

export const FONT_SOURCES = {
  [FONT_FAMILY.regular]: FONT_FILE.regular,
  [FONT_FAMILY.medium]: FONT_FILE.medium,
  [FONT_FAMILY.semibold]: FONT_FILE.semibold,
  [FONT_FAMILY.bold]: FONT_FILE.bold
};
