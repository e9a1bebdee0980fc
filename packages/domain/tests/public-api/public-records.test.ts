import { makeSession } from '@shooting/testing/sample/session-fields';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { roundsFired } from '../../src/gear/gear-usage';
import {
  PUBLIC_KINDS,
  PUBLIC_SHAPES
} from '../../src/public-api/public-records';
import { getFiring } from '../../src/public-api/session-firing';
import { sampleHistory } from '@shooting/testing/sample/sample-history';
import { parseRecord } from '../../src/schemas/kinds';
import { toggleWarmup, withShotCount } from '../../src/scoreboard/shot-edits';
import { NO_SHOTS } from '../../src/sessions/packed-shots';
import { summariseSession } from '../../src/sessions/session-summary';

const history = sampleHistory({ sessions: 60, seed: 12 });
const throughJson = <T>(value: T) => JSON.parse(JSON.stringify(value)) as T;

it('stores again exactly what was read, for every kind', () => {
  for (const kind of PUBLIC_KINDS) {
    const shape = PUBLIC_SHAPES[kind];

    for (const { id, ...data } of throughJson(history[kind])) {
      const sent = shape.sent.parse(throughJson(shape.toPublic(id, data)));

      assert.deepEqual(
        throughJson(
          parseRecord(kind, id, shape.toStored(sent, data, 'Asia/Tokyo'))
        ),
        data
      );
    }
  }
});

it('keeps any amount of money to the cent', () => {
  const { toPublic, toStored } = PUBLIC_SHAPES.maintenance;

  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2 ** 31 - 1 }), costCents => {
      assert.deepEqual(
        toStored(toPublic('', { costCents }), undefined, 'UTC'),
        { costCents }
      );
    }),
    { seed: 1 }
  );
});

it('counts the same rounds with and without a summary', () => {
  for (const { id, ...session } of history.sessions) {
    for (const variant of [
      { ...session, extraWarmupRounds: 7 },
      makeSession({
        ...session,
        shots: NO_SHOTS,
        totals: [{ shots: 10, total: 90 }]
      }),
      toggleWarmup(session, 0),
      withShotCount(session, 3),
      withShotCount(session, 200)
    ]) {
      assert.equal(
        roundsFired(getFiring(id, variant)),
        roundsFired(summariseSession(id, variant))
      );
    }
  }
});
