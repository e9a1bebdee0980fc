import { createHostObject } from './host-object';

const FACTORIES = [
  'AnimatedImage',
  'ColorFilter',
  'FontMgr',
  'Image',
  'ImageFilter',
  'MaskFilter',
  'NativeBuffer',
  'ParagraphBuilder',
  'Path',
  'PathBuilder',
  'PathEffect',
  'Picture',
  'RuntimeEffect',
  'SVG',
  'Shader',
  'Skottie',
  'Surface',
  'TextBlob',
  'Typeface',
  'TypefaceFontProvider'
];
const GLYPH_WIDTH = 6;

/** The app's drawing code runs, and nothing is painted. */
export function createSkiaApi(): object {
  return createHostObject({
    Point: (x: number, y: number) => createHostObject({ x, y }),
    XYWHRect: (x: number, y: number, width: number, height: number) =>
      createHostObject({ x, y, width, height }),
    Data: createHostObject({ fromURI: async () => createHostObject() }),
    Font: (_typeface: unknown, size: number) =>
      createHostObject({
        getSize: () => size,
        getGlyphIDs: (text: string) => [...text].map(() => 1),
        getGlyphWidths: (glyphs: number[]) => glyphs.map(() => GLYPH_WIDTH),
        getTextWidth: (text: string) => text.length * GLYPH_WIDTH,
        measureText: (text: string) => ({
          x: 0,
          y: 0,
          width: text.length * GLYPH_WIDTH,
          height: size
        }),
        getMetrics: () => ({ ascent: -size, descent: 0, leading: 0 })
      }),
    ...Object.fromEntries(
      FACTORIES.map(factory => [factory, createHostObject()])
    )
  });
}
