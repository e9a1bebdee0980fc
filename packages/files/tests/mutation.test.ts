import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodePDFRawStream, PDFDocument, PDFRawStream } from '@cantoo/pdf-lib';
import { sessionSchema } from '@shooting/domain/schemas/session.schema';
import { sumShots } from '@shooting/domain/scoring/totals';
import {
  fireSpiral,
  writeDisagXml,
  writeMeytonXml,
  writeShotMarkerCsv,
  writeSiusReport,
  writeTargetScanCsv
} from '@shooting/testing/files/maker-files';
import {
  writeMegalinkPdf,
  writeMeytonPdf,
  writeSiusPdf
} from '@shooting/testing/files/score-card-pdf';
import {
  finishedRows,
  RAPID,
  shotRows,
  SIGHTERS
} from '@shooting/testing/files/siusdata-text';
import fc from 'fast-check';
import { listScored } from '../src/cards/file-card';
import { FileError } from '../src/file-error';
import { openDevice, toSession } from './support/device';
import { read } from './support/read';
import { writeWorkbook } from '@shooting/testing/files/workbook';

const RUNS = Number(process.env.MUTATION_RUNS ?? 300);
const HITS = fireSpiral(13);
const toLatin1 = (text: string) => new Uint8Array(Buffer.from(text, 'latin1'));

/** With its drawing commands as plain text, so that a change reaches them. */
async function unpackPdf(bytes: Uint8Array): Promise<string> {
  const document = await PDFDocument.load(bytes);

  for (const [ref, object] of document.context.enumerateIndirectObjects()) {
    if (object instanceof PDFRawStream) {
      document.context.assign(
        ref,
        document.context.stream(decodePDFRawStream(object).decode())
      );
    }
  }

  document.setCreationDate(new Date(0));
  document.setModificationDate(new Date(0));

  return Buffer.from(await document.save({ useObjectStreams: false })).toString(
    'latin1'
  );
}

/** Each run changes one place of the text, or cuts it off. Only a named refusal may come of that. */
function checkMutations(
  text: string,
  numRuns: number,
  check: (mutated: string) => Promise<unknown>
) {
  const insert = fc.oneof(
    fc.constantFrom(
      ';',
      '\n',
      '"',
      ',',
      '-',
      '.',
      '',
      '<',
      '>',
      '(',
      ')',
      ']',
      '1e9',
      '8',
      '0',
      '100',
      '99999999999'
    ),
    fc.string({ maxLength: 4, unit: 'binary' })
  );
  const cut = fc.constantFrom(0, 1, 1, 2, 3, 6, 80, Infinity);

  return fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.nat(text.length)),
      cut,
      insert,
      async (at, length, added) => {
        await check(text.slice(0, at) + added + text.slice(at + length)).catch(
          error => {
            if (!(error instanceof FileError)) {
              throw error;
            }
          }
        );
      }
    ),
    { seed: 28, numRuns }
  );
}

async function checkCards(content: string | Uint8Array, total?: number) {
  const file = await read(content);

  for (const card of file.kind === 'cards' ? file.cards : []) {
    const scored = listScored(card.shots);

    sessionSchema.parse(toSession(card));

    if (total !== undefined && scored.length > 0) {
      assert.equal(sumShots(scored, 'whole'), total);
    }
  }
}

for (const write of [
  writeMeytonXml,
  writeDisagXml,
  writeShotMarkerCsv,
  writeSiusReport
]) {
  test(`a changed file of ${write.name} gives its true total or a named refusal`, () =>
    checkMutations(write(HITS), RUNS, text =>
      checkCards(text, sumShots(HITS, 'whole'))
    ));
}

for (const [maker, pdf] of Object.entries({
  Meyton: writeMeytonPdf(HITS),
  Megalink: writeMegalinkPdf(HITS),
  SIUS: writeSiusPdf(HITS, 'tables')
})) {
  test(`a changed ${maker} PDF gives its true total or a named refusal`, async context => {
    context.mock.method(console, 'warn', () => undefined);
    await checkMutations(await unpackPdf(await pdf), RUNS / 3, text =>
      checkCards(toLatin1(text), sumShots(HITS, 'whole'))
    );
  });
}

test('a changed file with no printed total gives valid sessions or a named refusal', async () => {
  await checkMutations(writeTargetScanCsv(HITS), RUNS, checkCards);
  await checkMutations(
    [
      ...shotRows(5, SIGHTERS),
      ...finishedRows(30),
      ...shotRows(10, RAPID)
    ].join('\n'),
    3 * RUNS,
    checkCards
  );
});

test('whatever a changed sheet gives can be saved', async () => {
  const id = '3f2b8c1e-0d4a-4f6b-9c7e-1a2b3c4d5e6f';
  const save = async (content: string | Uint8Array) =>
    (await openDevice()).importFile(content);
  const tabs = {
    LP: [
      ['Date', 'Total'],
      [new Date('2020-02-01'), 550]
    ]
  };
  let sheetXml = '';

  for (const text of [
    'Fecha;Modalidad;Disparos;S1;S2;Total;X;Puesto;Arma\n1/2/2020;LG 20;20;101,5;99;200,5;7;3/20;LG400\n2/2/2020;25m Pistol;;280;281;561-9x;;;',
    'Date,Ammunition,Calibre,Quantity,Price\n2020-02-01,SK,.22,500,61.50\n2020-03-01,SK,.22,50,7',
    `Date,Discipline,Kind,Series,Shot,Value,Inner ten,X (mm),Y (mm),Time,Session id\n2020-02-01,LP,Scored,1,1,10.5,1,1.5,2,10:00:00,${id}\n2020-02-01,LP,Warm-up,1,2,9.5,0,11.5,2,10:01:00,${id}`
  ]) {
    await checkMutations(text, RUNS, save);
  }

  writeWorkbook(tabs, xml => (sheetXml = xml));
  await checkMutations(sheetXml, RUNS, xml =>
    save(writeWorkbook(tabs, () => xml))
  );
});
