import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseRecord } from '../../src/schemas/kinds';
import type { Session } from '../../src/schemas/session.schema';
import {
  DEFAULT_SETTINGS,
  settingsFrom
} from '../../src/schemas/settings.schema';
import { buildSession, buildShots, times } from '../support/build-session';

const ID = '00000000-0000-4000-8000-000000000001';

const REFUSED: [string, Session, RegExp][] = [
  [
    '1,001 shots',
    buildSession(buildShots(times(1001, 9))),
    /limited to 1,000 shots/
  ],
  [
    'a six in F-Class',
    buildSession(buildShots([5, 6]), { disciplineCode: 'f-class-50m' }),
    /Shot 2 of series 1 is worth 6/
  ],
  [
    'an inner nine',
    buildSession(buildShots([{ value: 9, isX: true }])),
    /inner ten/
  ],
  [
    'a series above its maximum',
    buildSession([], { totals: [{ shots: 10, total: 101 }] }),
    /Series 1/
  ],
  [
    'shots beside series totals',
    buildSession(buildShots([9]), { totals: [{ shots: 10, total: 90 }] }),
    /not both/
  ],
  [
    'long notes',
    buildSession([], { notes: 'a'.repeat(10_001) }),
    /notes: .*10,000 characters/
  ],
  ['30 February', buildSession([], { day: '2026-02-30' }), /day:/],
  ['damaged shots', buildSession([], { shots: 'x' }), /damaged/]
];

for (const [name, session, message] of REFUSED) {
  test(`a session with ${name} is refused by name`, () => {
    assert.throws(() => parseRecord('sessions', ID, session), message);
  });
}

test('a session at the limit is accepted', () => {
  const session = buildSession(
    buildShots(
      times(1000, { value: 0, xMm: -3000, yMm: 3000, firedAt: 1.8e12 }),
      1
    )
  );

  assert.deepEqual(parseRecord('sessions', ID, session), session);
});

test('a setting is checked by its key, and a later release’s setting is kept but not applied', () => {
  assert.throws(
    () => parseRecord('settings', 'timeZone', { value: 'Mars/Olympus' }),
    /Unknown time zone/
  );
  assert.deepEqual(parseRecord('settings', 'constructor', { value: 1 }), {
    value: 1
  });
  assert.deepEqual(
    settingsFrom([
      { id: 'hand', value: 'left' },
      { id: 'theme', value: 'sepia' },
      { id: 'later', value: 1 }
    ]),
    { ...DEFAULT_SETTINGS, hand: 'left' }
  );
});
