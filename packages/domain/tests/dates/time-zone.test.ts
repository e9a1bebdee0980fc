import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instantAtWallClock, localDayAt } from '../../src/dates/time-zone';

const madridInstant = (wallClock: string) =>
  new Date(
    instantAtWallClock(Date.parse(`${wallClock}Z`), 'Europe/Madrid')
  ).toISOString();

test('half past midnight on 1 November in Madrid is November', () => {
  assert.equal(
    localDayAt(Date.parse('2026-10-31T23:30:00Z'), 'Europe/Madrid'),
    '2026-11-01'
  );
  assert.equal(
    localDayAt(Date.parse('2026-10-31T23:30:00Z'), 'Atlantic/Canary'),
    '2026-10-31'
  );
});

test('a wall clock becomes an instant on both sides of a clock change', () => {
  assert.equal(
    madridInstant('2026-07-01T10:00:00.250'),
    '2026-07-01T08:00:00.250Z'
  );
  assert.equal(
    madridInstant('2026-03-29T10:00:00'),
    '2026-03-29T08:00:00.000Z'
  );
  assert.equal(
    madridInstant('2026-03-29T02:30:00'),
    '2026-03-29T01:30:00.000Z'
  );
  assert.equal(
    madridInstant('2026-10-25T02:30:00'),
    '2026-10-25T00:30:00.000Z'
  );
  assert.equal(
    madridInstant('2026-10-25T10:00:00'),
    '2026-10-25T09:00:00.000Z'
  );
});
