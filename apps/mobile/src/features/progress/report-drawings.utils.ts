import { getFace } from '@shooting/domain/disciplines/faces';
import {
  PDF_COLORS,
  type PdfShape,
  type TextStyle
} from '@shooting/domain/pdf/pdf.types';
import type { HeatMap } from '@shooting/domain/progress/heat-map';
import type { Trend } from '@shooting/domain/progress/trend';
import { listTimeTicks, placeDays } from '@/components/charts/time-axis';
import type { Formats } from '@/lib/format/formats';

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const TILE_GAP = 6;
const TILE_COLUMNS = 4;
const AXIS = { left: 28, bottom: 14, inset: 10 };
/** Fainter cells would not show in print. */
const MIN_DENSITY = 0.02;

export function drawText(
  text: string,
  x: number,
  y: number,
  style?: TextStyle
): PdfShape {
  return {
    type: 'text',
    text,
    x,
    y,
    size: 8,
    color: PDF_COLORS.muted,
    ...style
  };
}

export function drawTiles(
  tiles: readonly (readonly [label: string, value: string])[],
  box: Box
): PdfShape[] {
  const stepX = (box.width + TILE_GAP) / TILE_COLUMNS;
  const stepY =
    (box.height + TILE_GAP) / Math.ceil(tiles.length / TILE_COLUMNS);

  return tiles.flatMap(([label, value], at): PdfShape[] => {
    const x = box.x + stepX * (at % TILE_COLUMNS);
    const y = box.y + stepY * Math.floor(at / TILE_COLUMNS);

    return [
      {
        type: 'rect',
        x,
        y,
        width: stepX - TILE_GAP,
        height: stepY - TILE_GAP,
        fill: PDF_COLORS.fill
      },
      drawText(label, x + 8, y + 15),
      drawText(value, x + 8, y + 35, {
        size: value.length > 12 ? 10 : 15,
        isBold: true,
        color: PDF_COLORS.ink
      })
    ];
  });
}

/** Sessions as dots, matches as rings, and the rolling average as a line. */
export function drawTrend(
  { points, lowest, highest }: Trend,
  box: Box,
  format: Formats
): PdfShape[] {
  const days = placeDays(points.map(({ result }) => result.day));
  const [first, last] = [(days[0] ?? 0) - 0.5, (days.at(-1) ?? 0) + 0.5];
  const low = Math.floor(lowest ?? 0);
  const high = Math.ceil(highest ?? 0);
  const left = box.x + AXIS.left;
  const bottom = box.y + box.height - AXIS.bottom;
  const toX = (day: number) =>
    left +
    AXIS.inset +
    ((box.width - AXIS.left - 2 * AXIS.inset) * (day - first)) / (last - first);
  const toY = (value: number) =>
    bottom -
    AXIS.inset / 2 -
    (bottom - box.y - AXIS.inset) *
      (high > low ? (value - low) / (high - low) : 0.5);
  const averages = points.flatMap(({ average }, at) =>
    average === null ? [] : { x: toX(days[at] ?? 0), y: toY(average) }
  );

  return [
    ...[...new Set([low, Math.round((low + high) / 2), high])].flatMap(
      (value): PdfShape[] => [
        {
          type: 'line',
          points: [left, box.x + box.width].map(x => ({ x, y: toY(value) })),
          stroke: PDF_COLORS.line,
          strokeWidth: 0.5
        },
        drawText(format.number(value), left - 5, toY(value) + 3, {
          align: 'right'
        })
      ]
    ),
    ...Array.from(listTimeTicks(first, last, format), ([day, label]) =>
      drawText(label, toX(day), bottom + AXIS.bottom - 3, { align: 'center' })
    ),
    {
      type: 'line',
      points: averages,
      stroke: PDF_COLORS.primary,
      strokeWidth: 1.5
    },
    ...points.map(({ result, value }, at): PdfShape => ({
      type: 'circle',
      x: toX(days[at] ?? 0),
      y: toY(value ?? 0),
      ...(result.session.isMatch
        ? { radius: 2.6, stroke: PDF_COLORS.ink, strokeWidth: 1 }
        : { radius: 1.5, fill: PDF_COLORS.muted })
    }))
  ];
}

/** From white to the primary orange, which also prints well in grey. */
function getShade(density: number): string {
  const strength = Math.sqrt(density);

  return PDF_COLORS.primary.replace(/\w\w/g, channel =>
    Math.round(255 - (255 - parseInt(channel, 16)) * strength)
      .toString(16)
      .padStart(2, '0')
  );
}

export function drawHeat(
  { face, density, side, cellMm, reachMm }: HeatMap,
  box: Box
): PdfShape[] {
  const half = box.width / 2;
  const scale = half / (reachMm + cellMm / 2);
  const cell = cellMm * scale;
  const centre = { x: box.x + half, y: box.y + half };
  const rings = face ? getFace(face).ringDiametersMm : [];

  return [
    ...density.flatMap((value, at): PdfShape | [] => {
      const across = ((at % side) - (side - 1) / 2) * cell;
      const down = (Math.floor(at / side) - (side - 1) / 2) * cell;

      return value < MIN_DENSITY ||
        Math.max(Math.abs(across), Math.abs(down)) > half
        ? []
        : {
            type: 'rect',
            x: centre.x + across - cell / 2,
            y: centre.y + down - cell / 2,
            // The overlap hides the seams that viewers draw between cells.
            width: cell + 0.4,
            height: cell + 0.4,
            fill: getShade(value)
          };
    }),
    ...rings
      .map(diameter => (scale * diameter) / 2)
      .filter(radius => radius <= half)
      .map((radius): PdfShape => ({
        type: 'circle',
        ...centre,
        radius,
        stroke: PDF_COLORS.ink,
        strokeWidth: 0.5
      })),
    { type: 'rect', ...box, stroke: PDF_COLORS.line, strokeWidth: 0.5 }
  ];
}
