import type { Session } from '@shooting/domain/schemas/session.schema';
import { NO_SHOTS } from '@shooting/domain/sessions/packed-shots';
import {
  makeSession,
  type SessionFields
} from '@shooting/testing/sample/session-fields';
import { newId } from '@/store/new-id';

/** Each match is later than the one before, since random ids would order a tie. */
let latest = 0;

/** An Air Pistol match entered as series totals. Its best series is always 100. */
export function match(total: number, extra: SessionFields = {}) {
  latest = Math.max(latest + 1, Date.now());

  const date = new Date(latest).toISOString();
  const data: Session = makeSession({
    disciplineCode: '10m-air-pistol',
    date,
    day: date.slice(0, 10),
    via: 'manual',
    shots: NO_SHOTS,
    totals: [100, 94, 94, 94, 94, total - 476].map(points => ({
      shots: 10,
      total: points
    })),
    ...extra
  });

  return { kind: 'sessions' as const, id: newId(), data };
}

export const LONG_AGO = { date: '2020-05-01T10:00:00Z', day: '2020-05-01' };
