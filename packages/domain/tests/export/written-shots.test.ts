import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeSession } from '@shooting/testing/sample/session-fields';
import fc from 'fast-check';
import { wallClockAt } from '../../src/dates/time-zone';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { accountJson } from '../../src/export/account-json';
import { toCsv } from '../../src/export/csv';
import { shotsCsv } from '../../src/export/session-tables';
import { PUBLIC_SHAPES } from '../../src/public-api/public-records';
import { DEFAULT_SETTINGS } from '../../src/schemas/settings.schema';
import { countShots } from '../../src/sessions/counted-shots';
import { packShots } from '../../src/sessions/packed-shots';
import { withShotRoles } from '../../src/sessions/shot-roles';
import { anyShot } from '../support/any-shot';

const RUNS = { seed: 21, numRuns: 100 };

const anySession = fc
  .record({
    disciplineCode: fc.constantFrom(...Object.keys(BUILT_IN)),
    via: fc.constantFrom('manual', 'file', 'provider'),
    notes: fc.string(),
    shots: fc.array(
      fc.tuple(anyShot, fc.constantFrom('scored', 'warmup', 'aside'))
    )
  })
  .map(({ shots, ...fields }) =>
    withShotRoles(
      makeSession({ ...fields, shots: packShots(shots.map(([shot]) => shot)) }),
      { roles: shots.map(([, role]) => role) }
    )
  );

test('any session’s line of JSON is the API’s view of it, to the letter', () => {
  fc.assert(
    fc.property(anySession, stored => {
      const parts = accountJson({
        email: 'shooter@example.com',
        exportedAt: stored.date,
        settings: DEFAULT_SETTINGS,
        summaries: [],
        list: kind => (kind === 'sessions' ? [{ id: 's1', ...stored }] : [])
      });
      const view = PUBLIC_SHAPES.sessions.toPublic('s1', stored);

      assert.equal(
        [...parts]
          .join('')
          .split('\n')
          .find(line => line.startsWith('{"id"')),
        JSON.stringify({ id: 's1', ...view, stored })
      );
    }),
    RUNS
  );
});

test('any session’s shots are written as the same cells would be', () => {
  fc.assert(
    fc.property(
      anySession,
      fc.constantFrom(',', '.'),
      (session, decimalMark) => {
        const start = Date.parse(session.date);
        const offset = wallClockAt(start, 'Asia/Kathmandu') - start;
        const { series, warmups, setAside } = countShots(session);
        const rows = Object.entries({
          scored: series.flat(),
          warmup: warmups,
          setAside
        })
          .flatMap(([role, shots]) => shots.map(shot => ({ ...shot, role })))
          .sort((a, b) => a.place - b.place)
          .map(shot => [
            session.day,
            session.notes,
            shot.role,
            shot.seriesNo,
            shot.index,
            shot.value,
            Number(shot.isX),
            shot.xMm,
            shot.yMm,
            shot.firedAt === undefined
              ? null
              : new Date(shot.firedAt + offset).toISOString().slice(-13, -5),
            's1'
          ]);
        const [, lines] = shotsCsv([{ id: 's1', ...session }], {
          decimalMark,
          timeZone: 'Asia/Kathmandu',
          heading: String,
          disciplineName: () => session.notes ?? '',
          sourceName: String,
          roleName: String,
          gearName: String
        });

        assert.equal(lines, toCsv(rows, decimalMark).slice(1));
      }
    ),
    RUNS
  );
});
