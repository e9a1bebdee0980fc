import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { BUILT_IN_CATALOGUE } from '@shooting/domain/disciplines/catalogue';
import { sessionSchema } from '@shooting/domain/schemas/session.schema';
import { summariseSession } from '@shooting/domain/sessions/session-summary';
import { countCard } from '../../src/cards/card-totals';
import type { FileCard } from '../../src/cards/file-card';
import {
  countAgreeingRows,
  type ScoredRow
} from '../../src/formats/siusdata/scored-rows';
import { toSession } from '../support/device';
import { readCards } from '../support/read';

const folder = join(process.env.REAL_DATA_DIR ?? '', 'sius-csv');
const skip = !process.env.REAL_DATA_DIR && 'REAL_DATA_DIR is not set';

const loadText = (name: string) => readFileSync(join(folder, name), 'utf8');
const loadCards = async (name: string, text = loadText(name)) =>
  (await readCards(text, name)).cards;
const expected = () =>
  Object.entries(
    JSON.parse(loadText('expected.json')) as Record<string, object[]>
  );

function summarise(card: FileCard) {
  return summariseSession(card.id, sessionSchema.parse(toSession(card)));
}

test('every listed card gives the device’s totals', { skip }, async () => {
  for (const [name, cards] of expected()) {
    const found = (await loadCards(name)).map(card => {
      assert.ok(card.disciplineCode);

      const { shotCount, warmupShots, total, innerTens, series } =
        summarise(card);
      const { startNumber, lane } = card;

      assert.ok(series.every(({ shots }) => shots === 5));

      return { startNumber, lane, shotCount, warmupShots, total, innerTens };
    });

    assert.deepEqual(found, cards, name);
  }
});

test('scoring from positions gives every device score', { skip }, async () => {
  let checked = 0;
  let lateShots = 0;

  for (const card of (
    await Promise.all(expected().map(([name]) => loadCards(name)))
  ).flat()) {
    const { gaugeMm } = BUILT_IN_CATALOGUE.find(card.disciplineCode)!;
    const rows = card.shots as ScoredRow[];

    for (const row of rows.filter(each => each.xMm !== undefined)) {
      const agrees = row.face && countAgreeingRows([row], row.face, gaugeMm);

      checked += Number(agrees);
      lateShots += Number(!agrees);
      assert.ok(agrees || row.value === 0);
    }
  }

  // A late shot is a zero wherever it lies.
  assert.equal(lateShots, 2);
  assert.equal(checked, 2915);
});

test(
  'every file gives valid sessions or names its cause',
  { skip },
  async () => {
    for (const name of readdirSync(folder).filter(each =>
      each.endsWith('.csv')
    )) {
      if (name.includes('_mod')) {
        await assert.rejects(loadCards('renamed.csv', loadText(name)), {
          problem: { code: 'corrections-file' }
        });
        continue;
      }

      const cards = await loadCards(name);
      const keptLines = loadText(name)
        .split('\n')
        .filter(line => line.trim() && line.split(';')[16] !== '2');
      let shots = 0;

      for (const card of cards) {
        const { total, shotCount, warmupShots } = summarise(card);

        assert.equal(
          total ?? 0,
          countCard(card, BUILT_IN_CATALOGUE.find(card.disciplineCode)).total
        );
        shots += shotCount + warmupShots;
      }

      assert.equal(shots, keptLines.length, name);
      assert.deepEqual(
        (
          await loadCards(
            name,
            loadText(name).replaceAll('.', ',').split('\n').sort().join('\r\n')
          )
        ).map(toSession),
        cards.map(toSession)
      );
    }
  }
);

test(
  'one file of several days keeps each match whole and apart',
  { skip },
  async () => {
    const cards = await loadCards(
      'week.csv',
      expected()
        .map(([name]) => loadText(name))
        .join('\n')
    );
    const listLengths = (code: string) =>
      cards
        .filter(card => card.disciplineCode === code)
        .map(card => summarise(card).shotCount);

    assert.deepEqual(listLengths('25m-pistol'), Array(27).fill(60));
    assert.deepEqual(listLengths('25m-standard-pistol'), Array(10).fill(60));
    assert.deepEqual(listLengths('25m-rapid-fire'), Array(7).fill(30));
    assert.deepEqual(listLengths('25m-centre-fire'), Array(4).fill(30));
  }
);

test('100-ring scores agree with their positions', { skip }, async () => {
  const rows = (await loadCards('50m-rifle-100-ring.csv'))
    .flatMap(card => card.shots as ScoredRow[])
    .filter(row => row.wasHundredRing);

  assert.equal(rows.length, 4);
  assert.equal(countAgreeingRows(rows, '50m-rifle', 5.6), 4);
});
