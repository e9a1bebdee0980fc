import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { carryOver } from '@shooting/sync/store/carry-over';
import { makeSession } from '@shooting/testing/sample/session-fields';
import { saveImport } from '../../src/import/save-import';
import { undoImport } from '../../src/import/undo-import';
import { openDevice } from '../support/device';

const LOG =
  'Fecha;Modalidad;Total;Arma\n11/05/2019;Standard;528-4x;Pardini SP\n11/05/2019;Standard;528-4x;pardini sp\n';
const PURCHASES =
  'Fecha;Marca;Calibre;Cantidad;Importe\n01/03/2026;SK Standard;.22 LR;1.000;"120,50 €"\n01/04/2026;SK Standard;.22;500;61\n';

test('two identical rows are two sessions, and a longer copy adds only its new rows', async () => {
  const { store, importFile, listSummaries, listTotals } = await openDevice();

  assert.deepEqual((await importFile(LOG)).added, { sessions: 2, firearms: 1 });

  const [first, second] = listSummaries();

  assert.deepEqual(
    [first?.source, first?.innerTens, first?.shotCount],
    ['manual', 4, 60]
  );
  await store.remove('sessions', second!.id);
  await importFile(LOG.replace('\n', '\n04/05/2019;Standard;519;\n'));
  assert.deepEqual(listTotals(), [519, 528]);
});

test('inner tens for a whole row are kept beside its series, and given to no stage', async () => {
  const { importFile, listSummaries } = await openDevice();

  await importFile(
    'Date,Discipline,Series,X\n2019-05-11,25m Pistol,90 91 92 93 94 95,7'
  );

  const [{ total, innerTens, series, stageInnerTens }] = listSummaries() as [
    ReturnType<typeof listSummaries>[0]
  ];

  assert.deepEqual([total, innerTens, stageInnerTens], [555, 7, undefined]);
  assert.equal(
    series.map(({ stage, shots }) => `${stage}:${shots}`).join(),
    '0:10,0:10,0:10,1:10,1:10,1:10'
  );
});

test('purchases come in once, also beside one that was typed', async () => {
  const { store, importFile } = await openDevice();
  const ammoProfileId = randomUUID();

  await store.save('ammo', ammoProfileId, {
    name: 'SK standard',
    calibre: '.22 LR'
  });
  await store.save('purchases', randomUUID(), {
    ammoProfileId,
    date: '2026-04-01',
    quantity: 500
  });
  await importFile(PURCHASES);

  assert.equal((await importFile(PURCHASES)).skipped.known, 2);
  assert.deepEqual(
    store
      .list('purchases')
      .map(each => [each.ammoProfileId, each.quantity, each.totalPriceCents]),
    [
      [ammoProfileId, 500, undefined],
      [ammoProfileId, 1000, 12_050]
    ]
  );
});

test('what was deleted for good stays deleted in the account that a store is carried over to', async () => {
  const [lost, fresh] = [await openDevice('lost'), await openDevice('fresh')];

  await saveImport(await lost.plan([LOG, PURCHASES]));

  const { id } = lost.listSummaries()[0]!;

  await lost.store.remove('sessions', id);
  await lost.store.deleteForGood('sessions', [id]);
  await lost.store.remove('purchases', lost.store.list('purchases')[0]!.id);
  await carryOver({ ...lost, userId: 'lost' }, { ...fresh, userId: 'fresh' });

  assert.deepEqual((await fresh.plan([LOG, PURCHASES])).writes, []);
});

test('Undo takes out all of an import but the gear that other sessions now use', async () => {
  const { store, plan, importFile, listTotals } = await openDevice();
  const { importedAt } = await saveImport(await plan([LOG, PURCHASES]));
  const count = () =>
    (['firearms', 'ammo', 'purchases'] as const).map(
      kind => store.list(kind).length
    );

  await importFile(
    'Fecha;Modalidad;Total;Arma\n12/05/2020;Standard;540;Pardini SP'
  );
  await undoImport(store, importedAt);
  assert.deepEqual([listTotals(), count()], [[540], [1, 0, 0]]);

  await saveImport(await plan([LOG, PURCHASES]));
  assert.deepEqual(
    [listTotals(), count()],
    [
      [528, 528, 540],
      [1, 1, 2]
    ]
  );
});

test('Undo keeps the gear of a deleted session, and a session’s second lot', async () => {
  const { store, plan } = await openDevice();
  const { importedAt } = await saveImport(await plan([LOG, PURCHASES]));
  const [[firearm], [lot]] = [store.list('firearms'), store.list('purchases')];
  const deletedId = randomUUID();
  const otherLots = [{ ammoLotId: lot!.id, rounds: 5 }];

  await store.save('sessions', randomUUID(), makeSession({ otherLots }));
  await store.save(
    'sessions',
    deletedId,
    makeSession({ firearmId: firearm!.id })
  );
  await store.remove('sessions', deletedId);
  await undoImport(store, importedAt);

  assert.deepEqual(
    [store.list('firearms'), store.list('purchases')],
    [[firearm], [lot]]
  );
});

test('an import that is cancelled half-way leaves nothing', async () => {
  const { store, plan, listTotals } = await openDevice();
  const draft = await plan([LOG + '12/05/2019;Standard;530;\n'.repeat(500)]);
  let written = 0;

  await assert.rejects(
    saveImport(draft, {
      async pause(share) {
        written = listTotals().length;
        assert(share < 0.5, 'Cancelled');
      }
    }),
    /Cancelled/
  );
  assert(written > 0);
  assert.deepEqual([listTotals(), store.list('firearms')], [[], []]);
});
