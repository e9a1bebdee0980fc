import { fullMatchShots } from '../disciplines/disciplines';
import { createSession } from '../import/card-session';
import { LIMITS } from '../limits';
import { getFirstCard } from '../sessions/session-source';
import {
  summariseSession,
  type SessionSummary
} from '../sessions/session-summary';
import { cardTotals } from './card-totals';
import { LONGEST_INTERVAL_MS, type RangeCard } from './range-cards';
import { toCards, type CardChoices } from './to-cards';

/** An imported half of the same two-stage match, which the user may join to this card. */
export function findOtherHalf(
  card: RangeCard,
  choices: CardChoices,
  summaries: readonly SessionSummary[]
): SessionSummary | undefined {
  const { discipline } = choices;
  const halfShots = fullMatchShots(discipline) / 2;
  const { shotCount, warmupShots } = cardTotals(card);

  if (
    discipline.stages.length !== 2 ||
    shotCount === 0 ||
    shotCount > halfShots ||
    warmupShots > LIMITS.shotsPerSession - halfShots
  ) {
    return undefined;
  }

  const own = summariseSession(
    card.key,
    createSession(toCards(card, choices), choices)
  );
  const isHalf = ({ scoredShots, faces }: SessionSummary) =>
    faces.length === 1 && scoredShots <= halfShots;
  const isOneFace = discipline.stages[0].face === discipline.stages[1]?.face;
  const distance = ({ shotAt }: SessionSummary) =>
    Math.abs(shotAt - own.shotAt);

  return summaries
    .filter(
      other =>
        getFirstCard(other)?.startNumber === card.startNumber &&
        other.disciplineCode === discipline.code &&
        distance(other) <= LONGEST_INTERVAL_MS &&
        isHalf(own) &&
        isHalf(other) &&
        (isOneFace || other.faces[0]?.face !== own.faces[0]?.face)
    )
    .sort((a, b) => distance(a) - distance(b))[0];
}
