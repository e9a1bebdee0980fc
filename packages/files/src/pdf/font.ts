import {
  isStandardFont,
  parseToUnicode,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  StandardFontEmbedder,
  type PDFObject
} from '@cantoo/pdf-lib';
import { once } from 'es-toolkit/function';
import { strFromU8 } from 'fflate';
import { FileError } from '../file-error';
import type { Unpack } from './operations';

export interface Font {
  bytesPerCode: 1 | 2;
  getText(code: number): string;
  /** In thousandths of the font's size. */
  getWidth(code: number): number;
}

const USUAL_WIDTH = 550;
const MAX_CODES = 2 * 65_536;

export function lookUp(parent: PDFObject | undefined, key: string) {
  return parent instanceof PDFDict ? parent.lookup(PDFName.of(key)) : undefined;
}

export function listItems(array: PDFObject | undefined) {
  return array instanceof PDFArray
    ? array.asArray().map((_, at) => array.lookup(at))
    : [];
}

export function toNumber(object: PDFObject | undefined): number {
  return object instanceof PDFNumber ? object.asNumber() : 0;
}

function assertFewCodes(count: number): void {
  if (count > MAX_CODES) {
    throw new FileError({ code: 'damaged' });
  }
}

function readUnicodeMap(bytes: Uint8Array): Map<number, string> {
  const text = strFromU8(bytes, true);
  let codes = 0;

  for (const block of text.split('beginbfrange').slice(1)) {
    const ranges = (block.split('endbfrange')[0] ?? '').matchAll(
      /<(\w+)>\s*<(\w+)>\s*(?:<\w+>|\[[^\]]*\])/g
    );

    for (const [, low = '', high = ''] of ranges) {
      codes += Math.max(0, parseInt(high, 16) - parseInt(low, 16) || 0);
    }
  }

  assertFewCodes(codes);

  return parseToUnicode(text);
}

/** A composite font lists `first [widths]` or `first last width`. */
function readCompositeWidths(font: PDFObject | undefined) {
  const items = listItems(lookUp(font, 'W'));
  const widths = new Map<number, number>();
  let codes = 0;

  for (let at = 0; at < items.length; at += 2) {
    const first = toNumber(items[at]);
    const next = items[at + 1];

    if (next instanceof PDFArray) {
      listItems(next).forEach((width, offset) =>
        widths.set(first + offset, toNumber(width))
      );
    } else {
      for (let code = first; code <= toNumber(next); code++) {
        assertFewCodes(++codes);
        widths.set(code, toNumber(items[at + 2]));
      }

      at += 1;
    }
  }

  return widths;
}

function readSimpleWidths(font: PDFObject | undefined) {
  const first = toNumber(lookUp(font, 'FirstChar'));

  return new Map(
    listItems(lookUp(font, 'Widths')).map((width, offset) => [
      first + offset,
      toNumber(width)
    ])
  );
}

function loadStandardFont(name: string) {
  return StandardFontEmbedder.for(
    name as Parameters<typeof StandardFontEmbedder.for>[0]
  );
}

const getLettersByName = once(() => {
  const { encoding } = loadStandardFont('Helvetica');

  return new Map(
    encoding.supportedCodePoints.map(point => [
      encoding.encodeUnicodeCodePoint(point).name,
      String.fromCodePoint(point)
    ])
  );
});

/** A font without a Unicode map may name its letters instead: a first code, then the names that follow it. */
function readNamedLetters(font: PDFObject | undefined) {
  const letters = new Map<number, string | undefined>();
  let code = 0;

  for (const item of listItems(
    lookUp(lookUp(font, 'Encoding'), 'Differences')
  )) {
    if (item instanceof PDFName) {
      letters.set(code++, getLettersByName().get(item.decodeText()));
    } else {
      code = toNumber(item);
    }
  }

  return letters;
}

/** The fourteen standard fonts come without widths. */
function findStandardFont(font: PDFObject | undefined) {
  const name = lookUp(font, 'BaseFont')?.toString().slice(1);

  return isStandardFont(name) && !/Symbol|Zapf/.test(name)
    ? loadStandardFont(name)
    : undefined;
}

export function readFont(font: PDFObject | undefined, unpack: Unpack): Font {
  const [composite] = listItems(lookUp(font, 'DescendantFonts'));
  const unicode = readUnicodeMap(unpack(lookUp(font, 'ToUnicode')));
  const named = readNamedLetters(font);
  const widths = composite
    ? readCompositeWidths(composite)
    : readSimpleWidths(font);
  const standard = widths.size === 0 ? findStandardFont(font) : undefined;
  const otherWidth = composite
    ? toNumber(lookUp(composite, 'DW')) || 1000
    : USUAL_WIDTH;

  for (let code = 32; standard && code < 127; code++) {
    widths.set(
      code,
      standard.widthOfTextAtSize(String.fromCharCode(code), 1000)
    );
  }

  return {
    bytesPerCode: composite ? 2 : 1,
    getText: code =>
      unicode.get(code) ??
      named.get(code) ??
      (composite || code < 32 ? '\uFFFD' : String.fromCharCode(code)),
    getWidth: code => widths.get(code) ?? otherWidth
  };
}
