import {
  mergeIntoTypedArray,
  PDFArray,
  PDFName,
  PDFStream,
  type PDFObject,
  type PDFPageLeaf
} from '@cantoo/pdf-lib';
import type { Steps } from '@shooting/domain/steps';
import { memoize } from 'es-toolkit/function';
import { listItems, lookUp, readFont, toNumber } from './font';
import {
  multiply,
  parseOperations,
  toMatrix,
  type Operand,
  type Unpack
} from './operations';
import type { PdfPage } from './pdf-page';
import { createPathTracer } from './trace-paths';
import { createTextTracer, type GraphicsState } from './trace-text';

const OPERATIONS_PER_STEP = 200;
const MAX_FORM_DEPTH = 8;
/** Several times what the fullest score card has. Finding pictures compares them in pairs. */
const MAX_MARKS = 5000;

function createState(rotation: number): GraphicsState {
  const cos = Math.round(Math.cos((rotation * Math.PI) / 180));
  const sin = Math.round(Math.sin((rotation * Math.PI) / 180));

  return {
    matrix: [cos, -sin, sin, cos, 0, 0],
    clip: {
      left: -Infinity,
      bottom: -Infinity,
      right: Infinity,
      top: Infinity
    },
    fontSize: 0,
    letterSpacing: 0,
    wordSpacing: 0,
    stretch: 1,
    leading: 0
  };
}

/** Where a page puts its words and circles. The library's own extraction joins the words of a table and misplaces them. */
export function* tracePage(
  leaf: PDFPageLeaf,
  unpack: Unpack,
  share: number
): Steps<PdfPage> {
  const page: PdfPage = { words: [], circles: [] };
  const traceText = createTextTracer(page);
  const tracePath = createPathTracer(page);
  const getFont = memoize((font: PDFObject | undefined) =>
    readFont(font, unpack)
  );
  let count = 0;

  function* trace(
    content: Uint8Array,
    resources: PDFObject | undefined,
    state: GraphicsState,
    depth: number
  ): Steps<void> {
    const saved: GraphicsState[] = [];
    const findResource = (kind: string, name: Operand | undefined) =>
      name instanceof PDFName
        ? lookUp(lookUp(resources, kind), name.decodeText())
        : undefined;

    for (const { name, operands } of parseOperations(content, leaf.context)) {
      const numbers = operands.filter(each => typeof each === 'number');
      const form = name === 'Do' && findResource('XObject', operands[0]);

      if (page.words.length + page.circles.length > MAX_MARKS) {
        return;
      }

      if (name === 'q') {
        saved.push({ ...state });
      } else if (name === 'Q') {
        state = saved.pop() ?? state;
      } else if (name === 'cm') {
        state.matrix = multiply(toMatrix(numbers), state.matrix);
      } else if (name === 'Tf') {
        state.font = getFont(findResource('Font', operands[0]));
        state.fontSize = numbers[0] ?? 0;
      } else if (
        form instanceof PDFStream &&
        lookUp(form.dict, 'Subtype') === PDFName.of('Form') &&
        depth < MAX_FORM_DEPTH
      ) {
        const own = listItems(lookUp(form.dict, 'Matrix')).map(toNumber);

        yield* trace(
          unpack(form),
          lookUp(form.dict, 'Resources') ?? resources,
          { ...state, matrix: multiply(toMatrix(own), state.matrix) },
          depth + 1
        );
      } else {
        tracePath(name, numbers, state);
        traceText(name, operands, numbers, state);
      }

      if (++count % OPERATIONS_PER_STEP === 0) {
        yield share;
      }
    }
  }

  const contents = leaf.Contents();
  const streams =
    contents instanceof PDFArray ? listItems(contents) : [contents];

  yield* trace(
    mergeIntoTypedArray(...streams.flatMap(stream => [unpack(stream), '\n'])),
    leaf.Resources(),
    createState(toNumber(leaf.Rotate())),
    0
  );

  return {
    words: page.words.slice(0, MAX_MARKS),
    circles: page.circles.slice(0, MAX_MARKS)
  };
}
