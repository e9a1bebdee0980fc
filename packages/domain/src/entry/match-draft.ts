import { LIMITS } from '../limits';
import { MAX_FIELD_SIZE, type MatchDetails } from '../schemas/session.schema';
import { parseCount } from './typed-totals';

/** A match's details as typed. */
export interface MatchDraft extends Pick<MatchDetails, 'matchLevel'> {
  matchName: string;
  venue: string;
  rank: string;
  fieldSize: string;
}

export interface MatchProblem {
  field: 'match';
  name: keyof MatchDraft;
  code: 'text-too-long' | 'not-a-rank' | 'rank-beyond-field';
}

export function openMatch(details: MatchDetails = {}): MatchDraft {
  return {
    matchName: details.matchName ?? '',
    venue: details.venue ?? '',
    matchLevel: details.matchLevel,
    rank: String(details.rank ?? ''),
    fieldSize: String(details.fieldSize ?? '')
  };
}

/** Undefined when empty, NaN when it is no place in a field. */
function parsePlace(text: string): number | undefined {
  return text.trim() ? parseCount(text, MAX_FIELD_SIZE) || NaN : undefined;
}

export function readMatch(draft = openMatch()): MatchDetails {
  return {
    matchName: draft.matchName.trim() || undefined,
    venue: draft.venue.trim() || undefined,
    matchLevel: draft.matchLevel,
    rank: parsePlace(draft.rank),
    fieldSize: parsePlace(draft.fieldSize)
  };
}

export function listMatchProblems(draft = openMatch()): MatchProblem[] {
  const { rank = 1, fieldSize = Infinity } = readMatch(draft);
  const checks = [
    [
      'matchName',
      'text-too-long',
      draft.matchName.length > LIMITS.textCharacters
    ],
    ['venue', 'text-too-long', draft.venue.length > LIMITS.textCharacters],
    ['rank', 'not-a-rank', Number.isNaN(rank)],
    ['rank', 'rank-beyond-field', rank > fieldSize],
    ['fieldSize', 'not-a-rank', Number.isNaN(fieldSize)]
  ] as const;

  return checks.flatMap(([name, code, fails]) =>
    fails ? { field: 'match', name, code } : []
  );
}
