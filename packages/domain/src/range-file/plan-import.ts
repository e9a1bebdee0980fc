import { DISCIPLINES, fullMatchShots } from '../disciplines/disciplines';
import { LIMITS } from '../limits';
import { importedSessionId } from '../schemas/derived-ids';
import { RANGE_FILE_PROVIDER, type Session } from '../schemas/session.schema';
import {
  summariseSession,
  type SessionSummary
} from '../sessions/session-summary';
import { sessionOfCard, withCardParts, type CardChoices } from './card-session';
import { cardTotals } from './card-totals';
import { LONGEST_INTERVAL_MS, type RangeCard } from './range-cards';

/** The user's sessions, as far as an import needs them. */
export interface ImportHistory {
  userId: string;
  summaries: readonly SessionSummary[];
  deleted: readonly (Session & { id: string })[];
  read: (id: string) => Session | undefined;
}

export interface ImportPlan {
  outcome: 'added' | 'joined' | 'updated' | 'unchanged' | 'deleted';
  /** The session that holds the card afterwards. */
  id: string;
  /** For a deleted card: what would restore it, to be written only if the user asks. */
  writes: { id: string; session: Session }[];
}

function holds(
  { origin }: Pick<Session, 'origin'>,
  part: { key: string }
): boolean {
  return origin?.parts?.some(({ key }) => key === part.key) ?? false;
}

export function importedPartKeys(
  sessions: readonly Pick<Session, 'origin'>[]
): Set<string> {
  return new Set(
    sessions.flatMap(({ origin }) => origin?.parts?.map(({ key }) => key) ?? [])
  );
}

/** The session that already has some of the card, live or deleted. */
export function sessionHolding<T extends Pick<Session, 'origin'>>(
  card: RangeCard,
  sessions: readonly T[]
): T | undefined {
  return sessions.find(each => card.parts.some(part => holds(each, part)));
}

/** An imported half of the same two-stage match, which the user may join to this card. */
export function otherHalfOf(
  card: RangeCard,
  choices: CardChoices,
  summaries: readonly SessionSummary[]
): SessionSummary | undefined {
  const discipline = DISCIPLINES[choices.disciplineCode];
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

  const own = summariseSession(card.key, sessionOfCard(card, choices));
  const isHalf = ({ scoredShots, faces }: SessionSummary) =>
    faces.length === 1 && scoredShots <= halfShots;
  const isOneFace = discipline.stages[0].face === discipline.stages[1]?.face;
  const distance = ({ shotAt }: SessionSummary) =>
    Math.abs(shotAt - own.shotAt);

  return summaries
    .filter(
      other =>
        other.origin?.parts?.[0]?.startNumber === card.startNumber &&
        other.disciplineCode === discipline.code &&
        distance(other) <= LONGEST_INTERVAL_MS &&
        isHalf(own) &&
        isHalf(other) &&
        (isOneFace || other.faces[0]?.face !== own.faces[0]?.face)
    )
    .sort((a, b) => distance(a) - distance(b))[0];
}

/** Each part stays with the session that has it; new parts go to the first of those. */
function updatesOf(
  card: RangeCard,
  choices: CardChoices,
  history: ImportHistory,
  firstId: string
): ImportPlan['writes'] {
  const all = [...history.summaries, ...history.deleted];
  const owners = card.parts.map(
    part => all.find(each => holds(each, part))?.id ?? firstId
  );

  return [...new Set(owners)].flatMap(id => {
    const stored = history.read(id);
    const parts = card.parts.filter((_, at) => owners[at] === id);
    const session = stored && withCardParts(stored, card, parts, choices);

    return session && session.shots !== stored.shots ? { id, session } : [];
  });
}

export function planImport(
  card: RangeCard,
  choices: CardChoices,
  history: ImportHistory,
  joinToId?: string
): ImportPlan {
  const live = sessionHolding(card, history.summaries);
  const deleted = sessionHolding(card, history.deleted);

  if (live) {
    const writes = updatesOf(card, choices, history, live.id);

    return {
      outcome: writes.length ? 'updated' : 'unchanged',
      id: live.id,
      writes
    };
  }

  if (deleted) {
    const { id } = deleted;
    const session = withCardParts(deleted, card, card.parts, choices);

    return { outcome: 'deleted', id, writes: [{ id, session }] };
  }

  if (joinToId && history.read(joinToId)) {
    const writes = updatesOf(card, choices, history, joinToId);

    return { outcome: 'joined', id: joinToId, writes };
  }

  const id = importedSessionId(history.userId, RANGE_FILE_PROVIDER, card.key);

  return {
    outcome: 'added',
    id,
    writes: [{ id, session: sessionOfCard(card, choices) }]
  };
}
