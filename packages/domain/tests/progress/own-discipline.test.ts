import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { copyDiscipline } from '../../src/disciplines/catalogue';
import { FILTER_OPTIONS, measureResults } from '../../src/progress/filters';
import { buildHeatMap } from '../../src/progress/heat-map';
import { getResults } from '../../src/progress/progress';
import { buildRecordBoard } from '../../src/progress/records';
import type { OwnDiscipline } from '../../src/schemas/discipline.schema';
import { Phone, scored } from './sessions';

const FIRST = copyDiscipline(BUILT_IN['10m-air-pistol'], 'Club');

const shoot = (
  day: number,
  total: number,
  ownDiscipline: OwnDiscipline,
  shots = 60
) =>
  scored(`s${day}`, day, total, {
    disciplineCode: 'own',
    ownDiscipline,
    shots,
    radiusMm: 5
  });

const withStage = (fields: Partial<OwnDiscipline['stages'][number]>) => ({
  ...FIRST,
  stages: FIRST.stages.map(stage => ({ ...stage, ...fields }))
});

function changeTo(changed: OwnDiscipline, total: number, shots: number) {
  const phone = new Phone(shoot(0, 560, FIRST), shoot(1, 370, FIRST, 40));

  phone.setDisciplines([{ ...changed, id: 'own' }]);
  phone.apply('save', shoot(2, total, changed, shots));

  return getResults(phone.tracker.current(), 'own');
}

test('a shortened match leads, and earlier sessions of its length still compete', () => {
  const { mark, previous } =
    buildRecordBoard(changeTo(withStage({ seriesCount: 4 }), 375, 40))?.total ??
    {};

  assert.deepEqual(
    [mark?.course.isFullMatch, mark?.value, previous?.value],
    [true, 375, 370]
  );
});

test('once a stage is added, the old match is its first stage', () => {
  const board = buildRecordBoard(
    changeTo(
      {
        ...FIRST,
        stages: [...FIRST.stages, ...withStage({ seriesCount: 1 }).stages]
      },
      660,
      70
    )
  );
  const stage = board?.others.find(
    ({ mark }) => mark.key === 'total-whole-60-0'
  );

  assert.deepEqual(
    [board?.total.mark.value, stage?.mark.value, stage?.previous?.value],
    [660, 570, 560]
  );
});

test('totals under another top ring are kept apart', () => {
  const results = changeTo(
    { ...withStage({ face: undefined }), maxRing: 5 },
    280,
    60
  );

  assert.equal(buildRecordBoard(results)?.total.mark.value, 280);
  assert.deepEqual(
    measureResults(results, FILTER_OPTIONS).courses.map(
      ({ maxTotal }) => maxTotal
    ),
    [300, 600, 400]
  );
});

test('after the rings change, the heat map opens on the new face and still has the old', () => {
  const heat = buildHeatMap(
    changeTo(withStage({ face: { ringDiametersMm: [20, 40] } }), 550, 60)
  );

  assert.deepEqual([heat?.faces.length, heat?.drawnShots], [2, 60]);
});
