import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeSession } from '@shooting/testing/sample/session-fields';
import { accountJson } from '../../src/export/account-json';
import {
  sessionsCsv,
  shotsCsv,
  type TableOptions
} from '../../src/export/session-tables';
import { PUBLIC_KINDS } from '../../src/public-api/public-records';
import type { Fields } from '../../src/public-api/public-shape';
import {
  sampleHistory,
  type SampleHistory
} from '@shooting/testing/sample/sample-history';
import type { Entity } from '../../src/schemas/kinds';
import { DEFAULT_SETTINGS } from '../../src/schemas/settings.schema';
import { withShotCount } from '../../src/scoreboard/shot-edits';
import { packShots, unpackShots } from '../../src/sessions/packed-shots';
import { summariseSession } from '../../src/sessions/session-summary';

const START = Date.parse('2026-10-31T23:30:00Z');

const OPTIONS: TableOptions = {
  decimalMark: ',',
  timeZone: 'Europe/Madrid',
  heading: column => column,
  disciplineName: ({ disciplineCode }) => String(disciplineCode),
  sourceName: source => source,
  roleName: role => role,
  gearName: id => id && `name of ${id}`
};

const shot = (index: number, value: number, xMm: number, yMm: number) => ({
  seriesNo: 1,
  index,
  value,
  xMm,
  yMm,
  hasDecimal: false,
  isX: false,
  isWarmup: false,
  firedAt: START + index * 30_000
});

const SESSION: Entity<'sessions'> = makeSession({
  id: 's1',
  disciplineCode: '10m-air-pistol',
  date: new Date(START).toISOString(),
  day: '2026-11-01',
  via: 'manual',
  firearmId: 'f1',
  notes: '=cold; windy',
  shots: packShots([
    { ...shot(1, 7, -20.5, 1), firedAt: undefined, isWarmup: true },
    shot(1, 10, 3, 4),
    shot(2, 9, 11, 4),
    shot(3, 8, 3, 20),
    shot(4, 8, 11, 20)
  ])
});

const linesOf = (parts: Iterable<string>) =>
  [...parts].join('').trimEnd().split('\r\n');

test('a session is one row of its figures, on its local day', () => {
  assert.deepEqual(linesOf(sessionsCsv([SESSION], OPTIONS)).slice(1), [
    `2026-11-01;00:30:00;10m-air-pistol;manual;4;1;35;40;0;35;36;8,94;30;name of f1;;"'=cold; windy";s1;0;;;;;;;`
  ]);
});

test('shots keep their order and say which ones count', () => {
  const edited = withShotCount(SESSION, 3);

  assert.deepEqual(linesOf(shotsCsv([edited], OPTIONS)).slice(1), [
    '2026-11-01;10m-air-pistol;warmup;1;1;7;0;-20,5;1;;s1',
    '2026-11-01;10m-air-pistol;scored;1;1;10;0;3;4;00:30:30;s1',
    '2026-11-01;10m-air-pistol;scored;1;2;9;0;11;4;00:31:00;s1',
    '2026-11-01;10m-air-pistol;scored;1;3;8;0;3;20;00:31:30;s1',
    '2026-11-01;10m-air-pistol;setAside;1;4;8;0;11;20;00:32:00;s1'
  ]);
});

test('a session of series totals has a row, and no shots', () => {
  const totals = makeSession({
    ...SESSION,
    shots: packShots([]),
    scoring: 'decimal' as const,
    totals: [
      { shots: 10, total: 98.5 },
      { shots: 10, total: 101 }
    ]
  });

  assert.match(
    linesOf(sessionsCsv([totals], OPTIONS))[1] ?? '',
    /;199,5;218;;"98,5 \| 101";;;;/
  );
  assert.equal(linesOf(shotsCsv([totals], OPTIONS)).length, 1);
});

function exported(records: Partial<SampleHistory>) {
  const parts = accountJson({
    email: 'shooter@example.com',
    exportedAt: SESSION.date,
    settings: DEFAULT_SETTINGS,
    summaries: (records.sessions ?? [])
      .map(session => summariseSession(session.id, session))
      .reverse(),
    list: kind => records[kind] ?? []
  });

  return JSON.parse([...parts].join('')) as Record<string, Fields[]>;
}

test('the JSON holds the settings, every record and every shot', () => {
  const history = sampleHistory({ sessions: 12, seed: 3 });
  const file = exported(history);

  assert.equal(file.formatVersion, 3);
  assert.deepEqual(file.settings, DEFAULT_SETTINGS);

  for (const kind of PUBLIC_KINDS) {
    assert.deepEqual(
      file[kind]?.map(({ id }) => id),
      history[kind].map(({ id }) => id)
    );
  }

  assert.deepEqual(
    file.sessions?.map(({ shots }) => (shots as unknown[]).length),
    history.sessions.map(({ capture }) => unpackShots(capture.shots).length)
  );
});

test('the JSON has the API’s fields: totals, round counts and decimal money', () => {
  const { sessions, firearms, maintenance } = exported({
    sessions: [withShotCount(SESSION, 3)],
    firearms: [
      {
        id: 'f1',
        name: 'Pistol',
        calibre: '4.5 mm',
        type: 'Air pistol',
        openingRoundCount: 100
      }
    ],
    maintenance: [
      {
        id: 'm1',
        firearmId: 'f1',
        date: '2026-11-02',
        kind: 'Service',
        atRoundCount: 104,
        costCents: 6050
      }
    ]
  });

  assert.equal(sessions?.[0]?.total, 27);
  assert.equal((sessions?.[0]?.shots as Fields[])[4]?.isSetAside, true);
  assert.equal(firearms?.[0]?.roundCount, 104);
  assert.equal(maintenance?.[0]?.cost, 60.5);
});

test('a session is exported on the clock of the place where it was shot', () => {
  const away = {
    ...SESSION,
    date: '2026-08-10T18:00:00-07:00',
    day: '2026-08-10',
    timeZone: 'America/Los_Angeles'
  };

  assert.match(
    [...sessionsCsv([away], OPTIONS)].join(''),
    /2026-08-10;18:00:00;/
  );
});
