import type { DisciplineCode } from '../disciplines/disciplines';
import { nameKey } from '../gear/names';
import { MATCH_LEVELS, type SessionSource } from '../schemas/session.schema';
import type { SessionSummary } from './session-summary';

export const SESSION_TYPES = [
  'training',
  'match',
  'podium',
  ...MATCH_LEVELS
] as const;

type SessionType = (typeof SESSION_TYPES)[number];

export interface SessionQuery {
  discipline: DisciplineCode | null;
  source: SessionSource | null;
  type: SessionType | null;
  /** Every word must be in the match's name, its venue or the notes. */
  text: string;
}

export const EMPTY_QUERY: SessionQuery = {
  discipline: null,
  source: null,
  type: null,
  text: ''
};

const PODIUM_PLACES = 3;
const MAX_SUGGESTIONS = 6;

const searchTexts = new WeakMap<SessionSummary, string>();

function getSearchText(session: SessionSummary): string {
  const { matchName, venue, notes } = session;

  if (!matchName && !venue && !notes) {
    return '';
  }

  const text =
    searchTexts.get(session) ?? nameKey([matchName, venue, notes].join(' '));

  searchTexts.set(session, text);

  return text;
}

function hasType(
  { isMatch, matchLevel, rank = Infinity }: SessionSummary,
  type: SessionType
): boolean {
  return isMatch
    ? type === 'match' ||
        type === matchLevel ||
        (type === 'podium' && rank <= PODIUM_PLACES)
    : type === 'training';
}

export function findSessions(
  sessions: readonly SessionSummary[],
  { discipline, source, type, text }: SessionQuery
): SessionSummary[] {
  const words = nameKey(text).split(' ').filter(Boolean);

  return sessions.filter(
    session =>
      (!discipline || session.disciplineCode === discipline) &&
      (!source || session.source === source) &&
      (!type || hasType(session, type)) &&
      (words.length === 0 ||
        words.every(word => getSearchText(session).includes(word)))
  );
}

/** Earlier values that contain what is typed so far. The sessions are newest first. */
export function suggestMatchValues(
  sessions: readonly SessionSummary[],
  field: 'matchName' | 'venue',
  typed: string
): string[] {
  const wanted = nameKey(typed);
  const found = new Map<string, string>();

  for (const value of new Set(sessions.map(session => session[field] ?? ''))) {
    const key = nameKey(value);

    if (key && key.includes(wanted) && !found.has(key)) {
      found.set(key, value);
    }
  }

  return [...found.values()].slice(0, MAX_SUGGESTIONS);
}
