import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getZoneOffset,
  instantAtWallClock,
  localDayAt
} from '../../src/dates/time-zone';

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

const HOUR_MS = 3_600_000;

test('an offset changes at the very instant of the change', () => {
  for (const [zone, change, hoursBefore, hoursAfter] of [
    ['Europe/Madrid', '2026-03-29T01:00:00Z', 1, 2],
    ['Australia/Lord_Howe', '2026-04-04T15:00:00Z', 11, 10.5],
    ['Pacific/Apia', '2011-12-30T10:00:00Z', -10, 14],
    ['America/New_York', '1968-04-28T07:00:00Z', -5, -4],
    // A summer time of one week.
    ['America/Recife', '2000-10-08T03:00:00Z', -3, -2],
    ['America/Recife', '2000-10-15T02:00:00Z', -2, -3]
  ] as const) {
    assert.deepEqual(
      [-1, 0].map(ms => getZoneOffset(Date.parse(change) + ms, zone) / HOUR_MS),
      [hoursBefore, hoursAfter],
      zone
    );
  }
});

test('a year of three sessions a day asks Intl about one in ten', ({
  mock
}) => {
  const format = mock.getter(Intl.DateTimeFormat.prototype, 'format');

  for (let at = 0; at < 3 * 365; at++) {
    getZoneOffset(Date.UTC(2020, 0, 1, 8 * at), 'Europe/Lisbon');
  }

  assert.ok(format.mock.callCount() > 0 && format.mock.callCount() < 110);
});
