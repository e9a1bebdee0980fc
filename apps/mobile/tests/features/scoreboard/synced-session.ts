import { seededRandom } from '@shooting/domain/sample/seeded-random';
import { simulateSession } from '@shooting/domain/sample/simulated-shooter';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { newId } from '@/store/new-id';

const YESTERDAY = Date.now() - 86_400_000;
export const PISTOL = { name: 'Pistol', calibre: '4.5 mm', type: 'Air pistol' };

export function synced(shots: number, fields: Partial<Session> = {}) {
  const data: Session = {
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
    source: 'scoreboard',
    origin: { provider: 'sius', externalId: 'one', exerciseName: 'Club night' },
    ...fields
  };

  return { kind: 'sessions' as const, id: newId(), data };
}
