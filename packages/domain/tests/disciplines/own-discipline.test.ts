import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_DISCIPLINE } from '@shooting/testing/sample/sample-discipline';
import {
  BUILT_IN_CATALOGUE,
  copyDiscipline,
  createCatalogue
} from '../../src/disciplines/catalogue';
import { withFacesMeasuredLater } from '../../src/disciplines/measured-later';
import { orderByUse } from '../../src/disciplines/order-by-use';
import { createScores } from '../../src/entry/entry-course';
import {
  nextEmptyCell,
  placedShot,
  withShot
} from '../../src/entry/shot-entry';
import { buildHeatMap } from '../../src/progress/heat-map';
import { getLevel } from '../../src/progress/level';
import { getResults, buildProgress } from '../../src/progress/progress';
import { findBestMark } from '../../src/progress/records';
import { PUBLIC_SHAPES } from '../../src/public-api/public-records';
import { disciplineSchema } from '../../src/schemas/discipline.schema';
import { summariseSession } from '../../src/sessions/session-summary';
import { store } from '../entry/drafts';

const catalogue = createCatalogue([SAMPLE_DISCIPLINE]);
const discipline = catalogue.find(SAMPLE_DISCIPLINE.id)!;

// With the .22 gauge: a V up to 4.8 mm, a five up to 7.8 and a four up to 12.8.
const session = store(
  [0, 4.8, 4.81, 7.8, 7.81, 1, 1, 1, 1, 1].reduce((scores, xMm) => {
    const cell = nextEmptyCell(scores.series)!;

    return withShot(scores, cell, placedShot(scores, cell, { xMm, yMm: 0 }));
  }, createScores(discipline))
);

test('a discipline given as data alone goes through entry, records, level, heat map and export', () => {
  const results = getResults(
    buildProgress(['c', 'b', 'a'].map(id => summariseSession(id, session))),
    discipline.code
  );
  const heat = buildHeatMap(results);
  const { total, innerTens, disciplineCode } = PUBLIC_SHAPES.sessions.toPublic(
    'a',
    session
  );

  assert.equal(findBestMark(results, 'total-whole-10')?.value, 49);
  assert.equal(getLevel(results, discipline)?.percent, 98);
  assert.deepEqual([heat?.drawnShots, heat?.zones[0]?.shots], [30, 21]);
  assert.deepEqual(
    [disciplineCode, total, innerTens],
    [SAMPLE_DISCIPLINE.id, 49, 7]
  );
});

test('every built-in discipline can be duplicated', () => {
  for (const each of BUILT_IN_CATALOGUE.all) {
    const copy = disciplineSchema.parse(copyDiscipline(each, 'Mine'));

    assert.deepEqual(
      createCatalogue([{ ...copy, id: 'mine' }]).find('mine')?.stages,
      each.stages
    );
  }
});

test('rings measured later reach a past session, and corrected ones do not', () => {
  const withFace = (face?: { ringDiametersMm: number[] }) => ({
    ...SAMPLE_DISCIPLINE,
    stages: SAMPLE_DISCIPLINE.stages.map(stage => ({ ...stage, face }))
  });

  assert.deepEqual(
    withFacesMeasuredLater(withFace(), SAMPLE_DISCIPLINE),
    SAMPLE_DISCIPLINE
  );
  assert.deepEqual(
    withFacesMeasuredLater(
      SAMPLE_DISCIPLINE,
      withFace({ ringDiametersMm: [99] })
    ),
    SAMPLE_DISCIPLINE
  );
});

test('pickers lead with what the user shoots', () => {
  assert.deepEqual(
    orderByUse(
      catalogue.all,
      [{ disciplineCode: '50m-pistol' }],
      '25m-pistol'
    ).slice(0, 4),
    ['25m-pistol', '50m-pistol', discipline.code, '10m-air-pistol']
  );
});
