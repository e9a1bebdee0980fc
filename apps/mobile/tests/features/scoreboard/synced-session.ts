import { seededRandom } from '@shooting/testing/sample/seeded-random';
import {
  makeSession,
  type SessionFields
} from '@shooting/testing/sample/session-fields';
import { simulateSession } from '@shooting/testing/sample/simulated-shooter';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { newId } from '@/store/new-id';

const YESTERDAY = Date.now() - 86_400_000;
export const PISTOL = { name: 'Pistol', calibre: '4.5 mm', type: 'Air pistol' };

export function synced(shots: number, fields: SessionFields = {}) {
  const data: Session = makeSession({
    ...simulateSession(
      seededRandom(1),
      { spread: 1 },
      {
        disciplineCode: '10m-air-pistol',
        startAt: YESTERDAY,
        shots,
        warmupShots: 10
      }
    ),
    via: 'provider',
    card: { id: 'one', exerciseName: 'Club night' },
    ...fields
  });

  return { kind: 'sessions' as const, id: newId(), data };
}
