import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { FACES } from '@shooting/domain/disciplines/faces';
import { sessionSchema } from '@shooting/domain/schemas/session.schema';
import { scorePosition } from '@shooting/domain/scoring/score-position';
import { sumShots } from '@shooting/domain/scoring/totals';
import { packShots } from '@shooting/domain/sessions/packed-shots';
import { hasPosition } from '@shooting/domain/sessions/shot';
import { makeSession } from '@shooting/testing/sample/session-fields';
import fc from 'fast-check';
import { ProviderError } from '../../src/scoreboard/provider';
import { parseExerciseList } from '../../src/scoreboard/providers/sius/sius-list';
import {
  findNamedDiscipline,
  numberStages
} from '../../src/scoreboard/providers/exercise-names';
import { parseShotReply } from '../../src/scoreboard/providers/sius/sius-shots';
import { parseExerciseStart } from '../../src/scoreboard/providers/provider-times';
import { StandInAccount } from '../support/stand-in/accounts';
import { listLine, shotReply } from '../support/stand-in/exercises';

const ZONE = 'Europe/Madrid';
const REAL_DATA_DIR = process.env.REAL_DATA_DIR;

const parse = (reply: unknown) => parseShotReply(reply, '', ZONE);
const replyOf = (...shots: object[]) => ({
  type: 'SingleStage',
  competitionGroups: [{ shots }]
});

test(
  "a real reply gives the device's scores",
  { skip: !REAL_DATA_DIR && 'REAL_DATA_DIR is not set' },
  () => {
    const text = readFileSync(
      join(REAL_DATA_DIR ?? '', 'sius-cloud/shots-10m-air-rifle.json'),
      'utf8'
    );
    const scores = [...text.matchAll(/"score":\s*"(.*?)"/g)].map(([, score]) =>
      Number(score)
    );
    const shots = parse(JSON.parse(text));

    assert.equal(shots.length, 60);
    assert.deepEqual(
      shots.map(shot => shot.value),
      scores
    );

    for (const [at, shot] of shots.entries()) {
      assert.ok(hasPosition(shot) && shot.firedAt);
      assert.equal(shot.seriesNo, 1 + Math.floor(at / 10));
      assert.deepEqual(scorePosition(FACES['10m-air-rifle'], 4.5, shot), {
        value: shot.value,
        isX: shot.isX
      });
    }
  }
);

test('reads every spelling of a score', () => {
  const cases: [object, number, boolean, boolean][] = [
    [{ scores: ['10.1'] }, 10.1, true, false],
    [{ score: '10x', scores: ['10x', '10.6'] }, 10.6, true, true],
    [{ scores: [' 9 ', ' 9,4'] }, 9.4, true, false],
    [{ score: '10X', scores: null }, 10, false, true],
    [{ score: 10.4, innerTen: true }, 10.4, true, true],
    [{ score: '9.0', innerTen: true }, 9, true, false],
    [{ scores: ['0', '9.3'] }, 0, false, false],
    [{ score: '', miss: true }, 0, false, false]
  ];

  for (const [line, ...expected] of cases) {
    const [shot] = parse(replyOf(line));

    assert.deepEqual(
      [shot?.value, shot?.hasDecimal, shot?.isX],
      expected,
      JSON.stringify(line)
    );
  }
});

test('a miss has no position, and an annulled shot keeps its own', () => {
  const shots = parse(
    replyOf(
      { score: '0', miss: true, coordinates: '12.00/3.00' },
      { score: '0', coordinates: '0.00/-0.00' },
      { score: '0', coordinates: '-3000/-3000' },
      { score: '9', coordinates: null },
      { score: '0', coordinates: '4.50/-1.25', inTime: false },
      { score: '10.9', coordinates: '-0.00/0.00' }
    )
  );

  assert.deepEqual(shots.map(hasPosition), [
    false,
    false,
    false,
    false,
    true,
    true
  ]);
  assert.deepEqual(
    [shots[4]?.xMm, shots[4]?.yMm, shots[5]?.xMm],
    [4.5, -1.25, 0]
  );
  assert.equal(sumShots(shots, 'whole'), 19);
});

test('sighters fired in mid-match come after the shots before them', () => {
  const at = (minute: number) => ({
    score: '9',
    timeStamp: `2026-11-03T10:0${minute}:00+00:00`
  });
  const shots = parse({
    sightingShots: [{ shots: [at(0)] }, { shots: [at(3)] }, { shots: [at(5)] }],
    competitionGroups: [
      { shots: [at(1), at(2)] },
      { shots: null },
      null,
      { shots: [at(4)] }
    ]
  });

  assert.deepEqual(
    shots.map(shot => shot.isWarmup),
    [true, false, false, true, false, true]
  );
  assert.equal(shots[4]?.seriesNo, 2);
});

test('refuses what it cannot score, and names the cause', () => {
  assert.throws(
    () => parse(replyOf({ score: '97' })),
    /no score from 0 to 10.9/
  );
  assert.throws(() => parse({ error: 'oops' }), /no list of shots/);
  assert.throws(
    () => parse(replyOf(...Array<object>(1001).fill({ score: '9' }))),
    /1,000 shots/
  );
  assert.throws(() => parseExerciseList({ error: 'oops' }, ZONE), /no list/);
  assert.deepEqual(parse({ type: 'MultiStage', stageResults: null }), []);
});

test('knows a discipline only by a name that leaves no doubt', () => {
  assert.deepEqual(
    [
      '10m Air Pistol 40',
      ' 10 M AIR RIFLE',
      '50m Rifle 3x20',
      '50m Rifle Prone',
      '50m Rifle',
      'Tuesday'
    ].map(findNamedDiscipline),
    [
      '10m-air-pistol',
      '10m-air-rifle',
      '50m-rifle-3p',
      '50m-rifle-prone',
      null,
      null
    ]
  );
});

test('stages go by their names, or else by their places', () => {
  assert.deepEqual(
    numberStages(['Prone', 'Standing', 'Kneeling'], ''),
    [1, 2, 0]
  );
  assert.deepEqual(numberStages(['Rapid', 'Precision'], '25m Pistol'), [1, 0]);
  assert.deepEqual(numberStages(['A', 'B'], ''), [0, 1]);
  assert.deepEqual(
    numberStages(['Rapid 1', 'Rapid 2'], '25m Rapid Fire Pistol'),
    [0, 1]
  );
  assert.deepEqual(numberStages([''], '25m Pistol Rapid'), [1]);
  assert.deepEqual(numberStages([''], '25m Pistol'), [undefined]);
});

test("reads a start in the account's time zone", () => {
  for (const [date, time] of [
    ['2026-11-01T00:00:00', '00:30'],
    ['2026-11-01T00:00:00Z', '0:30:00'],
    ['2026-11-01', '2026-11-01T00:30:00'],
    ['2026-11-01T00:00:00', '2026-10-31T23:30:00.0000000+00:00'],
    ['2026-10-31T23:30:00+00:00', ''],
    ['0001-01-01T00:00:00', '2026-11-01 00:30']
  ] as const) {
    assert.equal(
      parseExerciseStart(date, time, ZONE),
      Date.UTC(2026, 9, 31, 23, 30),
      `${date} ${time}`
    );
  }

  assert.equal(parseExerciseStart('soon', '10:00', ZONE), undefined);
});

test('one odd line spoils no other', () => {
  const exercises = parseExerciseList(
    { data: [null, { exerciseId: 7, exerciseName: 'a\u0000b\ud800' }] },
    ZONE
  );

  assert.match(exercises[0]?.externalId ?? '', /^no-id:/);
  assert.deepEqual([exercises[1]?.externalId, exercises[1]?.name], ['7', 'ab']);
});

/** The value with some of its parts, at any depth, replaced by junk. */
function damaged(value: unknown): fc.Arbitrary<unknown> {
  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^-?\d{1,5}[./]-?\d{1,4}x?$/),
    fc.stringMatching(
      /^\d{4}-[01]\d-[0-3]\dT[0-2]\d:\d\d:\d\d(Z|\+\d\d:\d\d)?$/
    )
  );
  const replace = (part: unknown, path: number[], piece: unknown): unknown => {
    const [step, ...rest] = path;

    if (step === undefined || typeof part !== 'object' || !part) {
      return piece;
    }

    const entries = Object.entries(part).map(
      ([key, child], at, all): [string, unknown] => [
        key,
        at === step % all.length ? replace(child, rest, piece) : child
      ]
    );

    return Array.isArray(part)
      ? entries.map(([, child]) => child)
      : Object.fromEntries(entries);
  };

  return fc
    .array(
      fc.tuple(fc.array(fc.nat(99), { maxLength: 16, size: 'max' }), junk),
      { maxLength: 6 }
    )
    .map(changes =>
      changes.reduce((part, [path, piece]) => replace(part, path, piece), value)
    );
}

function assertOnlyNamedErrors(
  value: unknown,
  check: (json: unknown) => void
): void {
  fc.assert(
    fc.property(damaged(value), json => {
      try {
        check(json);
      } catch (error) {
        if (!(error instanceof ProviderError)) {
          throw error;
        }
      }
    }),
    { seed: 20_261_103, numRuns: 1500 }
  );
}

test('fuzzing ends only in storable results or named errors', () => {
  const account = new StandInAccount('shooter@example.com', 'unused');
  const startAt = Date.UTC(2026, 10, 3);

  for (const disciplineCode of ['10m-air-rifle', '25m-pistol'] as const) {
    assertOnlyNamedErrors(
      shotReply(
        account.shoot({ disciplineCode, startAt, shots: 7, sighters: 2 })
      ),
      json =>
        sessionSchema.parse(
          makeSession({
            disciplineCode,
            date: '2026-11-03T00:00:00Z',
            day: '2026-11-03',
            via: 'program',
            shots: packShots(parse(json))
          })
        )
    );
  }

  assertOnlyNamedErrors({ data: account.exercises.map(listLine) }, json => {
    for (const { externalId, startedAt } of parseExerciseList(json, ZONE)) {
      assert.match(externalId, /^[^\0]{1,200}$/);
      assert.ok(startedAt === null || Number.isSafeInteger(startedAt));
    }
  });
});
