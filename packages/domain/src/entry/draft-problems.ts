import { isSameJson } from '../json';
import { LIMITS } from '../limits';
import { MAX_DRY_FIRE_MIN } from '../schemas/session.schema';
import { countScored, countUnscored } from './draft-rounds';
import { listMatchProblems, type MatchProblem } from './match-draft';
import type { DraftScores, EnteredShot, SessionDraft } from './session-draft';
import type { Cell } from './shot-entry';
import {
  listTotalRows,
  parseCount,
  readSharedInnerTens,
  readTotal,
  type ScoreRules,
  type TotalFault
} from './typed-totals';

type ShotFault = 'above-top-ring' | 'needs-decimal';

const COUNTS = ['warmupShots', 'roundsFired', 'unscoredRounds'] as const;

export type DraftProblem =
  | MatchProblem
  | { field: 'session'; code: 'no-shots' | 'too-many-shots' }
  | { field: 'notes'; code: 'notes-too-long' }
  | { field: (typeof COUNTS)[number]; code: 'not-a-count' }
  | { field: 'dryFireMin'; code: 'not-minutes' }
  | { field: 'innerTens'; code: 'bad-inner-tens'; best: number }
  | { field: 'shot'; code: ShotFault; cell: Cell; best: number }
  | { field: 'total'; code: TotalFault; row: number; best: number };

export function findShotFault(
  { value, hasDecimal }: EnteredShot,
  { discipline, scoring }: ScoreRules
): ShotFault | null {
  if (Math.floor(value) > discipline.maxRing) {
    return 'above-top-ring';
  }

  return scoring === 'decimal' && !hasDecimal && value > 0
    ? 'needs-decimal'
    : null;
}

function listValueProblems(scores: DraftScores): DraftProblem[] {
  if (scores.method !== 'shots') {
    return listTotalRows(scores).flatMap((typed, row) => {
      const { fault: code, best } = readTotal(typed, scores);

      return code ? { field: 'total', code, row, best } : [];
    });
  }

  return scores.series.flatMap(({ shots }, series) =>
    shots.flatMap((entered, shot): DraftProblem[] => {
      const code = entered && findShotFault(entered, scores);

      return code
        ? [
            {
              field: 'shot',
              code,
              cell: { series, shot },
              best: scores.discipline.maxRing
            }
          ]
        : [];
    })
  );
}

function listScoreProblems(scores: DraftScores): DraftProblem[] {
  if (scores.method === 'dry-fire') {
    return parseCount(scores.dryFireMin, MAX_DRY_FIRE_MIN)
      ? []
      : [{ field: 'dryFireMin', code: 'not-minutes' }];
  }

  const problems = listValueProblems(scores);
  const scored = countScored(scores);
  const unscored = countUnscored(scores);
  const warmups = parseCount(scores.warmupShots);
  const { count, best = 0 } = readSharedInnerTens(scores) ?? {};

  if (Number.isNaN(count)) {
    problems.push({ field: 'innerTens', code: 'bad-inner-tens', best });
  }

  for (const field of COUNTS) {
    if (Number.isNaN(parseCount(scores[field]))) {
      problems.push({ field, code: 'not-a-count' });
    }
  }

  // The warm-up may be only remembered, so beside a score sheet it is no session by itself.
  if (
    scored + unscored === 0 &&
    !(scores.method === 'unscored' && warmups !== 0)
  ) {
    problems.push({ field: 'session', code: 'no-shots' });
  }

  if (
    Math.max(
      unscored,
      scored + Math.min(warmups, scores.storedWarmups.length)
    ) > LIMITS.shotsPerSession
  ) {
    problems.push({ field: 'session', code: 'too-many-shots' });
  }

  return problems;
}

/** `opened` is the draft as an edit began; scores that it left alone are not judged again. */
export function listDraftProblems(
  { scores, isMatch, match, notes }: SessionDraft,
  opened?: SessionDraft
): DraftProblem[] {
  const problems = isSameJson(scores, opened?.scores)
    ? []
    : listScoreProblems(scores);

  if (isMatch && !isSameJson(match, opened?.match)) {
    problems.push(...listMatchProblems(match));
  }

  return notes.length > LIMITS.textCharacters
    ? [...problems, { field: 'notes', code: 'notes-too-long' }]
    : problems;
}
