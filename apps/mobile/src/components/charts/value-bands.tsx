import { Rect, Text, type SkFont } from '@shopify/react-native-skia';
import { clamp } from 'es-toolkit/math';
import { Fragment } from 'react';
import type { ChartBounds, PointsArray } from 'victory-native';
import {
  findClearestPlace,
  LABEL_BASELINE,
  measureLabel
} from '@/components/charts/label-places';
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
  /** The labels keep clear of these. */
  drawn: readonly Pick<PointsArray[number], 'x' | 'y'>[];
  /** And of the rules across the chart at these values. */
  ruled: readonly number[];
  font: SkFont | null;
  colors: Palette;
}

const INSET = { x: 6, y: 3 };
/** Keeps a label at the right clear of the cursor on the last point. */
const CURSOR_ROOM = 20;

export function ValueBands({
  bands,
  bounds,
  yScale,
  drawn,
  ruled,
  font,
  colors
}: Props) {
  const { left, right, top, bottom } = bounds;
  const points = drawn.flatMap(({ x, y }) =>
    typeof y === 'number' ? { x, y } : []
  );
  const getHeight = (value: number | undefined) =>
    value === undefined ? top : clamp(yScale(value), top, bottom);

  return bands.map(({ from, label }, at) => {
    const upper = getHeight(bands[at + 1]?.from);
    const lower = getHeight(from);
    const height = font?.getSize() ?? 0;
    const place =
      font &&
      lower - upper >= height + 2 * INSET.y &&
      findClearestPlace(
        {
          left: left + INSET.x,
          right: right - CURSOR_ROOM,
          top: upper + INSET.y,
          bottom: lower - INSET.y
        },
        { width: measureLabel(label, font), height },
        points,
        ruled.map(value => yScale(value))
      );

    return (
      <Fragment key={label}>
        <Rect
          x={left}
          y={upper}
          width={right - left}
          height={lower - upper}
          color={colors.ink}
          opacity={at % 2 ? 0.05 : 0}
        />
        {place && (
          <Text
            x={place.x}
            y={place.y + LABEL_BASELINE * height}
            text={label}
            font={font}
            color={colors.muted}
          />
        )}
      </Fragment>
    );
  });
}
