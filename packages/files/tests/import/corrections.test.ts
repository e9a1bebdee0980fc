import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveImport } from '../../src/import/save-import';
import { undoImport } from '../../src/import/undo-import';
import { openDevice } from '../support/device';

const HEADINGS = 'Fecha;Modalidad;S1;S2;Total;X;Lugar';
const OTHER = '04/05/2018;Standard;80;81;161;1;';
const ROW = '11/05/2019;Standard;90;91;181;4;Madrid';

const writeSheet = (...rows: string[]) => [HEADINGS, ...rows].join('\n');

async function openImported(...rows: string[]) {
  const device = await openDevice();

  await device.importFile(writeSheet(...rows));

  return {
    ...device,
    id: device.listSummaries().at(-1)!.id,
    describe: () =>
      device.listSummaries().map(({ id, cards, notes, ...figures }) => figures)
  };
}

for (const [name, row, isSafe] of [
  ['total', '11/05/2019;Standard;90;93;183;4;Madrid', true],
  ['discipline', '11/05/2019;Fuego Central;90;91;181;4;Madrid', true],
  ['day', '12/05/2019;Standard;90;91;181;4;Madrid', true],
  ['year', '11/05/2020;Standard;90;91;181;4;Madrid', true],
  ['order of day and month', '05/11/2019;Standard;90;91;181;4;Madrid', true],
  ['series', '11/05/2019;Standard;89;92;181;4;Madrid', false],
  ['count of inner tens', '11/05/2019;Standard;90;91;181;5;Madrid', false],
  ['venue', '11/05/2019;Standard;90;91;181;4;Granada', false]
] as const) {
  test(`a row with a corrected ${name} updates its session, until that is undone`, async () => {
    const { store, plan, importFile, id, describe } = await openImported(
      OTHER,
      ROW
    );
    const sheet = writeSheet(OTHER, row);

    await store.update('sessions', id, each => ({ ...each, notes: 'Windy' }));

    const before = store.get('sessions', id);
    const { offers } = await plan([sheet]);
    const result = await importFile(sheet, { corrects: true });
    const again = await plan([sheet]);

    assert.deepEqual(
      offers.map(each => [each.id, each.isSafe]),
      [[id, isSafe]]
    );
    assert.deepEqual([result.added.sessions, result.updatedSessions], [0, 1]);
    assert.deepEqual(describe(), (await openImported(OTHER, row)).describe());
    assert.equal(store.get('sessions', id)?.notes, 'Windy');
    assert.deepEqual([again.offers, again.writes], [[], []]);

    await undoImport(store, result.importedAt);
    assert.deepEqual(store.get('sessions', id), before);
  });
}

const HIGHER = '11/05/2019;Standard;90;93;183;4;Madrid';

test('a changed row that the user calls new is added, and not asked about again', async () => {
  const { plan, importFile, listTotals } = await openImported(OTHER, ROW);

  await importFile(writeSheet(OTHER, HIGHER), { corrects: false });

  assert.deepEqual(listTotals().sort(), [161, 181, 183]);
  assert.deepEqual((await plan([writeSheet(OTHER, HIGHER)])).offers, []);
});

test('after a correction the old sheet changes nothing, and both rows together are two sessions', async () => {
  const { plan, importFile, listTotals } = await openImported(OTHER, ROW);
  const both = writeSheet(OTHER, ROW, HIGHER);

  await importFile(writeSheet(OTHER, HIGHER));
  await importFile(writeSheet(OTHER, ROW));
  assert.deepEqual(listTotals(), [161, 183]);

  await importFile(both);
  assert.deepEqual(listTotals().sort(), [161, 181, 183]);
  assert.deepEqual((await plan([both])).writes, []);
});

test('another sheet replaces nothing unasked, and its equal totals raise no question', async () => {
  const { plan, listTotals } = await openImported(OTHER, ROW);
  const draft = await plan([writeSheet(HIGHER, OTHER.replace('2018', '2017'))]);

  await saveImport(draft);
  assert.equal(draft.offers.length, 1);
  assert.deepEqual(listTotals().sort(), [161, 161, 181, 183]);
});

test('a row that another of the files holds is not gone', async () => {
  const { plan } = await openImported(OTHER, ROW);

  assert.deepEqual(
    (await plan([writeSheet(OTHER, HIGHER), writeSheet(ROW)])).offers,
    []
  );
});

test('what the user changed in the app is replaced only when they tick the row', async () => {
  const { store, plan, id } = await openImported(OTHER, ROW);

  await store.update('sessions', id, each => ({ ...each, venue: 'Mollet' }));

  for (const row of [ROW, HIGHER]) {
    const { offers } = await plan([writeSheet(OTHER, row)]);

    assert.deepEqual(
      offers.map(({ fields, isSafe }) => [fields.includes('venue'), isSafe]),
      [[true, false]]
    );
  }
});

for (const [row, expected] of [
  ['01/04/2026;SK;550;61', '2026-04-01 550 6100'],
  ['02/04/2026;SK;500;61', '2026-04-02 500 6100'],
  ['01/04/2026;SK;500;65', '2026-04-01 500 6500']
]) {
  test(`a purchase corrected to ${row} counts once, until that is undone`, async () => {
    const { store, plan, importFile } = await openDevice();
    const start = 'Fecha;Marca;Cantidad;Importe\n01/03/2025;SK;100;12\n';
    const describe = () =>
      store
        .list('purchases')
        .map(each => `${each.date} ${each.quantity} ${each.totalPriceCents}`)
        .sort()
        .slice(1);

    await importFile(`${start}01/04/2026;SK;500;61`);

    const { importedAt } = await importFile(start + row, { corrects: true });
    const again = await plan([start + row]);

    assert.deepEqual(
      [describe(), again.offers, again.writes],
      [[expected], [], []]
    );

    await undoImport(store, importedAt);
    assert.deepEqual(describe(), ['2026-04-01 500 6100']);
  });
}

test('a corrected purchase beside its old row is two purchases', async () => {
  const { store, plan, importFile } = await openDevice();
  const write = (...quantities: number[]) =>
    [
      'Fecha;Marca;Cantidad',
      ...quantities.map(each => `01/04/2026;SK;${each}`)
    ].join('\n');

  await importFile(write(500));
  await importFile(write(550), { corrects: true });
  await importFile(write(500, 550));

  assert.deepEqual(
    store
      .list('purchases')
      .map(each => each.quantity)
      .sort(),
    [500, 550]
  );
  assert.deepEqual((await plan([write(500, 550)])).writes, []);
});
