import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDFDocument } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { layOutPages } from '../../src/pdf/pdf-layout';
import { toPrintable, wrapText } from '../../src/pdf/pdf-text';
import { PAGE, type PdfBlock } from '../../src/pdf/pdf.types';
import { renderPdf } from '../../src/pdf/render-pdf';

const table = (texts: string[]): PdfBlock => ({
  type: 'table',
  columns: [{ title: 'Name' }, { title: 'Rounds', align: 'right' }],
  rows: texts.map(text => [text])
});

const layOut = (...blocks: PdfBlock[]) =>
  layOutPages(
    { title: 'Title', language: 'en', blocks },
    { toPrintable: text => text, measure: text => text.length * 5 }
  ).map(bands => ({
    height: bands.reduce((sum, band) => sum + band.height, 0),
    texts: bands
      .flatMap(band => band.shapes)
      .flatMap(shape => (shape.type === 'text' && shape.text) || [])
  }));

test('a long table runs over pages, each with its header, and loses no row', () => {
  const rows = Array.from({ length: 200 }, (_, at) => `row ${at}`);
  const pages = layOut(table(rows));

  assert.ok(pages.length > 4);
  assert.ok(pages.every(({ texts }) => texts.includes('Rounds')));
  assert.deepEqual(
    pages.flatMap(({ texts }) => texts).filter(text => text.startsWith('row')),
    rows
  );
});

test('a cell that is taller than a page continues on the next', () => {
  const pages = layOut(table(['x'.repeat(10_000)]));
  const text = pages.flatMap(({ texts }) => texts).join('');

  assert.equal(text.replace(/[^x]/g, '').length, 10_000);
  assert.ok(pages.every(page => page.height <= PAGE.height - 2 * PAGE.margin));
});

test('a heading stays with the row that follows it', () => {
  for (let count = 28; count < 40; count++) {
    const page = layOut(
      table(Array<string>(count).fill('a')),
      { type: 'heading', text: 'Stock' },
      table(['b'])
    ).find(({ texts }) => texts.includes('Stock'));

    assert.ok(page?.texts.includes('b'));
  }
});

test('a page break starts a page', () => {
  assert.deepEqual(
    layOut({ type: 'page-break' }, { type: 'text', text: 'Next' })[1]?.texts,
    ['Next']
  );
});

test('text wraps at spaces, and a letter that the font lacks is simplified', () => {
  assert.deepEqual(
    wrapText('one two three\nfour', 8, text => text.length),
    ['one two', 'three', 'four']
  );
  assert.equal(
    toPrintable('Česká guía −5\t🎯', letter => /^[ -ÿ]$/.test(letter)),
    'Ceská guía -5 ?'
  );
});

test('any text gives a PDF that opens', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async random => {
      const text = `${random}\0\r\n)(\\\ud800`;
      const bytes = await renderPdf({
        title: text,
        footer: text,
        language: 'es',
        blocks: [
          table([text]),
          {
            type: 'drawing',
            height: 20,
            shapes: [
              { type: 'text', text, x: 0, y: 9 },
              { type: 'circle', x: 9, y: 9, radius: 4, stroke: '#000000' }
            ]
          }
        ]
      });

      assert.equal((await PDFDocument.load(bytes)).getPageCount(), 1);
    }),
    { seed: 1, numRuns: 20 }
  ));
