import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import type { RecordStore } from '@shooting/sync/store/record-store';
import { shotRows } from '@shooting/testing/files/siusdata-text';
import {
  changeParts,
  readJournal,
  saveJournal
} from '../../src/import/import-journal';
import { listPastImports } from '../../src/import/past-imports';
import { saveImport } from '../../src/import/save-import';
import { tidyJournals } from '../../src/import/tidy-journals';
import { undoImport } from '../../src/import/undo-import';
import { openDevice } from '../support/device';
import { openSyncedAccount } from '../support/synced-account';

const SHEETS = [
  'Fecha;Modalidad;Total;Arma\n11/05/2019;Standard;528;Pardini SP',
  'Fecha;Marca;Cantidad\n01/03/2026;SK Standard;500'
];

const writeCard = (shots: number) => `${shotRows(shots, {}).join('\n')}\n`;
const listPast = (store: RecordStore) =>
  listPastImports(store.list('imports'), store.summaries.all());
const countRecords = (store: RecordStore) =>
  (['sessions', 'firearms', 'ammo', 'purchases'] as const).map(
    kind => store.list(kind).length
  );

test('another device undoes all of an import, and a third can make it again', async () => {
  const signIn = await openSyncedAccount();
  const [first, second, third] = [
    await signIn(),
    await signIn(),
    await signIn()
  ];

  await first.importFile(writeCard(30));

  const before = first.store.list('sessions');
  const { importedAt } = await saveImport(
    await first.plan([...SHEETS, writeCard(60)])
  );

  await first.sync().then(second.sync);
  assert.deepEqual(listPast(second.store)[0], {
    importedAt,
    added: { sessions: 1, firearms: 1, ammo: 1, purchases: 1 },
    updatedSessions: 1,
    updatedPurchases: 0
  });

  await undoImport(second.store, importedAt);
  await second.sync().then(third.sync);
  assert.deepEqual(third.store.list('sessions'), before);
  assert.deepEqual(countRecords(third.store), [1, 0, 0, 0]);
  assert.equal(listPast(third.store).length, 1);

  await saveImport(await third.plan(SHEETS));
  assert.deepEqual(countRecords(third.store), [2, 1, 1, 1]);
});

test('two devices that undo one import while apart have no conflict', async () => {
  const signIn = await openSyncedAccount();
  const [first, second] = [await signIn(), await signIn()];
  const { importedAt } = await saveImport(await first.plan(SHEETS));

  await first.sync().then(second.sync);
  await undoImport(first.store, importedAt);
  await undoImport(second.store, importedAt);
  await first.sync().then(second.sync).then(first.sync);

  for (const { store } of [first, second]) {
    assert.deepEqual(
      [countRecords(store), listPast(store), [...store.database.conflictKeys]],
      [[0, 0, 0, 0], [], []]
    );
  }
});

test('a journal that is too large for one record reaches another device whole', async () => {
  const signIn = await openSyncedAccount();
  const [first, second] = [await signIn(), await signIn()];
  const ids = Array.from({ length: 10_000 }, () => randomUUID());
  const notes = '€'.repeat(10_000);

  await saveJournal(first.store, 1, {
    added: { sessions: ids },
    updated: ids
      .slice(0, 30)
      .map(id => ({ kind: 'sessions', id, before: { notes }, after: {} })),
    restored: ids
  });
  await first.sync().then(second.sync);

  const { added, updated, restored } = readJournal(second.store, 1);

  assert.deepEqual(
    [added.sessions?.length, updated.length, restored.length],
    [10_000, 30, 10_000]
  );
});

test('no journal keeps the shots of a session that is deleted for good', async () => {
  const { store, importFile } = await openDevice();

  await importFile(writeCard(30));

  const { sessionIds } = await importFile(writeCard(60));
  const holdsShots = () =>
    JSON.stringify(store.list('imports')).includes('capture');

  await store.remove('sessions', sessionIds[0]!);
  await tidyJournals(store);
  assert(holdsShots());

  await store.deleteForGood('sessions', sessionIds);
  await tidyJournals(store);
  assert(!holdsShots());
});

test('journals that a device kept as local values still undo and free their records', async () => {
  const { store, importFile } = await openDevice();

  await undoImport(store, (await importFile(SHEETS[1]!)).importedAt);

  const { importedAt } = await importFile(SHEETS[0]!);

  await store.local.set('imports', [{ importedAt }]);
  await store.local.set(
    `imports/${importedAt}`,
    readJournal(store, importedAt)
  );
  await store.local.set(
    'imports/undone',
    store.list('imports').flatMap(({ undone = [] }) => undone)
  );
  await changeParts(store, () => null);

  await tidyJournals(store);
  await undoImport(store, importedAt);
  await importFile(SHEETS[1]!);
  assert.deepEqual(countRecords(store), [0, 0, 1, 1]);
  assert.equal(store.local.get('imports'), undefined);
});
