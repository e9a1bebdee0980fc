import {
  makeSession,
  type SessionFields
} from '@shooting/testing/sample/session-fields';
import type { Session } from '../../src/schemas/session.schema';
import { packShots } from '../../src/sessions/packed-shots';
import type { Shot } from '../../src/sessions/shot';

export const START = Date.UTC(2026, 10, 3, 10);

/** Sighters of 8.5, then scored shots of 9.5, a minute apart. */
export function shotsOf(sighters: number, scored: number): Shot[] {
  return Array.from({ length: sighters + scored }, (_, place) => {
    const isWarmup = place < sighters;
    const at = isWarmup ? place : place - sighters;

    return {
      seriesNo: 1 + Math.floor(at / 10),
      index: 1 + (at % 10),
      value: isWarmup ? 8.5 : 9.5,
      hasDecimal: true,
      isX: false,
      isWarmup,
      firedAt: START + place * 60_000
    };
  });
}

export function scoreboardSession(
  sighters: number,
  scored: number,
  fields: SessionFields = {}
): Session {
  return makeSession({
    disciplineCode: '10m-air-pistol',
    date: new Date(START).toISOString(),
    day: '2026-11-03',
    via: 'provider',
    card: {
      id: 'one',
      disciplineHint:
        fields.disciplineCode === null ? undefined : '10m-air-pistol'
    },
    shots: packShots(shotsOf(sighters, scored)),
    ...fields
  });
}
