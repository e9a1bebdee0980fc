import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { createImportHistory } from '../../src/import/import-history';
import { planImport } from '../../src/import/plan-import';
import { findOtherHalf } from '../../src/range-file/other-half';
import { toCards, type CardChoices } from '../../src/range-file/to-cards';
import { readRangeFile } from '../../src/range-file/range-cards';
import { sessionSchema, type Session } from '../../src/schemas/session.schema';
import { toggleWarmup, withShotCount } from '../../src/scoreboard/shot-edits';
import { summariseSession } from '../../src/sessions/session-summary';
import { readShots } from '../../src/sessions/shot-roles';
import { RAPID, rowText, shotRows, SIGHTERS } from '../support/range-file-text';

const PRECISION_ROWS = [...shotRows(5, SIGHTERS), ...shotRows(30)];
const RAPID_ROWS = shotRows(30, RAPID);

function newDevice() {
  const live = new Map<string, Session>();
  const deleted: (Session & { id: string })[] = [];
  const summaries = () =>
    Array.from(live, ([id, session]) => summariseSession(id, session));

  function importRows(rows: string[], day = '2026-03-10', joins = false) {
    const [card] = readRangeFile('range.csv', rows.join('\n'));
    const choices: CardChoices = {
      discipline: BUILT_IN['25m-pistol'],
      day,
      timeZone: 'Europe/Madrid'
    };

    assert.ok(card);

    const plan = planImport(
      toCards(card, choices),
      createImportHistory({
        userId: 'u',
        summaries: summaries(),
        deleted,
        read(id) {
          const session = live.get(id) ?? deleted.find(each => each.id === id);

          return session && { id, session, isDeleted: !live.has(id) };
        }
      }),
      {
        ...choices,
        joinToId: joins
          ? findOtherHalf(card, choices, summaries())?.id
          : undefined
      }
    );

    if (plan.outcome !== 'deleted') {
      plan.writes.forEach(({ id, session }) =>
        live.set(id, sessionSchema.parse(session))
      );
    }

    return plan;
  }

  function change(id: string, edit: (session: Session) => Session) {
    live.set(id, sessionSchema.parse(edit(live.get(id)!)));
  }

  return { live, deleted, summaries, importRows, change };
}

test('a card becomes a scoreboard session on the range’s clock', () => {
  const { importRows, summaries } = newDevice();

  importRows(PRECISION_ROWS);

  const [summary] = summaries();

  assert.equal(summary?.source, 'scoreboard');
  assert.equal(summary.shotAt, Date.parse('2026-03-10T09:43:20+01:00'));
  assert.deepEqual(
    [summary.total, summary.warmupShots, summary.series.length],
    [270, 5, 6]
  );
  assert.equal(summary.rhythm?.meanSec, 20);
});

test('importing twice adds nothing, whatever date is given, and devices agree on the id', () => {
  const { importRows, live } = newDevice();
  const { id } = importRows(PRECISION_ROWS);

  assert.deepEqual(importRows(PRECISION_ROWS, '2025-03-10'), {
    outcome: 'unchanged',
    id,
    writes: []
  });
  assert.equal(live.size, 1);
  assert.equal(newDevice().importRows(PRECISION_ROWS.slice(0, 9)).id, id);
});

test('a deleted session stays deleted', () => {
  const { importRows, live, deleted } = newDevice();
  const { id, writes } = importRows(PRECISION_ROWS);

  deleted.push(...writes.map(({ session }) => ({ ...session, id })));
  live.clear();

  assert.equal(importRows(PRECISION_ROWS).outcome, 'deleted');
  assert.equal(live.size, 0);
});

test('a longer file updates in place under the edits, and a shorter one changes nothing', () => {
  const { importRows, live, summaries, change } = newDevice();
  const { id } = importRows(PRECISION_ROWS.slice(0, 15));

  change(id, session => ({ ...toggleWarmup(session, 5), notes: 'Windy' }));

  assert.equal(importRows(PRECISION_ROWS).outcome, 'updated');
  assert.equal(importRows(PRECISION_ROWS.slice(0, 15)).outcome, 'unchanged');
  assert.equal(live.get(id)?.notes, 'Windy');
  assert.deepEqual(
    summaries().map(each => [each.warmupShots, each.scoredShots]),
    [[6, 29]]
  );
});

test('the shots of a longer file replace the rounds that the user added for them', () => {
  const { importRows, summaries, change } = newDevice();

  change(importRows(PRECISION_ROWS.slice(0, 15)).id, session =>
    withShotCount(session, 35)
  );
  importRows(PRECISION_ROWS);

  assert.deepEqual(
    summaries().map(each => [each.scoredShots, each.shotCount]),
    [[30, 35]]
  );
});

test('a stage that a longer file adds follows the date given at the first import', () => {
  const { importRows, summaries } = newDevice();

  importRows(PRECISION_ROWS, '2025-03-10');
  importRows([...PRECISION_ROWS, ...RAPID_ROWS], '2026-03-10');

  const [match] = summaries();

  assert.deepEqual([match?.total, match?.day], [570, '2025-03-10']);
  assert.equal(match?.lastShotAt, Date.parse('2025-03-11T10:34:40+01:00'));
});

test('edits follow their shots when the jury annuls an earlier one', () => {
  const { importRows, live, change } = newDevice();
  const { id } = importRows(shotRows(10));

  change(id, session => withShotCount(session, 9));
  importRows([rowText({ editMark: 2 }), ...shotRows(10).slice(1)]);

  assert.equal(readShots(live.get(id)!).roles.indexOf('aside'), 8);
});

test('the halves of a match join in either order, and neither file adds anything later', () => {
  const halves = [
    [PRECISION_ROWS, '2026-03-10'],
    [RAPID_ROWS, '2026-03-11']
  ] as const;

  for (const order of [halves, [...halves].reverse()]) {
    const { importRows, summaries } = newDevice();
    const outcomes = [...order, ...order].map(
      ([rows, day]) => importRows(rows, day, true).outcome
    );
    const [match, extra] = summaries();

    assert.deepEqual(outcomes, ['added', 'joined', 'unchanged', 'unchanged']);
    assert.equal(
      importRows([...PRECISION_ROWS, ...RAPID_ROWS]).outcome,
      'unchanged'
    );
    assert.equal(extra, undefined);
    assert.deepEqual([match?.total, match?.day], [570, '2026-03-10']);
    assert.equal(
      match?.series.map(({ stage }) => stage).join(''),
      '000000111111'
    );
  }
});

test('two precision stages, or another shooter’s half, are not offered to join', () => {
  const { importRows } = newDevice();

  importRows(PRECISION_ROWS);

  for (const values of [{ day: 69 }, { ...RAPID, startNumber: 8, lane: 4 }]) {
    assert.equal(
      importRows(shotRows(30, values), '2026-03-11', true).outcome,
      'added'
    );
  }
});

test('a miss that an official inserts later fills its own series and has no time', () => {
  const { importRows, summaries } = newDevice();
  const miss = { primary: '0', secondary: '0', x: '0', y: '0', demo: 1 };

  importRows([...shotRows(10).slice(1), rowText({ ...miss, second: 40_000 })]);

  const [summary] = summaries();

  assert.deepEqual(
    summary?.series.map(({ total }) => total),
    [36, 45]
  );
  assert.equal(summary.positionedShots, 9);
  assert.equal(summary.rhythm?.meanSec, 20);
});

test('a card past the limit of a session is refused by name', () => {
  const rows = Array.from({ length: 1001 }, (_, second) => rowText({ second }));

  assert.throws(() => newDevice().importRows(rows), {
    problem: { code: 'too-many-shots' }
  });
});
