import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { buildCostLedger } from '@shooting/domain/costs/cost-report';
import { accountJson } from '@shooting/domain/export/account-json';
import { buildGearIndex } from '@shooting/domain/gear/gear-index';
import { buildGearUsage } from '@shooting/domain/gear/gear-usage';
import { getStock } from '@shooting/domain/gear/stock';
import { toJson } from '@shooting/domain/json';
import { buildQuotaLedger } from '@shooting/domain/licences/quota-ledger';
import { listLimitStandings } from '@shooting/domain/licences/standings';
import { BUILT_IN } from '@shooting/domain/disciplines/built-in';
import { getLevel } from '@shooting/domain/progress/level';
import { getResults, buildProgress } from '@shooting/domain/progress/progress';
import { importedSessionId } from '@shooting/domain/schemas/derived-ids';
import { KINDS, type Entity, type Kind } from '@shooting/domain/schemas/kinds';
import { settingsFrom } from '@shooting/domain/schemas/settings.schema';
import { toggleWarmup } from '@shooting/domain/scoreboard/shot-edits';
import type { RecordStore } from '@shooting/sync/store/record-store';
import {
  listSampleRecords,
  sampleHistory
} from '@shooting/testing/sample/sample-history';
import { sortBy } from 'es-toolkit/array';
import fc from 'fast-check';
import { findCardHolder } from '../../src/import/add-cards';
import { readImportHistory } from '../../src/import/import-draft';
import { replaceIds } from '@shooting/domain/changes/record-ids';
import { undoImport } from '../../src/import/undo-import';
import { openDevice } from '../support/device';
import { findProblem, read, readCards, TODAY } from '../support/read';
import { openSyncedAccount } from '../support/synced-account';

// Release 0.2 wrote these, all from one phone. Never remake them.
const load = (path: string) =>
  gunzipSync(readFileSync(new URL(path, import.meta.url))).toString();
const loadExport = (name: string) => load(`../fixtures/${name}.gz`);
const loadOld = (name: string): unknown =>
  JSON.parse(
    load(`../../../../apps/server/tests/fixtures/${name}-0.2.json.gz`)
  );
const openOldPhone = () =>
  openDevice(
    'user',
    new Map(Object.entries(loadOld('phone') as Record<string, string>))
  );

function exportAccount(store: RecordStore): string {
  return [
    ...accountJson({
      email: 'shooter@example.com',
      exportedAt: `${TODAY}T10:00:00Z`,
      settings: settingsFrom(store.list('settings')),
      summaries: store.summaries.all(),
      list: kind => store.list(kind)
    })
  ].join('');
}

function listRecords(store: RecordStore, newIds = new Map<string, string>()) {
  return Object.fromEntries(
    KINDS.filter(kind => kind !== 'imports').map(kind => [
      kind,
      sortBy(replaceIds(store.list(kind), newIds), ['id'])
    ])
  ) as {
    [K in Kind]: Entity<K>[];
  };
}

function deriveFigures(store: RecordStore) {
  const records = listRecords(store);
  const summaries = store.summaries.all();
  const index = buildGearIndex(records, buildGearUsage(summaries));

  return toJson({
    level: getLevel(
      getResults(buildProgress(summaries), '10m-air-pistol'),
      BUILT_IN['10m-air-pistol']
    )?.percent,
    stock: records.purchases.map(lot => getStock(index, lot, TODAY)),
    allowances: records.licences.map(licence =>
      listLimitStandings(buildQuotaLedger(index, licence), TODAY)
    ),
    costs: buildCostLedger(index).getTotal({ from: '2000-01-01', to: TODAY })
  });
}

function listScores(store: RecordStore) {
  return store.summaries
    .all()
    .filter(each => each.disciplineCode)
    .map(each =>
      [
        each.day,
        each.disciplineCode,
        each.total,
        each.innerTens,
        each.shotCount,
        each.warmupShots,
        each.potential,
        store.get('sessions', each.id)?.notes
      ].join()
    )
    .sort();
}

test('an export holds the kinds that the API does not show', async () => {
  const [old, fresh] = [await openOldPhone(), await openDevice()];

  await fresh.importFile(exportAccount(old.store));
  assert.deepEqual(
    fresh.store
      .list('dismissals')
      .map(
        ({ sessionIds: [id = ''] }) =>
          fresh.store.summaries.get(id)?.warmupShots
      ),
    [20]
  );
});

test('an export, imported on another server, gives the same records, level, stock, allowances and costs', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.integer({ min: 0, max: 60 }),
      fc.string({ unit: 'grapheme' }),
      async (seed, sessions, notes) => {
        const { store } = await openDevice();
        const openPhone = await openSyncedAccount();
        const [importer, second] = [await openPhone(), await openPhone()];

        await store.saveMany(
          listSampleRecords(sampleHistory({ sessions, seed, today: TODAY }))
        );

        for (const { id } of store.summaries.all().slice(0, 5)) {
          await store.update('sessions', id, session => ({
            ...toggleWarmup(session, 0),
            notes: `${notes}\n]}`,
            isMatch: true,
            rank: 2
          }));
        }

        await importer.importFile(exportAccount(store));
        await importer.sync();
        await second.sync();

        const newIds = new Map(
          store.summaries
            .all()
            .flatMap(({ id, via, cards: [card] = [] }) =>
              via === 'provider' && card
                ? [
                    [
                      id,
                      importedSessionId(importer.userId, card.source, card.id)
                    ] as const
                  ]
                : []
            )
        );

        assert.deepEqual(
          { ...listRecords(second.store), settings: [] },
          { ...listRecords(store, newIds), settings: [] }
        );
        assert.deepEqual(
          settingsFrom(second.store.list('settings')),
          settingsFrom(store.list('settings'))
        );
        assert.deepEqual(deriveFigures(second.store), deriveFigures(store));
        assert.deepEqual(
          (await second.plan([exportAccount(store)])).writes,
          []
        );
      }
    ),
    { seed: 17, numRuns: 12 }
  ));

test('a restore that is undone goes from every device, and can be made again', async () => {
  const openPhone = await openSyncedAccount();
  const [phone, second] = [await openPhone(), await openPhone()];
  const { importedAt } = await phone.importFile(loadExport('account-0.2.json'));
  const restored = listRecords(phone.store);
  const syncBoth = () => phone.sync().then(second.sync);

  await syncBoth();
  await undoImport(phone.store, importedAt);
  await syncBoth();
  assert.deepEqual(Object.values(listRecords(second.store)).flat(), []);

  await phone.importFile(loadExport('account-0.2.json'));
  await syncBoth();
  assert.deepEqual(listRecords(second.store), restored);
});

test('into its own account an export adds nothing twice, and overwrites no edit or deletion', async () => {
  const { store, plan } = await openOldPhone();
  const exports = [exportAccount(store), loadExport('account-0.2.json')];
  const [edited, deleted] = store.summaries.all();

  await store.update('sessions', edited!.id, session => ({
    ...session,
    notes: 'Newer'
  }));
  await store.remove('sessions', deleted!.id);

  for (const text of exports) {
    const { writes, skipped } = await plan([text]);

    assert.deepEqual([writes, skipped.deleted], [[], 1]);
  }
});

test('the JSON export of 0.2 restores what its phone shows, also when reformatted', async () => {
  const old = await openOldPhone();
  const text = loadExport('account-0.2.json');

  for (const spelling of [text, JSON.stringify(JSON.parse(text), null, 2)]) {
    const { store, importFile } = await openDevice();

    await importFile(spelling);
    assert.deepEqual(listScores(store), listScores(old.store));
    assert.deepEqual(deriveFigures(store), deriveFigures(old.store));
  }
});

test('an export restores a year that a new entry may not have', async () => {
  const { store, importFile } = await openDevice();

  await importFile(
    loadExport('account-0.2.json').replace(
      /("expiryDate":\s*")\d{4}/g,
      (_, start) => `${start}9999`
    )
  );

  assert.match(store.list('licences')[0]?.expiryDate ?? '', /^9999-/);
});

test('an export that is cut off is refused, and a damaged record is counted', async () => {
  const text = loadExport('account-0.2.json');
  const file = await read(text.replace('"quantity":', '"quantity":-'));

  assert.deepEqual(await findProblem(text.split('\n').slice(0, 5).join('\n')), {
    code: 'damaged'
  });
  assert.equal(file.kind === 'account' && file.invalidCount, 1);
});

test('the two CSV tables of 0.2 complete each other in either order, and add nothing to their own account', async () => {
  const old = await openOldPhone();
  const tables = [loadExport('sessions-0.2.csv'), loadExport('shots-0.2.csv')];

  for (const order of [tables, [...tables].reverse()]) {
    const { store, importFile, plan } = await openDevice();

    for (const table of order) {
      await importFile(table);
    }

    assert.deepEqual(listScores(store), listScores(old.store));
    assert.deepEqual((await plan(tables)).writes, []);
  }

  assert.deepEqual((await old.plan(tables)).writes, []);
});

test('the files that 0.2 imported change nothing, and its deleted card is known as deleted', async () => {
  const { store, plan } = await openOldPhone();
  const [first = '', second = '', deleted = ''] = (
    loadOld('shown') as { files: { text: string }[] }
  ).files.map(({ text }) => text);
  const [card] = (await readCards(deleted)).cards;

  assert.deepEqual((await plan([first, second])).writes, []);
  assert.equal(
    findCardHolder(card!, 'range-file', readImportHistory(store, 'user'))
      ?.isDeleted,
    true
  );
});
