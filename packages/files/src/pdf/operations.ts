import {
  PDFObjectParser,
  type PDFContext,
  type PDFObject
} from '@cantoo/pdf-lib';

export type Operand = number | PDFObject;
export type Matrix = readonly [number, number, number, number, number, number];
/** Gives a stream's bytes, within the file's limit. */
export type Unpack = (stream: PDFObject | undefined) => Uint8Array;

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

function listCodes(pattern: RegExp): boolean[] {
  return Array.from({ length: 256 }, (_, code) =>
    pattern.test(String.fromCharCode(code))
  );
}

const STARTS_NUMBER = listCodes(/[\d.+-]/);
const STARTS_OBJECT = listCodes(/[/(<[]/);
const IN_OPERATOR = listCodes(/[A-Za-z*]/);

/**
 * A page's drawing commands. The library's own `parseContentStream` never returns from a stray
 * bracket, so this drives its object parser instead. That reaches protected members: keep the version pinned.
 */
export function* parseOperations(content: Uint8Array, context: PDFContext) {
  const parser = PDFObjectParser.forBytes(content, context);
  const bytes = parser['bytes'];
  let operands: Operand[] = [];

  function skipInlineImage() {
    for (let last = ''; !bytes.done() && !/^\sEI\s$/.test(last);) {
      last = last.slice(-3) + String.fromCharCode(bytes.next());
    }
  }

  parser['skipWhitespaceAndComments']();

  while (!bytes.done()) {
    if (STARTS_NUMBER[bytes.peek()]) {
      operands.push(parser['parseRawNumber']());
    } else if (STARTS_OBJECT[bytes.peek()]) {
      operands.push(parser.parseObject());
    } else {
      let name = '';

      do {
        name += String.fromCharCode(bytes.next());
      } while (IN_OPERATOR[bytes.peek()]);

      if (name === 'BI') {
        skipInlineImage();
      }

      yield { name, operands };
      operands = [];
    }

    parser['skipWhitespaceAndComments']();
  }
}

export function toMatrix([
  a = 1,
  b = 0,
  c = 0,
  d = 1,
  e = 0,
  f = 0
]: readonly number[]): Matrix {
  return [a, b, c, d, e, f];
}

/** `first`, and then `then`. */
export function multiply(first: Matrix, then: Matrix): Matrix {
  return [
    first[0] * then[0] + first[1] * then[2],
    first[0] * then[1] + first[1] * then[3],
    first[2] * then[0] + first[3] * then[2],
    first[2] * then[1] + first[3] * then[3],
    first[4] * then[0] + first[5] * then[2] + then[4],
    first[4] * then[1] + first[5] * then[3] + then[5]
  ];
}

export function transform(x: number, y: number, matrix: Matrix) {
  return {
    x: x * matrix[0] + y * matrix[2] + matrix[4],
    y: x * matrix[1] + y * matrix[3] + matrix[5]
  };
}
