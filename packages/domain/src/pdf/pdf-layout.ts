import { sumBy } from 'es-toolkit/math';
import { wrapText } from './pdf-text';
import {
  CONTENT_WIDTH,
  PAGE,
  PDF_COLORS,
  type PdfBlock,
  type PdfContent,
  type PdfShape,
  type PdfTable,
  type TextStyle
} from './pdf.types';

export const BODY_SIZE = 9;

const LINE_HEIGHT = 1.35;
const CELL_PADDING = 4;
const BLOCK_GAP = 8;
const FOOTER_HEIGHT = 16;
const BODY_HEIGHT = PAGE.height - 2 * PAGE.margin - FOOTER_HEIGHT;

export const ALIGN_SHARES = { left: 0, center: 0.5, right: 1 };

export interface Typesetter {
  toPrintable: (text: string) => string;
  measure: (text: string, style: TextStyle) => number;
}

/** A full-width strip, which is never split between pages. */
export interface Band {
  height: number;
  shapes: readonly PdfShape[];
  keepsWithNext?: boolean;
  startsPage?: boolean;
  /** Repeated above this band when it opens a page. */
  header?: readonly Band[];
}

interface Cell extends TextStyle {
  text: string;
  left: number;
  width: number;
}

const keep = (band: Band): Band => ({ ...band, keepsWithNext: true });
const gap = (height: number): Band => ({ height, shapes: [] });

function drawRule(y: number, stroke: string, strokeWidth = 0.5): Band {
  const points = [0, CONTENT_WIDTH].map(x => ({ x, y }));

  return { height: y, shapes: [{ type: 'line', points, stroke, strokeWidth }] };
}

/** One band for each line of the cells, which stand side by side. */
function layOutCells(cells: Cell[], typesetter: Typesetter): Band[] {
  const lines: { height: number; shapes: PdfShape[] }[] = [];

  for (const { text, left, width, ...style } of cells) {
    const { size = BODY_SIZE, align = 'left' } = style;
    const x = left + width * ALIGN_SHARES[align];

    wrapText(typesetter.toPrintable(text), width, part =>
      typesetter.measure(part, style)
    ).forEach((line, at) => {
      const band = (lines[at] ??= { height: size * LINE_HEIGHT, shapes: [] });

      band.shapes.push({ ...style, type: 'text', text: line, x, y: size });
    });
  }

  return lines;
}

function layOutText(
  text: TextStyle & { text: string },
  typesetter: Typesetter
): Band[] {
  return layOutCells([{ ...text, left: 0, width: CONTENT_WIDTH }], typesetter);
}

function layOutTable(
  { columns, rows }: PdfTable,
  typesetter: Typesetter
): Band[] {
  const gutter = 2 * CELL_PADDING;
  const unit =
    (CONTENT_WIDTH + gutter) / sumBy(columns, ({ flex = 1 }) => flex);

  function layOutRow(
    texts: PdfTable['rows'][number],
    style?: TextStyle
  ): Band[] {
    const cells = columns.map(({ flex = 1, align }, at) => ({
      ...style,
      align,
      text: texts[at] ?? '',
      left: unit * sumBy(columns.slice(0, at), each => each.flex ?? 1),
      width: unit * flex - gutter
    }));

    return [
      ...[gap(CELL_PADDING), ...layOutCells(cells, typesetter)].map(keep),
      drawRule(CELL_PADDING, style?.color ?? PDF_COLORS.line)
    ];
  }

  const header = layOutRow(
    columns.map(column => column.title),
    { size: 8, isBold: true, color: PDF_COLORS.muted }
  ).map(keep);

  return [
    ...header,
    ...rows.flatMap(row => layOutRow(row)).map(band => ({ ...band, header }))
  ];
}

function layOutBlock(block: PdfBlock, typesetter: Typesetter): Band[] {
  switch (block.type) {
    case 'heading': {
      const size = block.level === 2 ? 10 : 13;

      return [
        gap(block.level === 2 ? 4 : 12),
        ...layOutText({ text: block.text, size, isBold: true }, typesetter),
        gap(2)
      ].map(keep);
    }

    case 'text':
      return [...layOutText(block, typesetter), gap(BLOCK_GAP)];
    case 'table':
      return [...layOutTable(block, typesetter), gap(BLOCK_GAP)];
    case 'drawing':
      return [block, gap(BLOCK_GAP)];
    case 'page-break':
      return [keep({ ...gap(0), startsPage: true })];
  }
}

function paginate(bands: Band[]): Band[][] {
  const pages: Band[][] = [[]];
  let used = 0;
  let group: Band[] = [];

  function turnPage({ header = [] }: Band) {
    pages.push([...header]);
    used = sumBy(header, band => band.height);
  }

  bands.forEach((last, at) => {
    group.push(last);

    if (last.keepsWithNext && at < bands.length - 1) {
      return;
    }

    const height = sumBy(group, band => band.height);
    const fitsOnlyNextPage =
      group.length > 1 && used + height > BODY_HEIGHT && height < BODY_HEIGHT;

    if (fitsOnlyNextPage || group.some(band => band.startsPage)) {
      turnPage(group[0] ?? last);
    }

    for (const band of group) {
      if (band.shapes.length > 0 && used + band.height > BODY_HEIGHT) {
        turnPage(band);
      }

      pages[pages.length - 1]?.push(band);
      used += band.height;
    }

    group = [];
  });

  return pages;
}

/** Each page's bands, from the top. */
export function layOutPages(
  { title, subtitle, blocks }: PdfContent,
  typesetter: Typesetter
): Band[][] {
  const muted = { size: 10, color: PDF_COLORS.muted };

  return paginate([
    ...layOutText({ text: title, size: 20, isBold: true }, typesetter),
    ...(subtitle ? layOutText({ ...muted, text: subtitle }, typesetter) : []),
    drawRule(BLOCK_GAP, PDF_COLORS.primary, 1.5),
    gap(BLOCK_GAP),
    ...blocks.flatMap(block => layOutBlock(block, typesetter))
  ]);
}
