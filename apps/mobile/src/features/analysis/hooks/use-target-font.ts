import {
  loadData,
  Skia,
  type SkFont,
  type SkTypeface
} from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { create } from 'zustand';
import { FONT_FILE } from '@/theme/fonts';

const useTypeface = create<SkTypeface | null>(() => null);
const fontsBySize = new Map<number, SkFont>();
let loading: Promise<void> | undefined;

/** Without the font, a target is drawn without its numbers, and the next one tries again. */
function loadTypeface(): void {
  loading ??= loadData(FONT_FILE.semibold, data =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data)
  )
    .then(typeface => useTypeface.setState(typeface, true))
    .catch(() => (loading = undefined));
}

function getFont(typeface: SkTypeface, size: number): SkFont {
  const font = fontsBySize.get(size) ?? Skia.Font(typeface, size);

  fontsBySize.set(size, font);

  return font;
}

/** Skia's own `useFont` would load the file again for each of a face's 32 numbers. */
export function useTargetFont(size: number): SkFont | null {
  const typeface = useTypeface();

  useEffect(loadTypeface, []);

  return typeface && getFont(typeface, size);
}
