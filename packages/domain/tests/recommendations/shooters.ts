import { DAY_MS } from '../../src/dates/plain-date';
import { BUILT_IN_CATALOGUE } from '../../src/disciplines/catalogue';
import type { DisciplineCode } from '../../src/disciplines/disciplines';
import {
  recommend,
  type Recommendation
} from '../../src/recommendations/recommend';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import {
  simulateSession,
  type Shooter
} from '@shooting/testing/sample/simulated-shooter';
import {
  summariseSession,
  type SessionSummary
} from '../../src/sessions/session-summary';

export interface Plan {
  shooter?: Partial<Shooter>;
  disciplineCode?: DisciplineCode;
  sessions?: number;
  /** A session a day, from this day of 2026 on. */
  firstDay?: number;
  isTyped?: boolean;
  seed?: number;
}

/** Newest first. Every shooter has good and bad days, a drifting zero and the odd stray. */
export function buildHistory({
  shooter,
  disciplineCode = '10m-air-pistol',
  sessions = 12,
  firstDay = 0,
  isTyped,
  seed = 1
}: Plan): SessionSummary[] {
  const random = seededRandom(seed * 1000 + firstDay);
  const { spread = 1, bias = { x: 0, y: 0 } } = shooter ?? {};

  return Array.from({ length: sessions }, (_, at) =>
    summariseSession(
      random.id(),
      simulateSession(
        random,
        {
          flyers: {
            share: 0.02,
            x: 2 * random.normal(),
            y: 2 * random.normal()
          },
          ...shooter,
          spread: spread * (1 + 0.08 * random.normal()),
          bias: {
            x: bias.x + 0.15 * spread * random.normal(),
            y: bias.y + 0.15 * spread * random.normal()
          }
        },
        {
          disciplineCode,
          startAt: Date.UTC(2026, 0, 1, 10) + (firstDay + at) * DAY_MS,
          isTyped
        }
      )
    )
  ).reverse();
}

export function openFor(
  sessions: readonly SessionSummary[],
  stored: readonly Recommendation[] = [],
  today = sessions[0]?.day ?? '2026-01-01'
): Recommendation[] {
  return recommend({
    catalogue: BUILT_IN_CATALOGUE,
    sessions,
    stored,
    mainDiscipline: null,
    today
  }).open;
}

export function rulesOf(recommendations: readonly Recommendation[]) {
  return recommendations.map(({ finding }) => finding?.rule);
}
