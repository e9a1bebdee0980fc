import {
  LineCapStyle,
  PDFDocument,
  rgb,
  StandardFonts,
  type PDFFont,
  type PDFPage
} from '@cantoo/pdf-lib';
import { memoize } from 'es-toolkit/function/memoize';
import {
  ALIGN_SHARES,
  BODY_SIZE,
  layOutPages,
  type Typesetter
} from './pdf-layout';
import { toPrintable } from './pdf-text';
import {
  CONTENT_WIDTH,
  PAGE,
  PDF_COLORS,
  type PdfContent,
  type PdfShape,
  type TextStyle
} from './pdf.types';

type Fonts = Typesetter & { pick: (style: TextStyle) => PDFFont };

function toColor(hex: string | undefined) {
  const read = (at: number) => parseInt(hex?.slice(at, at + 2) ?? '', 16) / 255;

  return hex === undefined ? undefined : rgb(read(1), read(3), read(5));
}

function embedFonts(pdf: PDFDocument): Fonts {
  function embed(name: StandardFonts) {
    const font = pdf.embedStandardFont(name);

    // Letter by letter, because the library measures with kerning and draws without.
    return {
      font,
      getWidth: memoize((letter: string) => font.widthOfTextAtSize(letter, 1))
    };
  }

  const regular = embed(StandardFonts.Helvetica);
  const bold = embed(StandardFonts.HelveticaBold);
  const printable = new Set(
    regular.font.getCharacterSet().map(code => String.fromCodePoint(code))
  );

  return {
    pick: ({ isBold }) => (isBold ? bold : regular).font,
    toPrintable: text => toPrintable(text, letter => printable.has(letter)),
    measure(text, { isBold, size = BODY_SIZE }) {
      const { getWidth } = isBold ? bold : regular;
      let width = 0;

      for (const letter of text) {
        width += getWidth(letter);
      }

      return width * size;
    }
  };
}

function createPainter(page: PDFPage, fonts: Fonts) {
  let currentFont: PDFFont | undefined;

  return function paint(shape: PdfShape, top: number): void {
    const locate = (x: number, y: number) => ({
      x: PAGE.margin + x,
      y: PAGE.height - top - y
    });

    if (shape.type === 'text') {
      const text = fonts.toPrintable(shape.text.replace(/\n/g, ' '));
      const shift =
        fonts.measure(text, shape) * ALIGN_SHARES[shape.align ?? 'left'];

      // Each call adds an entry to the page's resources.
      if (currentFont !== fonts.pick(shape)) {
        currentFont = fonts.pick(shape);
        page.setFont(currentFont);
      }

      page.drawText(text, {
        ...locate(shape.x - shift, shape.y),
        size: shape.size ?? BODY_SIZE,
        color: toColor(shape.color ?? PDF_COLORS.ink)
      });

      return;
    }

    const style = {
      color: toColor(shape.fill),
      borderColor: toColor(shape.stroke),
      borderWidth: shape.stroke ? (shape.strokeWidth ?? 1) : 0,
      opacity: shape.opacity,
      borderOpacity: shape.opacity
    };

    if (shape.type === 'rect') {
      const { x, y, width, height } = shape;

      page.drawRectangle({ ...style, ...locate(x, y + height), width, height });
    } else if (shape.type === 'circle') {
      const { x, y, radius } = shape;

      page.drawCircle({ ...style, ...locate(x, y), size: radius });
    } else if (shape.points.length > 1) {
      page.drawSvgPath(
        `M ${shape.points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join(' L ')}`,
        { ...style, ...locate(0, 0), borderLineCap: LineCapStyle.Round }
      );
    }
  };
}

/** The library is large, so load this module with `import()`. */
export async function renderPdf(content: PdfContent): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const fonts = embedFonts(pdf);
  const pages = layOutPages(content, fonts);
  const foot = {
    type: 'text',
    y: PAGE.height - PAGE.margin,
    size: 8,
    color: PDF_COLORS.muted
  } as const;

  pdf.setTitle(content.title);
  pdf.setLanguage(content.language);
  pages.forEach((bands, at) => {
    const paint = createPainter(pdf.addPage([PAGE.width, PAGE.height]), fonts);
    const number = `${at + 1} / ${pages.length}`;
    let top: number = PAGE.margin;

    for (const { shapes, height } of bands) {
      shapes.forEach(shape => paint(shape, top));
      top += height;
    }

    paint({ ...foot, x: 0, text: content.footer ?? '' }, 0);
    paint({ ...foot, x: CONTENT_WIDTH, align: 'right', text: number }, 0);
  });

  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
