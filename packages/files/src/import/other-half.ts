import { fullMatchShots } from '@shooting/domain/disciplines/disciplines';
import { createSession } from '@shooting/domain/import/card-session';
import { LIMITS } from '@shooting/domain/limits';
import { getFirstCard } from '@shooting/domain/sessions/session-source';
import {
  summariseSession,
  type SessionSummary
} from '@shooting/domain/sessions/session-summary';
import { countCard } from '../cards/card-totals';
import { MAX_HALF_INTERVAL_MS } from '../cards/file-card';
import { toCards, type ChosenCard } from '../cards/to-cards';

/** Start number 0 is nobody's, so it does not show that two halves are one shooter's. */
export function joinsByDefault({ card }: Pick<ChosenCard, 'card'>): boolean {
  return Boolean(card.startNumber);
}

/** An imported half of the same two-stage match, which the user may join to this card. */
export function findOtherHalf(
  chosen: ChosenCard,
  timeZone: string,
  summaries: readonly SessionSummary[]
): SessionSummary | undefined {
  const { card, discipline, source } = chosen;
  const halfShots = fullMatchShots(discipline) / 2;
  const { shotCount, warmupShots } = countCard(card, discipline);

  if (
    !card.parts ||
    discipline.stages.length !== 2 ||
    shotCount === 0 ||
    shotCount > halfShots ||
    warmupShots > LIMITS.shotsPerSession / 2 - halfShots
  ) {
    return undefined;
  }

  const own = summariseSession(
    card.id,
    createSession(toCards(chosen, timeZone), { discipline, timeZone })
  );
  const isHalf = ({ scoredShots, faces }: SessionSummary) =>
    faces.length === 1 && scoredShots <= halfShots;
  const isOneFace = discipline.stages[0].face === discipline.stages[1]?.face;
  const distance = ({ shotAt }: SessionSummary) =>
    Math.abs(shotAt - own.shotAt);

  return summaries
    .filter(
      other =>
        distance(other) <= MAX_HALF_INTERVAL_MS &&
        getFirstCard(other)?.source === source &&
        getFirstCard(other)?.startNumber === card.startNumber &&
        other.disciplineCode === discipline.code &&
        isHalf(own) &&
        isHalf(other) &&
        (isOneFace || other.faces[0]?.face !== own.faces[0]?.face)
    )
    .sort((a, b) => distance(a) - distance(b))[0];
}
