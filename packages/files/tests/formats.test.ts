import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { sessionSchema } from '@shooting/domain/schemas/session.schema';
import { sumShots } from '@shooting/domain/scoring/totals';
import {
  countInnerTens,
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
import { listScored } from '../src/cards/file-card';
import { toSession } from './support/device';
import { findProblem, readCards } from './support/read';

const HITS = fireSpiral(33);
const TOTAL = sumShots(HITS, 'whole');

const FILES = [
  ['meyton-xml', writeMeytonXml(HITS, { sighters: fireSpiral(3) }), 3],
  ['disag-xml', writeDisagXml(HITS, fireSpiral(3)), 3],
  ['shotmarker-csv', writeShotMarkerCsv(HITS), 0],
  ['targetscan-csv', writeTargetScanCsv(HITS), 0],
  ['meyton-pdf', await writeMeytonPdf(HITS), 0],
  ['megalink-pdf', await writeMegalinkPdf(HITS), 0],
  ['sius-pdf', await writeSiusPdf(HITS, 'rows'), 0],
  ['sius-pdf', await writeSiusPdf(HITS, 'tables'), 0]
] as const;

for (const [name, content, sighters] of FILES) {
  test(`${name} gives each shot with its position`, async () => {
    const {
      format,
      cards: [card, extra]
    } = await readCards(content);

    assert(card && !extra);

    const scored = listScored(card.shots);

    assert.deepEqual(
      [format, card.shots.findIndex(shot => !shot.isWarmup), scored.length],
      [name, sighters, 33]
    );
    assert.equal(
      card.disciplineCode,
      name.endsWith('csv') ? null : '10m-air-pistol'
    );
    assert.equal(
      card.clockMs && new Date(card.clockMs).toISOString().slice(0, 16),
      name === 'targetscan-csv' ? undefined : '2026-03-10T18:00'
    );
    scored.forEach(({ value, hasDecimal, isX, xMm = NaN, yMm = NaN }, at) => {
      const hit = HITS[at]!;

      assert.deepEqual(
        [value, isX],
        [hasDecimal ? hit.value : Math.floor(hit.value), hit.isX]
      );
      assert(Math.hypot(xMm - hit.xMm, yMm - hit.yMm) < 0.05);
    });
    sessionSchema.parse(toSession(card));
  });
}

test('a SIUS report gives values and the printed number of inner tens, and no positions', async () => {
  const [card] = (await readCards(writeSiusReport(HITS))).cards;

  assert.deepEqual(
    card?.shots.map(({ value, xMm }) => [value, xMm]),
    HITS.map(({ value }) => [value, undefined])
  );
  assert.equal(
    card.shots.filter(({ isX }) => isX).length,
    countInnerTens(HITS)
  );
});

test('a SIUS card runs on over its pages, and a miss takes no other shot’s hole', async () => {
  const hits = fireSpiral(60).map((hit, at) =>
    at === 42 ? { ...hit, value: 0, isX: false } : hit
  );
  const { cards } = await readCards(await writeSiusPdf(hits, 'rows'));

  assert.deepEqual(
    cards.map(({ startNumber, shooter }) => [startNumber, shooter]),
    [[12, 'Shooter A']]
  );
  assert.deepEqual(
    cards[0]?.shots.map(({ xMm }) => xMm),
    hits.map(({ value, xMm }) => (value ? xMm : undefined))
  );
});

test('Meyton’s sighting card is all warm-up, and its file drops invalid and surplus shots', async () => {
  const sighting = await readCards(
    await writeMeytonPdf(HITS, { mode: 'Probe' })
  );
  const surplus = await readCards(
    writeMeytonXml(fireSpiral(41)).replace(
      '<Shot ',
      '<Shot IsInValid="true" IsInnerTen="true"/><Shot '
    )
  );

  assert.equal(
    sighting.cards[0]?.shots.filter(shot => shot.isWarmup).length,
    33
  );
  assert.equal(surplus.cards[0]?.shots.length, 40);
});

test('ShotMarker: hidden shots drop out, a shot off the target is 0, a V is the top ring, and a bad string blocks no other', async () => {
  const writeString = (total: string) => [
    `Mar 10 2026,A,#7 (),1800 x 1800,ICFRA at 900y,${total},`,
    ',time,tags,id,score,temp C,x mm,y mm',
    ',11:59.24 pm,incomplete,1,V,20,1,2',
    ',11:59.40 pm,hidden/warning-angle,(2-1),4,20,90,2',
    ',12:00.10 am,off,2,3,20,900,2',
    ',12:00.50 am,,3,4,20,300,2'
  ];
  const { cards, refused } = await readCards(
    [
      'ShotMarker Archived Data',
      ...writeString('9-1V'),
      ...writeString('12-1V')
    ].join('\n')
  );

  assert.deepEqual(
    cards[0]?.shots.map(({ value }) => value),
    [5, 0, 4]
  );
  assert.equal(cards[0].shots[2]?.clockMs, Date.parse('2026-03-11T00:00:50Z'));
  assert.deepEqual(
    refused.map(({ problem }) => problem.code),
    ['wrong-total']
  );
});

test('a card that does not add up to its printed total is refused with both', async () => {
  for (const content of [
    await writeMeytonPdf(HITS, { printed: TOTAL + 1 }),
    writeMeytonXml(HITS).replace(`>${TOTAL}0<`, `>${TOTAL + 1}0<`),
    writeDisagXml(HITS).replace(`"${TOTAL}"`, `"${TOTAL + 1}"`),
    writeShotMarkerCsv(HITS).replace(`,${TOTAL}-`, `,${TOTAL + 1}-`)
  ]) {
    assert.deepEqual(await findProblem(content), {
      code: 'wrong-total',
      printed: TOTAL + 1,
      counted: TOTAL
    });
  }
});

async function writePdf(pages: number, content = '') {
  const document = await PDFDocument.create();
  const stream = document.context.register(
    document.context.flateStream(content)
  );

  for (let page = 0; page < pages; page++) {
    document.addPage().node.set(PDFName.of('Contents'), stream);
  }

  return document.save();
}

test('a file that cannot be read is refused by its cause', async () => {
  const xml = writeMeytonXml(HITS);

  for (const [content, code] of [
    [' \n', 'empty'],
    ['Dear members,\nthe range is closed.', 'unknown-format'],
    ['<html><body>528</body></html>', 'unknown-format'],
    ['{"data":[]}', 'unknown-format'],
    ['{"formatVersion":99}', 'newer-export'],
    [xml.slice(0, -200), 'damaged'],
    ['%PDF-1.4\nnothing', 'damaged'],
    ['PK\x03\x04nothing', 'damaged'],
    [await writePdf(1), 'no-text'],
    [await writePdf(1, '] ) > }'), 'no-text'],
    [await writePdf(201), 'too-many-pages'],
    [await writePdf(21, ' '.repeat(1024 * 1024)), 'too-large']
  ] as const) {
    assert.equal((await findProblem(content))?.code, code);
  }
});

test('an XML entity is never expanded', async () => {
  const xml = writeMeytonXml(HITS, { name: '&a; &amp; B' }).replace(
    '<ResultList',
    '<!DOCTYPE r [<!ENTITY a "long">]><ResultList'
  );

  assert.equal((await readCards(xml)).cards[0]?.shooter, '&a; & B');
});
