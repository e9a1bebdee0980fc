import { Rect, Text, type SkFont } from '@shopify/react-native-skia';
import { Fragment } from 'react';
import type { ChartBounds, PointsArray } from 'victory-native';
import type { Palette } from '@/theme/palette';

/** A named range of values, up to the next band. */
export interface ValueBand {
  from: number;
  label: string;
}

interface Props {
  bands: readonly ValueBand[];
  bounds: ChartBounds;
  yScale: (value: number) => number;
  /** Each label takes the side where this line is farther away. */
  line: PointsArray;
  font: SkFont | null;
  colors: Palette;
}

const LABEL_ROOM = 16;
const LABEL_INSET = 6;
/** Keeps a label at the right clear of the cursor on the last point. */
const CURSOR_ROOM = 20;

function widthOf(text: string, font: SkFont): number {
  return font
    .getGlyphWidths(font.getGlyphIDs(text))
    .reduce((sum, width) => sum + width, 0);
}

export function ValueBands({
  bands,
  bounds,
  yScale,
  line,
  font,
  colors
}: Props) {
  const { left, right, top, bottom } = bounds;
  const heights = line.flatMap(({ y }) => y ?? []);
  const heightOf = (value: number | undefined) =>
    value === undefined ? top : Math.min(bottom, Math.max(top, yScale(value)));

  return bands.map(({ from, label }, at) => {
    const upper = heightOf(bands[at + 1]?.from);
    const height = heightOf(from) - upper;
    const baseline = upper + LABEL_ROOM - 4;
    const isLeftClearer =
      Math.abs((heights[0] ?? 0) - baseline) >=
      Math.abs((heights.at(-1) ?? 0) - baseline);

    return (
      <Fragment key={label}>
        <Rect
          x={left}
          y={upper}
          width={right - left}
          height={height}
          color={colors.ink}
          opacity={at % 2 ? 0.05 : 0}
        />
        {font && height >= LABEL_ROOM && (
          <Text
            x={
              isLeftClearer
                ? left + LABEL_INSET
                : right - CURSOR_ROOM - widthOf(label, font)
            }
            y={baseline}
            text={label}
            font={font}
            color={colors.muted}
          />
        )}
      </Fragment>
    );
  });
}
