import { PALETTES, STATUS_COLORS } from '@/theme/palette';

const MIN_FOR_TEXT = 4.5;
const TEXT_TONES = [
  'ink',
  'soft',
  'muted',
  'accent',
  'success',
  'warning',
  'danger',
  'info',
  'decline'
] as const;

const channel = (hex: string, at: number) =>
  parseInt(hex.slice(1 + 2 * at, 3 + 2 * at) || 'FF', 16) / 255;

/** WCAG's relative luminance of a colour, perhaps translucent, over another. */
function luminance(color: string, under = color): number {
  const alpha = channel(color, 3);

  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, at) => {
    const value = channel(color, at) * alpha + channel(under, at) * (1 - alpha);

    return (
      sum +
      weight *
        (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function contrast(text: string, ground: string, under?: string): number {
  const both = [luminance(text), luminance(ground, under)];

  return (Math.max(...both) + 0.05) / (Math.min(...both) + 0.05);
}

test('black on white has a contrast of 21', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(PALETTES))('the %s theme', (_, colors) => {
  test.each(TEXT_TONES)('%s text is readable on every surface', tone => {
    for (const ground of [
      colors.page,
      colors.card,
      colors.raised,
      colors.selected
    ]) {
      expect(contrast(colors[tone], ground)).toBeGreaterThanOrEqual(
        MIN_FOR_TEXT
      );
    }
  });

  test.each(Object.entries(STATUS_COLORS))(
    'text is readable on the %s tint',
    (_status, { ground, tone }) => {
      for (const under of [colors.page, colors.card]) {
        for (const text of [colors[tone], colors.soft]) {
          expect(contrast(text, colors[ground], under)).toBeGreaterThanOrEqual(
            MIN_FOR_TEXT
          );
        }
      }
    }
  );

  test('a label is readable on orange', () => {
    expect(contrast(colors.onPrimary, colors.primary)).toBeGreaterThanOrEqual(
      MIN_FOR_TEXT
    );
  });
});
