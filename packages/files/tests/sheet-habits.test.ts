import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  findShotCountInName,
  guessDisciplineByName
} from '../src/cards/discipline-names';
import { openDevice } from './support/device';

async function importSheet(text: string) {
  const { importFile, listSummaries } = await openDevice();

  await importFile(text);

  return listSummaries().map(({ total, shotCount, innerTens }) =>
    [total, shotCount, innerTens || '-'].join(' ')
  );
}

/** Headings and cells after the date and the discipline, and the total, shots and inner tens. */
const COLUMNS = [
  ['Total precisión;Total duelo;Total', '273;282;555', '555 60 -'],
  [
    'Precisión;;;Total;Duelo;;;Total;TOTAL;X',
    '90;91;92;273;93;94;95;282;555;7',
    '555 60 7'
  ],
  ['S1;X;S2;X;Total;X', '90;1;91;2;181;3', '181 20 3'],
  ['Puntos ranking;Puntos liga;Resultado', '25;12;560', '560 60 -'],
  ['Result;Score', 'Won;560', '560 60 -'],
  ['10;9;8;7;Total', '20;25;10;5;540', '540 60 -'],
  ['Puntos/disparo;Disparos;Puntos', '9,3;40;372', '372 40 -'],
  ['Score (40 shots);Points per shot', '372;9.3', '372 40 -'],
  ['Total;Competición;Puesto', '560;Sí;3º', '560 60 -'],
  ['Total', '372/400', '372 40 -'],
  ['Total', '528/600 (4x)', '528 60 4'],
  ['Total', '528/4', '528 60 4'],
  ['Total', '528 pts', '528 60 -'],
  ['Total', '528x4', '528 60 4'],
  ['Total', '528,4x', '528 60 4'],
  ['Total', '528–4x', '528 60 4']
];

for (const [headings, cells, expected] of COLUMNS) {
  test(`${cells} under ${headings} is ${expected}`, async () => {
    assert.deepEqual(
      await importSheet(
        `Día;Fecha;Modalidad;${headings}\nSábado;11/05/2019;Fuego Central;${cells}`
      ),
      [expected]
    );
  });
}

test('a first row with no result is no heading, and a formula’s zero is no session', async () => {
  assert.deepEqual(
    await importSheet(
      '11/05/2019;Standard;DNS;\n12/05/2019;Standard;530;5\n13/05/2019;Standard;531;6\n14/05/2019;Standard;0;0'
    ),
    ['530 60 5', '531 60 6']
  );
});

test('a count of shots is found anywhere in a name, and other numbers are left', () => {
  const counts = {
    'Fuego central (30+30)': 60,
    'LG 40 Training': 40,
    'LP40 (Liga)': 40,
    AP40W: 40,
    'Pistola aire 40 disp.': 40,
    'Air pistol 40-shot': 40,
    'Pistola aire 2019/20': undefined,
    'Pistola aire Sub-20': undefined,
    'Standard 150+20+10': undefined
  };

  for (const [name, count] of Object.entries(counts)) {
    assert.equal(findShotCountInName(name), count, name);
  }
});

test('a name that only resembles a discipline’s is asked about', () => {
  for (const name of ['Pistola Grueso Calibre', 'Air rifle 3P']) {
    assert.equal(guessDisciplineByName(name), null, name);
  }
});

test('a purchase costs its total, not the price of a box or the year’s sum', async () => {
  const { store, importFile } = await openDevice();

  await importFile(
    'Fecha;Marca;Cantidad;Precio;Total acumulado;Total\n01/03/2026;SK;500;6,10;300;61'
  );
  assert.equal(store.list('purchases')[0]?.totalPriceCents, 6100);
});

test('a session of two lots in the app’s own table makes no ammunition of both names', async () => {
  const { store, importFile } = await openDevice();

  await importFile(
    `Date,Discipline,Total,Ammunition,Session id\n2026-03-01,Standard,540,SK | Eley,${randomUUID()}`
  );
  assert.deepEqual(
    store.list('ammo').map(({ name }) => name),
    ['SK']
  );
});
