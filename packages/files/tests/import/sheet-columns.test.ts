import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { toCsv } from '@shooting/domain/export/csv';
import { sessionsCsv } from '@shooting/domain/export/session-tables';
import type { Purchase } from '@shooting/domain/gear/gear-records';
import {
  findNamedLicence,
  findNamedPermitId
} from '../../src/import/named-licence';
import { openDevice } from '../support/device';

const PERMIT = { basis: 'permit', quantity: 5000, number: '12/345' } as const;
const LICENCE = {
  id: randomUUID(),
  class: 'F' as const,
  number: '0077',
  issueDate: '2020-01-01',
  expiryDate: '2030-01-01',
  extraLimits: [
    { ...PERMIT, id: 'first', from: '2025-01-01', to: '2025-12-31' },
    { ...PERMIT, id: 'renewed', from: '2026-01-01', to: '2026-12-31' }
  ]
};

async function importPurchases(sheet: string) {
  const { store, importFile } = await openDevice();

  await store.save('licences', LICENCE.id, LICENCE);
  await importFile(sheet);

  return store;
}

test('a purchase keeps its shop and what it was charged to', async () => {
  const store = await importPurchases(
    [
      'Fecha;Armería;Marca;Cantidad;Nº autorización',
      '01/03/2025;Álvarez;SK;1;12/345',
      '01/03/2026;;SK;2;Autorización nº 12-345',
      '01/03/2026;;SK;3;Sí',
      '01/03/2026;;SK;4;Cupo ordinario',
      '01/03/2026;;SK;5;No',
      '01/03/2026;Club;SK;6;Consumo en el campo',
      '01/03/2026;;SK;7;'
    ].join('\n')
  );

  assert.deepEqual(
    store
      .list('purchases')
      .map(each =>
        [each.quantity, each.shop, each.chargedTo, each.isUsedAtRange].join()
      )
      .sort(),
    [
      '1,Álvarez,first,',
      '2,,renewed,',
      '3,,renewed,',
      '4,,quota,',
      '5,,quota,',
      '6,Club,,true',
      '7,,,'
    ]
  );
});

test('a permit with another number, or none in force, is not guessed', () => {
  assert.equal(
    findNamedPermitId({ permit: '345', day: '2026-03-01' }, LICENCE),
    undefined
  );
  assert.equal(
    findNamedPermitId({ permit: 'Sí', day: '2024-03-01' }, LICENCE),
    undefined
  );
});

for (const headings of [
  'Date;Licence;Ammunition;Calibre;Lot number;Firearm;Quantity;Total price;Currency;Used at the range;Over the limit by;Charged to;Shop',
  'Fecha;Licencia;Munición;Calibre;Número de lote;Arma;Cantidad;Precio total;Moneda;Consumida en el campo de tiro;Exceso sobre el cupo;Con cargo a;Armería'
]) {
  test(`a licence’s own CSV comes back whole under ${headings.slice(0, 13)}`, async () => {
    const store = await importPurchases(
      toCsv(
        [
          headings.split(';'),
          [
            '2026-03-01',
            'F 0077',
            'SK',
            '.22',
            '007',
            '',
            500,
            61.5,
            'EUR',
            'No',
            20,
            'Permit to 31 Dec 2026',
            '=Shop'
          ]
        ],
        ','
      )
    );
    const [{ id, ammoProfileId, ...purchase }] = store.list('purchases') as [
      Purchase
    ];

    assert.deepEqual(purchase, {
      date: '2026-03-01',
      licenceId: findNamedLicence('F 0077', [LICENCE])?.id,
      lotNumber: '007',
      quantity: 500,
      totalPriceCents: 6150,
      chargedTo: 'renewed',
      shop: '=Shop'
    });
    assert.equal(store.get('ammo', ammoProfileId)?.calibre, '.22');
  });
}

test('the sessions CSV brings back each lot of a session with its rounds', async () => {
  const [old, fresh] = [await openDevice(), await openDevice()];
  const names = ['Eley | Club', 'SK Match', 'R50'];
  const ids = names.map(() => randomUUID());

  await old.importFile(
    'Date,Discipline,Series\n2019-05-11,25m Pistol,90 91 92 93 94 95'
  );
  await old.store.update('sessions', old.listSummaries()[0]!.id, session => ({
    ...session,
    ammoProfileId: ids[0],
    otherLots: [
      { ammoProfileId: ids[1], series: [1, 3] },
      { ammoLotId: ids[2], rounds: 15 },
      { rounds: 2 }
    ]
  }));

  const table = sessionsCsv(old.store.list('sessions'), {
    decimalMark: ',',
    timeZone: 'UTC',
    heading: column => (column === 'seriesTotals' ? 'series' : column),
    disciplineName: ({ disciplineCode }) => disciplineCode ?? '',
    sourceName: String,
    roleName: String,
    gearName: id => names[ids.findIndex(each => each === id)]
  });

  await fresh.importFile([...table].join(''));
  assert.deepEqual(
    fresh
      .listSummaries()[0]
      ?.lotShares?.map(({ ammoProfileId = '', rounds }) => [
        fresh.store.get('ammo', ammoProfileId)?.name,
        rounds
      ]),
    [
      ['Eley | Club', 23],
      ['SK Match', 20],
      ['R50', 15],
      [undefined, 2]
    ]
  );
});
