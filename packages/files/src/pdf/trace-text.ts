import { PDFArray, PDFHexString, PDFString } from '@cantoo/pdf-lib';
import { toNumber, type Font } from './font';
import {
  IDENTITY,
  multiply,
  toMatrix,
  transform,
  type Matrix,
  type Operand
} from './operations';
import type { Box, PdfPage, Word } from './pdf-page';

/** What `q` saves and `Q` brings back. */
export interface GraphicsState {
  matrix: Matrix;
  clip: Box;
  font?: Font;
  fontSize: number;
  letterSpacing: number;
  wordSpacing: number;
  stretch: number;
  leading: number;
}

/** A gap of this share of the font's size parts two words. */
const WORD_GAP = 0.2;
const SPACE = 32;

/** Follows the text commands, and adds what they write to the page as words. */
export function createTextTracer(page: PdfPage) {
  let lineMatrix = IDENTITY;
  let advance = 0;
  let word: Word | undefined;

  function startLine(matrix: Matrix) {
    lineMatrix = matrix;
    advance = 0;
  }

  function moveLine(x: number, y: number) {
    startLine(multiply([1, 0, 0, 1, x, y], lineMatrix));
  }

  function addLetter(
    text: string,
    width: number,
    matrix: Matrix,
    state: GraphicsState
  ) {
    const { clip, fontSize } = state;
    const { x, y } = transform(advance, 0, matrix);
    const right = x + width * matrix[0];
    const size = Math.abs(fontSize) * Math.hypot(matrix[2], matrix[3]);
    const isSeen =
      right >= clip.left &&
      x <= clip.right &&
      y + size >= clip.bottom &&
      y <= clip.top;

    if (!isSeen || !text.trim()) {
      word = undefined;
    } else if (
      word &&
      Math.abs(word.y - y) < WORD_GAP * size &&
      Math.abs(word.right - x) < WORD_GAP * size
    ) {
      word.text += text;
      word.right = right;
    } else {
      const order = page.words.length + page.circles.length;

      page.words.push((word = { text, x, y, right, size, order }));
    }
  }

  function show(operand: Operand | undefined, state: GraphicsState) {
    const { font, fontSize, letterSpacing, wordSpacing, stretch } = state;
    const matrix = multiply(lineMatrix, state.matrix);
    const scale = (fontSize * stretch) / 1000;

    for (const item of operand instanceof PDFArray
      ? operand.asArray()
      : [operand]) {
      if (font && (item instanceof PDFString || item instanceof PDFHexString)) {
        const bytes = item.asBytes();

        for (let at = 0; at < bytes.length; at += font.bytesPerCode) {
          const first = bytes[at] ?? 0;
          const isWide = font.bytesPerCode === 2;
          const code = isWide ? first * 256 + (bytes[at + 1] ?? 0) : first;
          const width = font.getWidth(code) * scale;
          const spacing =
            letterSpacing + (code === SPACE && !isWide ? wordSpacing : 0);

          addLetter(font.getText(code), width, matrix, state);
          advance += width + spacing * stretch;
        }
      } else if (typeof item === 'object') {
        advance -= toNumber(item) * scale;
      }
    }
  }

  return (
    name: string,
    operands: Operand[],
    numbers: number[],
    state: GraphicsState
  ) => {
    const [first = 0, second = 0] = numbers;

    switch (name) {
      case 'BT':
      case 'Tm':
        return startLine(toMatrix(numbers));
      case 'TD':
        state.leading = -second;

        return moveLine(first, second);
      case 'Td':
        return moveLine(first, second);
      case 'TL':
        state.leading = first;
        break;
      case 'Tc':
        state.letterSpacing = first;
        break;
      case 'Tw':
        state.wordSpacing = first;
        break;
      case 'Tz':
        state.stretch = first / 100;
        break;
      case 'T*':
      case "'":
      case '"':
        moveLine(0, -state.leading);

        return show(operands.at(-1), state);
      case 'Tj':
      case 'TJ':
        return show(operands[0], state);
    }
  };
}
