import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { DateOrder } from '@shooting/domain/dates/typed-date';
import { BUILT_IN_CATALOGUE } from '@shooting/domain/disciplines/catalogue';
import { finish } from '@shooting/domain/steps';
import { guessDisciplineByName } from '../src/cards/discipline-names';
import { guessLayout } from '../src/sheet/guess-layout';
import { readSessions } from '../src/sheet/read-sessions';
import { findDiscipline } from './support/device';
import { findProblem, read, TODAY } from './support/read';
import { writeWorkbook } from '@shooting/testing/files/workbook';

async function readSheet(
  content: string | Uint8Array,
  localeOrder: DateOrder = 'day-first'
) {
  const file = await read(content);

  assert(file.kind === 'sheets');

  const readings = file.tables.map(table =>
    finish(
      readSessions(table, guessLayout(table.rows, localeOrder), {
        today: TODAY,
        findDiscipline
      })
    )
  );
  const items = readings.flatMap(each => each.items);

  return {
    items,
    problems: readings.flatMap(({ problems }) =>
      problems.map(({ row, code }) => `${row} ${code}`)
    ),
    outline: items.map(
      each =>
        `${each.day} ${each.discipline.code} ${each.shotCount} ${each.total} ${each.innerTens}`
    )
  };
}

const SPELLINGS = {
  'no headings': '11/05/2019;Pistola Standard;528;4',
  'no headings and a count of shots':
    '11/05/2019;Pistola Standard;60;528;4;Windy day',
  'Spanish headings under a title':
    'Mis tiradas, 2019;;\n\nFECHA;Modalidad;Puntuación;Nº X\r\n11-5-19;PISTOLA ESTÁNDAR;528;4\r\n;;;\r\n',
  'English headings':
    'Score,Event,Day,Average\n528-4x,25m Standard Pistol,"May 11, 2019",8.8',
  'a long Spanish date':
    'Fecha\tPrueba\tTotal\nsábado, 11 de mayo de 2019\tstandard\t528 (4X)',
  'a serial date':
    'Date,Discipline,Total,Inner tens\n43596,25m-standard-pistol,528.0,4',
  'series only':
    'Fecha;Modalidad;1ª;2ª;3ª;4ª;5ª;6ª;Mouches\n2019-05-11;Standard;90;90;88;88;86;86;4',
  stages:
    'Date;Discipline;150";20";10";Total;X\n11.05.2019;Standard;180;176;172;528;4',
  'a byte order mark and accents':
    '\uFEFFDía;Modalidad;Puntuación;X\n11/05/2019;Pistola Estándar;528;4',
  'a workbook whose tab names the discipline': writeWorkbook({
    Notes: [['Buy pellets']],
    'Pistola Standard': [
      ['Fecha', 'Puntos', 'X'],
      [new Date('2019-05-11'), 528, 4]
    ]
  }),
  'a workbook formatted to its last row': writeWorkbook(
    {
      Standard: [
        ['Fecha', 'Puntos', 'X'],
        [new Date('2019-05-11'), 528, 4]
      ]
    },
    xml =>
      xml.replace(
        '</sheetData>',
        '<row r="1048575"><c r="AMJ1048575" s="1"/></row><row r="1048576"/></sheetData>'
      )
  )
};

for (const [name, content] of Object.entries(SPELLINGS)) {
  test(`a sheet with ${name} gives 528 with 4 X`, async () => {
    const { outline, problems } = await readSheet(content);

    assert.deepEqual(
      [outline, problems],
      [['2019-05-11 25m-standard-pistol 60 528 4'], []]
    );
  });
}

test('a sheet in Windows-1252 is read rightly, or refused for its encoding', async () => {
  // Latin-1 has the same bytes, but for 0x80 (the euro sign) to 0x9f.
  const save = (text: string) => Buffer.from(text, 'latin1');
  const plain = 'Fecha;Modalidad;Total;Notas\r\n11/05/2019;Standard;528;\r\n';

  assert.equal((await readSheet(save(plain))).items[0]?.total, 528);

  for (const text of [
    'Día;Modalidad;Total;Nº X\r\n11/05/2019;Standard;528;4',
    'Fecha;Marca;Cantidad;Importe\r\n01/03/2026;SK;500;61,50 \x80',
    `${plain.repeat(1000)}12/05/2019;Standard;530;Logroño`
  ]) {
    assert.deepEqual(await findProblem(save(text)), { code: 'not-utf8' });
  }
});

test('numbered series keep their order in any columns, and a rank may end in ,00', async () => {
  const { items } = await readSheet(
    'Fecha;Modalidad;Serie 3;Serie 1;Serie 2;Puesto;Participantes\n11/05/2019;LP;93;91;92;3,00;40.0'
  );

  assert.deepEqual(
    items.map(({ totals, annotations: { rank, fieldSize } }) => [
      totals?.map(({ total }) => total),
      rank,
      fieldSize
    ]),
    [[[91, 92, 93], 3, 40]]
  );
});

test('the column settles the order of day and month, and else the locale does', async () => {
  const readDay = async (rows: string, order: DateOrder) =>
    (await readSheet(rows, order)).items[0]?.day;

  assert.equal(await readDay('11/05/2019;LP;550', 'month-first'), '2019-11-05');
  assert.equal(
    await readDay('11/05/2019;LP;550\n25/05/2019;LP;551', 'month-first'),
    '2019-05-11'
  );
  assert.equal(
    await readDay('11/05/2019;LP;550\n11/25/2019;LP;551', 'day-first'),
    '2019-11-05'
  );
});

test('each row that cannot be read is listed with its reason, and the rest go in', async () => {
  const { outline, problems } = await readSheet(
    [
      'Date;Discipline;Shots;S1;S2;Total;X;Notes',
      '31/02/2020;LP;;;;550',
      '01/02/2030;LP;;;;550',
      '01/02/2020;Trap;;;;22',
      '01/02/2020;LP;;;;DNF',
      '01/02/2020;LP;40;;;550',
      '01/02/2020;LP;;90;91;182',
      '01/02/2020;LP;;;;550;61',
      '01/02/2020;LP;;;;',
      'Average;;;;;550',
      'Date;Discipline;Shots;S1;S2;Total;X;Notes',
      '01/02/2020;LP;;90;91;181;;"Two\nlines"'
    ].join('\n')
  );

  assert.deepEqual(problems, [
    '2 bad-date',
    '3 future-date',
    '4 unknown-discipline',
    '5 bad-total',
    '6 impossible-total',
    '7 wrong-sum',
    '8 bad-inner-tens',
    '9 no-total',
    '10 bad-date'
  ]);
  assert.deepEqual(outline, ['2020-02-01 10m-air-pistol 20 181 null']);
});

test('a name may hold the number of shots, in a cell or in a heading, and a sum of rows is marked', async () => {
  const long = await readSheet(
    'Datum;Disziplin;Ringe\n3.2.2020;LG 40;380\n1.2.2020;LG 20;190\n3.2.2020;LG 20;188\n3.2.2020;LG 60;568'
  );
  const wide = await readSheet(
    'Datum;LG 40;LP 20\n3.2.2020;380;\n4.2.2020;401,5;180'
  );

  assert.deepEqual(
    long.items.map(each => [each.shotCount, each.sumOfRows]),
    [
      [40, undefined],
      [20, undefined],
      [20, undefined],
      [60, [2, 4]]
    ]
  );
  assert.deepEqual(
    wide.items.map(
      each =>
        `${each.discipline.code} ${each.shotCount} ${each.total} ${each.scoring}`
    ),
    [
      '10m-air-rifle 40 380 whole',
      '10m-air-rifle 40 401.5 decimal',
      '10m-air-pistol 20 180 whole'
    ]
  );
});

test('match details are read, and a training is no match', async () => {
  const { items } = await readSheet(
    'Fecha;Modalidad;Marca;Competición;Lugar;Puesto;Observaciones\n1/2/2020;Pistola Aire;560;Copa Presidente;Granada;3º de 24;Bien\n2/2/2020;Pistola Aire;561;Entrenamiento;Club;;'
  );

  assert.deepEqual(
    JSON.parse(JSON.stringify(items.map(each => each.annotations))),
    [
      {
        isMatch: true,
        matchName: 'Copa Presidente',
        venue: 'Granada',
        rank: 3,
        fieldSize: 24,
        notes: 'Bien'
      },
      { venue: 'Club' }
    ]
  );
});

test('a discipline is known by its code and its usual names, and a doubtful name is not guessed', () => {
  for (const { code } of BUILT_IN_CATALOGUE.all) {
    assert.equal(guessDisciplineByName(code), code);
  }

  assert.deepEqual(
    [
      'P. Fuego Central',
      'Pistola Libre',
      'Carabina 3x20',
      'AP60',
      'Pistola Deportiva',
      'Pistola',
      'Pistola Standard Aire',
      '300m Standard Rifle',
      '600y'
    ].map(guessDisciplineByName),
    [
      '25m-centre-fire',
      '50m-pistol',
      '50m-rifle-3p',
      '10m-air-pistol',
      '25m-pistol',
      null,
      null,
      null,
      null
    ]
  );
});

test('a workbook that would unpack beyond the limit is refused', async () => {
  const tabs = {
    Log: [
      ['Date', 'Total'],
      ['1/2/2020', 550]
    ]
  };

  for (const edit of [
    (xml: string) => xml + ' '.repeat(21 * 1024 * 1024),
    (xml: string) =>
      xml.replace(
        '</sheetData>',
        '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>'
      )
  ]) {
    assert.deepEqual(await findProblem(writeWorkbook(tabs, edit)), {
      code: 'too-large'
    });
  }
});

test('a workbook that is parsed in many pieces keeps its accents', async () => {
  const notes = Array.from({ length: 1500 }, (_, at) =>
    'ñ'.repeat(1 + (at % 90))
  );
  const { items } = await readSheet(
    writeWorkbook({
      LP: [
        ['Fecha', 'Total', 'Notas'],
        ...notes.map(note => ['1/2/2020', 550, note])
      ]
    })
  );

  assert.deepEqual(
    items.map(({ annotations }) => annotations.notes),
    notes
  );
});

test('a workbook with a cell at no address is refused', async () => {
  const workbook = writeWorkbook({ LP: [['1/2/2020', 550]] }, xml =>
    xml.replace('"B1"', '"\u{F9CB0}B1"')
  );

  assert.deepEqual(await findProblem(workbook), { code: 'damaged' });
});
