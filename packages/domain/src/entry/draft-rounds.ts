import { sumBy } from 'es-toolkit/math';
import {
  isTyped,
  listEntered,
  type DraftScores,
  type EntryMethod
} from './session-draft';
import { listTotalRows, parseCount } from './typed-totals';

/** The shots that the chosen method would save with a score. */
export function countScored(scores: DraftScores): number {
  return scores.method === 'shots'
    ? sumBy(scores.series, series => listEntered(series).length)
    : sumBy(
        listTotalRows(scores).filter(isTyped),
        ({ shots }) => parseCount(shots) || 0
      );
}

export function countUnscored(scores: DraftScores): number {
  return (
    parseCount(scores.unscoredRounds) +
    Math.max(0, parseCount(scores.roundsFired) - countScored(scores))
  );
}

/** Giving up the score keeps the rounds. */
export function withMethod(
  scores: DraftScores,
  method: EntryMethod
): DraftScores {
  const rounds = countScored(scores) + countUnscored(scores);

  return method === 'unscored' && rounds > 0
    ? { ...scores, method, roundsFired: String(rounds), unscoredRounds: '' }
    : { ...scores, method };
}
