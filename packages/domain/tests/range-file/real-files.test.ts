import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { cardTotals } from '../../src/range-file/card-totals';
import {
  readRangeFile,
  type RangeCard
} from '../../src/range-file/range-cards';
import { agreeingRows } from '../../src/range-file/scored-rows';
import { sessionSchema } from '../../src/schemas/session.schema';
import { summariseSession } from '../../src/sessions/session-summary';
import { sessionOfCard } from '../support/range-session';

const folder = join(process.env.REAL_DATA_DIR ?? '', 'sius-csv');
const skip = !process.env.REAL_DATA_DIR && 'REAL_DATA_DIR is not set';

const textOf = (name: string) => readFileSync(join(folder, name), 'utf8');
const cardsOf = (name: string) => readRangeFile(name, textOf(name));
const expected = () =>
  Object.entries(
    JSON.parse(textOf('expected.json')) as Record<string, object[]>
  );

function summaryOf(card: RangeCard) {
  const session = sessionOfCard(card, {
    disciplineCode: card.disciplineCode ?? '25m-pistol',
    day: '2025-09-20',
    timeZone: 'Asia/Kolkata'
  });

  return summariseSession(card.key, sessionSchema.parse(session));
}

test('every listed card gives the device’s totals', { skip }, () => {
  for (const [name, cards] of expected()) {
    const found = cardsOf(name).map(card => {
      assert.ok(card.disciplineCode);

      const { shotCount, warmupShots, total, innerTens, series } =
        summaryOf(card);
      const { startNumber, lane } = card;

      assert.ok(series.every(({ shots }) => shots === 5));

      return { startNumber, lane, shotCount, warmupShots, total, innerTens };
    });

    assert.deepEqual(found, cards, name);
  }
});

test('scoring from positions gives every device score', { skip }, () => {
  let checked = 0;
  let lateShots = 0;

  for (const card of expected().flatMap(([name]) => cardsOf(name))) {
    const { gaugeMm } = BUILT_IN[card.disciplineCode ?? '25m-pistol'];
    const rows = card.parts.flatMap(part => part.rows);

    for (const row of rows.filter(each => each.position)) {
      const agrees = row.face && agreeingRows([row], row.face, gaugeMm);

      checked += Number(agrees);
      lateShots += Number(!agrees);
      assert.ok(agrees || row.value === 0);
    }
  }

  // A late shot is a zero wherever it lies.
  assert.equal(lateShots, 2);
  assert.equal(checked, 2915);
});

test('every file gives valid sessions or names its cause', { skip }, () => {
  for (const name of readdirSync(folder).filter(each =>
    each.endsWith('.csv')
  )) {
    if (name.includes('_mod')) {
      assert.throws(() => readRangeFile('renamed.csv', textOf(name)), {
        problem: { code: 'corrections-file' }
      });
      continue;
    }

    const cards = cardsOf(name);
    const keptLines = textOf(name)
      .split('\n')
      .filter(line => line.trim() && line.split(';')[16] !== '2');
    let shots = 0;

    for (const card of cards) {
      const { total, shotCount, warmupShots } = summaryOf(card);

      assert.equal(total ?? 0, cardTotals(card).total);
      shots += shotCount + warmupShots;
    }

    assert.equal(shots, keptLines.length, name);
    assert.deepEqual(
      readRangeFile(
        name,
        textOf(name).replaceAll('.', ',').split('\n').sort().join('\r\n')
      ),
      cards
    );
  }
});

test(
  'one file of several days keeps each match whole and apart',
  { skip },
  () => {
    const cards = readRangeFile(
      'week.csv',
      expected()
        .map(([name]) => textOf(name))
        .join('\n')
    );
    const lengthsOf = (code: string) =>
      cards
        .filter(card => card.disciplineCode === code)
        .map(card => summaryOf(card).shotCount);

    assert.deepEqual(lengthsOf('25m-pistol'), Array(27).fill(60));
    assert.deepEqual(lengthsOf('25m-standard-pistol'), Array(10).fill(60));
    assert.deepEqual(lengthsOf('25m-rapid-fire'), Array(7).fill(30));
    assert.deepEqual(lengthsOf('25m-centre-fire'), Array(4).fill(30));
  }
);

test('100-ring scores agree with their positions', { skip }, () => {
  const rows = cardsOf('50m-rifle-100-ring.csv')
    .flatMap(card => card.parts.flatMap(part => part.rows))
    .filter(row => row.wasHundredRing);

  assert.equal(rows.length, 4);
  assert.equal(agreeingRows(rows, '50m-rifle', 5.6), 4);
});
