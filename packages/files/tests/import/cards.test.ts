import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { BUILT_IN } from '@shooting/domain/disciplines/built-in';
import { upgradeSession } from '@shooting/domain/migrations/session-format-1';
import { importedSessionId } from '@shooting/domain/schemas/derived-ids';
import { findPair } from '@shooting/domain/scoreboard/duplicates';
import { mergeSessions } from '@shooting/domain/scoreboard/merge';
import {
  toggleWarmup,
  withShotCount
} from '@shooting/domain/scoreboard/shot-edits';
import { packShots } from '@shooting/domain/sessions/packed-shots';
import { readShots } from '@shooting/domain/sessions/shot-roles';
import {
  fireSpiral,
  writeMeytonXml,
  writeTargetScanCsv
} from '@shooting/testing/files/maker-files';
import { writeMeytonPdf } from '@shooting/testing/files/score-card-pdf';
import {
  AIR_PISTOL,
  finishedRows,
  RAPID,
  rowText,
  shotRows,
  SIGHTERS
} from '@shooting/testing/files/siusdata-text';
import { listPastImports } from '../../src/import/past-imports';
import { saveImport } from '../../src/import/save-import';
import { undoImport } from '../../src/import/undo-import';
import { openDevice, toSession } from '../support/device';
import { readCards } from '../support/read';

const ROWS = [...shotRows(5, SIGHTERS), ...shotRows(30)];
const PRECISION = ROWS.join('\n');
const BEGUN = ROWS.slice(0, 15).join('\n');
const DUEL = shotRows(30, RAPID).join('\n');

async function openWith(content: string) {
  const device = await openDevice();
  const {
    sessionIds: [id = ''],
    importedAt
  } = await device.importFile(content);

  return { ...device, id, importedAt };
}

test('a card becomes a scoreboard session on the range’s clock', async () => {
  const [summary] = (await openWith(PRECISION)).listSummaries();

  assert.equal(summary?.source, 'scoreboard');
  assert.equal(summary.shotAt, Date.parse('2026-03-10T09:43:20+01:00'));
  assert.deepEqual(
    [summary.total, summary.warmupShots, summary.series.length],
    [270, 5, 6]
  );
  assert.equal(summary.rhythm?.meanSec, 20);
});

test('only a card of the last week is written as news', async () => {
  const { store, importFile } = await openDevice();
  const causes: string[] = [];

  store.subscribe(
    ({ cause, changed }) =>
      changed.some(({ kind }) => kind === 'sessions') && causes.push(cause)
  );
  await importFile(PRECISION, { day: '2026-11-20' });
  await importFile(DUEL, { day: '2026-11-28' });

  assert.deepEqual(causes, ['undo', 'save']);
  assert.deepEqual(
    store.summaries.all().map(({ cards }) => cards?.[0]?.isBackfill),
    [undefined, true]
  );
});

test('importing twice adds nothing, whatever date is given, and devices agree on the id', async () => {
  const { importFile, id } = await openWith(PRECISION);
  const { sessionIds, skipped } = await importFile(PRECISION, {
    day: '2025-03-10'
  });

  assert.deepEqual([sessionIds, skipped.known], [[], 1]);
  assert.equal((await openWith(BEGUN)).id, id);
});

test('a longer file updates in place under the edits, and a shorter one changes nothing', async () => {
  const { store, importFile, listSummaries, id } = await openWith(BEGUN);

  await store.update('sessions', id, session => ({
    ...toggleWarmup(session, 5),
    notes: 'Windy'
  }));

  assert.equal((await importFile(PRECISION)).updatedSessions, 1);
  assert.equal((await importFile(BEGUN)).updatedSessions, 0);
  assert.equal(store.get('sessions', id)?.notes, 'Windy');
  assert.deepEqual(
    listSummaries().map(each => [each.warmupShots, each.scoredShots]),
    [[6, 29]]
  );
});

test('the shots of a longer file replace the rounds that the user added for them', async () => {
  const { store, importFile, listSummaries, id } = await openWith(BEGUN);

  await store.update('sessions', id, session => withShotCount(session, 35));
  await importFile(PRECISION);

  assert.deepEqual(
    listSummaries().map(each => [each.scoredShots, each.shotCount]),
    [[30, 35]]
  );
});

test('a stage that a longer file adds follows the date given at the first import', async () => {
  const { importFile, listSummaries } = await openDevice();

  await importFile(PRECISION, { day: '2025-03-10' });
  await importFile(`${PRECISION}\n${DUEL}`);

  const [match] = listSummaries();

  assert.deepEqual([match?.total, match?.day], [570, '2025-03-10']);
  assert.equal(match?.lastShotAt, Date.parse('2025-03-11T10:34:40+01:00'));
});

test('edits follow their shots when the jury annuls an earlier one', async () => {
  const { store, importFile, id } = await openWith(shotRows(10).join('\n'));

  await store.update('sessions', id, session => withShotCount(session, 9));
  await importFile(
    [rowText({ editMark: 2 }), ...shotRows(10).slice(1)].join('\n')
  );

  assert.equal(readShots(store.get('sessions', id)!).roles.indexOf('aside'), 8);
});

test('the halves of a match join in either order, and neither file adds anything later', async () => {
  for (const order of [
    [PRECISION, DUEL],
    [DUEL, PRECISION]
  ]) {
    const { plan, listSummaries } = await openDevice();

    await saveImport(await plan(order));

    const [match, extra] = listSummaries();

    assert.deepEqual((await plan([...order, order.join('\n')])).writes, []);
    assert.deepEqual(
      [match?.total, match?.day, extra],
      [570, '2026-03-10', undefined]
    );
    assert.equal(
      match?.series.map(({ stage }) => stage).join(''),
      '000000111111'
    );
  }
});

test('two precision stages, another shooter’s half and halves with no start number stay apart', async () => {
  const { importFile, listTotals } = await openWith(PRECISION);

  for (const values of [
    { day: 69 },
    { ...RAPID, startNumber: 8, lane: 4 },
    { startNumber: 0, lane: 5 },
    { ...RAPID, startNumber: 0, lane: 6 }
  ]) {
    await importFile(shotRows(30, values).join('\n'));
  }

  assert.equal(listTotals().length, 5);
});

test('undoing the import of either half leaves the other', async () => {
  for (const [undone, total, day] of [
    [0, 300, '2026-03-11'],
    [1, 270, '2026-03-10']
  ] as const) {
    const { store, importFile, listSummaries, listTotals } = await openDevice();
    const imports = [await importFile(PRECISION), await importFile(DUEL)];

    await undoImport(store, imports[undone]!.importedAt);
    assert.deepEqual(
      listSummaries().map(each => [each.total, each.day]),
      [[total, day]]
    );

    await importFile([PRECISION, DUEL][undone]!);
    assert.deepEqual(listTotals(), [570]);
  }
});

test('a miss that an official inserts later fills its own series and has no time', async () => {
  const miss = {
    primary: '0',
    secondary: '0',
    x: '0',
    y: '0',
    demo: 1,
    second: 40_000
  };
  const [summary] = (
    await openWith([...finishedRows(10).slice(1), rowText(miss)].join('\n'))
  ).listSummaries();

  assert.deepEqual(
    summary?.series.map(({ total }) => total),
    [36, 45]
  );
  assert.equal(summary.positionedShots, 9);
  assert.equal(summary.rhythm?.meanSec, 20);
});

test('a card past the limit of a session is refused by name', async () => {
  const rows = Array.from({ length: 1001 }, (_, second) => rowText({ second }));

  await assert.rejects(openWith(rows.join('\n')), {
    problem: { code: 'too-many-shots' }
  });
});

test('importing any of its cards splits a session that release 0.2 merged', async () => {
  const text = [
    ...finishedRows(60, AIR_PISTOL),
    ...finishedRows(40, {
      ...AIR_PISTOL,
      second: 64_800,
      primary: '10',
      secondary: '10.1',
      x: '7.00000'
    })
  ].join('\n');
  const sessions = (await readCards(text)).cards.map(toSession);
  const key = sessions[0]?.cards?.[0]?.id ?? '';
  const yearMs = 365 * 86_400_000;
  const startedAt = Date.parse(sessions[0]?.date ?? '') - yearMs;
  const shots = sessions.flatMap((each, at) =>
    readShots(each).shots.map(shot => ({
      ...shot,
      seriesNo: shot.seriesNo + 6 * at,
      firedAt: shot.firedAt! - yearMs
    }))
  );
  const annotations = { notes: 'New grip', firearmId: randomUUID() };
  const merged = upgradeSession({
    ...annotations,
    disciplineCode: '10m-air-pistol',
    date: new Date(startedAt).toISOString(),
    day: '2025-03-10',
    source: 'scoreboard',
    origin: {
      provider: 'range-file',
      externalId: key,
      parts: [{ key, startNumber: 7, startedAt, fileRows: 100, shots: 100 }]
    },
    shots: packShots(shots),
    extraWarmupRounds: 5
  });

  for (const only of [0, 1, undefined]) {
    const { store, importFile, listSummaries, listTotals } = await openDevice();

    await store.save(
      'sessions',
      importedSessionId('user', 'range-file', key),
      merged
    );

    const { importedAt } = await importFile(text, { only });

    assert.deepEqual((await importFile(text)).sessionIds, []);
    assert.deepEqual(
      listSummaries().map(({ id, total, day, firearmId, warmupShots }) => ({
        total,
        day,
        warmupShots,
        firearmId,
        notes: store.get('sessions', id)?.notes
      })),
      [
        { total: 540, day: '2025-03-10', warmupShots: 5, ...annotations },
        { total: 400, day: '2025-03-10', warmupShots: 0, ...annotations }
      ]
    );

    await undoImport(store, importedAt);
    assert.deepEqual(listTotals(), [940]);
  }
});

test('of the files that a range writes after every shot, the fullest counts, and no name is stored', async () => {
  const { store, plan, listSummaries } = await openDevice();

  await saveImport(
    await plan([10, 40, 25].map(count => writeMeytonXml(fireSpiral(count))))
  );

  assert.deepEqual(
    listSummaries().map(each => [each.shotCount, each.series.length]),
    [[40, 4]]
  );
  assert.doesNotMatch(JSON.stringify(store.list('sessions')), /Shooter/);
});

test('holes that one scan lists best first do not make a best series', async () => {
  const { importFile, listSummaries } = await openDevice();

  await importFile(writeTargetScanCsv(fireSpiral(40), 20), {
    discipline: BUILT_IN['10m-air-pistol']
  });

  assert.deepEqual(
    listSummaries()[0]?.series.map(({ shots }) => shots),
    [20, 20]
  );
});

test('an undone import can be made again, is not among the deleted sessions, and needs no journal', async () => {
  const { store, importFile, id, importedAt, listTotals } =
    await openWith(PRECISION);
  const other = await openDevice();

  await other.store.save('sessions', id, store.get('sessions', id)!);
  assert.deepEqual(listPastImports([], other.listSummaries()), [
    {
      importedAt,
      added: { sessions: 1 },
      updatedSessions: 0,
      updatedPurchases: 0
    }
  ]);
  await undoImport(other.store, importedAt);
  await undoImport(store, importedAt);

  assert.deepEqual([listTotals(), other.listTotals()], [[], []]);
  assert.equal(
    (await importFile(PRECISION, { day: '2025-03-10' })).added.sessions,
    1
  );
  assert.equal(store.get('sessions', id)?.day, '2025-03-10');
});

test('a PDF and a data file of one card are duplicates, and undoing either import parts them again', async () => {
  const hits = fireSpiral(40);

  for (const undone of [0, 1]) {
    const { store, importFile, listSummaries } = await openDevice();
    const imports = [
      await importFile(await writeMeytonPdf(hits)),
      await importFile(writeMeytonXml(hits))
    ];
    const [a, b] = listSummaries();
    const { kept, extra } = findPair(a!, b!)!;
    const merged = mergeSessions(
      store.get('sessions', kept.id)!,
      store.get('sessions', extra.id)!
    );

    assert.equal(kept.cards?.[0]?.source, 'meyton-xml');
    await store.saveMany([
      { kind: 'sessions', id: kept.id, data: merged.kept },
      { kind: 'sessions', id: extra.id, data: merged.extra },
      { kind: 'sessions', id: extra.id, data: null }
    ]);
    await undoImport(store, imports[undone]!.importedAt);

    assert.deepEqual(
      listSummaries().map(({ cards }) => cards?.map(({ source }) => source)),
      [[undone ? 'meyton-pdf' : 'meyton-xml']]
    );
  }
});
