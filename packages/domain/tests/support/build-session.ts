import {
  makeSession,
  type SessionFields
} from '@shooting/testing/sample/session-fields';
import type { Session } from '../../src/schemas/session.schema';
import { packShots } from '../../src/sessions/packed-shots';
import type { Shot } from '../../src/sessions/shot';

/** Numbers the scored shots into series; a bare number is a shot of that value. */
export function buildShots(
  shots: (number | Partial<Shot>)[],
  perSeries = 10
): Shot[] {
  let scored = 0;

  return shots.map((given, place) => {
    const shot = typeof given === 'number' ? { value: given } : given;
    const numbering = shot.isWarmup
      ? { seriesNo: 0, index: place + 1 }
      : {
          seriesNo: Math.floor(scored / perSeries) + 1,
          index: (scored++ % perSeries) + 1
        };

    return {
      value: 9,
      hasDecimal: false,
      isX: false,
      isWarmup: false,
      ...numbering,
      ...shot
    };
  });
}

export function buildSession(
  shots: Shot[],
  fields: SessionFields = {}
): Session {
  return makeSession({
    disciplineCode: '10m-air-pistol',
    date: '2026-06-01T10:00:00Z',
    day: '2026-06-01',
    via: 'manual',
    shots: packShots(shots),
    ...fields
  });
}

export function times<T>(count: number, item: T): T[] {
  return new Array<T>(count).fill(item);
}
