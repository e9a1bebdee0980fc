import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toJson } from '../../src/json';
import { SESSION_SHAPE } from '../../src/public-api/public-session';
import type { Fields } from '../../src/public-api/public-shape';
import { sessionSchema, type Session } from '../../src/schemas/session.schema';
import { summariseSession } from '../../src/sessions/session-summary';

const MATCH = {
  disciplineCode: '25m-pistol',
  date: '2026-03-01T10:00:00Z',
  source: 'manual'
};

const send = (fields: Fields, stored?: Session) =>
  sessionSchema.parse(toJson(SESSION_SHAPE.toStored(fields, stored, 'UTC')));

const listSeries = (count: number, total: number) =>
  Array.from({ length: count }, () => ({ shots: 5, total }));

test('a lone total covers the whole match, until series totals replace it', () => {
  const lone = send({ ...MATCH, seriesTotals: [{ shots: 60, total: 564 }] });
  const seriesTotals = listSeries(12, 47);

  assert.deepEqual(summariseSession('a', lone).stageShots, [30, 30]);

  for (const sentBack of [{}, toJson(SESSION_SHAPE.toPublic('a', lone))]) {
    assert.equal(
      summariseSession('a', send({ ...sentBack, seriesTotals }, lone)).series
        .length,
      12
    );
  }
});

test('an X count of all the totals stays while they cover the same shots', () => {
  const typed = send({ ...MATCH, seriesTotals: listSeries(12, 47) });
  const row = { ...typed, capture: { ...typed.capture, innerTens: 9 } };

  assert.deepEqual(
    [listSeries(12, 48), listSeries(6, 47), listSeries(12, 5), null].map(
      seriesTotals => send({ seriesTotals }, row).capture.innerTens
    ),
    [9, undefined, undefined, undefined]
  );
});

test("a scoreboard's session takes another scoring mode, and other totals", () => {
  const rifle = {
    ...MATCH,
    disciplineCode: '10m-air-rifle',
    source: 'scoreboard'
  };
  const shot = send({
    ...rifle,
    shots: [{ seriesNo: 1, index: 1, value: 9.7 }]
  });
  const summed = send({ ...rifle, seriesTotals: listSeries(1, 47) });

  assert.deepEqual(
    [
      send({ scoring: 'whole' }, shot),
      send({ seriesTotals: listSeries(2, 47) }, summed)
    ].map(session => summariseSession('a', session).total),
    [9, 94]
  );
});
