import { mayGrow } from '../scoreboard/live';
import { QUIET_MS } from '../scoreboard/review';
import { getFirstCard } from '../sessions/session-source';
import type { SessionSummary } from '../sessions/session-summary';
import { beats, marksOf, weightiestFirst, type Mark } from './marks';
import {
  getResults,
  progressAfter,
  type Progress,
  type SessionChange
} from './progress';
import { standingMark } from './records';
import { resultOf } from './results';

export interface BeatenRecord {
  mark: Mark;
  previous: Mark;
}

/** A new or changed session whose records are yet to be checked. */
interface Contender {
  id: string;
  /** When it counts as finished, in milliseconds since 1970. */
  dueAt: number;
  /** The records that it held already, which it cannot win again. */
  held: string[];
}

/** What must outlive a restart. Plain JSON. */
export interface CelebrationMemory {
  waiting: Contender[];
  /** Record holders that were deleted. Bringing one back is no new record. */
  retired: string[];
}

export interface CelebrationInput {
  before: Progress;
  after: Progress;
  changes: readonly SessionChange[];
  /** False for an undo or a restore, which bring back what is not new. */
  isNews: boolean;
  summaryOf: (id: string) => SessionSummary | undefined;
  now: number;
}

export const EMPTY_MEMORY: CelebrationMemory = { waiting: [], retired: [] };

const RETIRED_KEPT = 200;

/** The session's marks that are the standing record. */
function heldMarks(progress: Progress, session: SessionSummary | undefined) {
  const result = session && resultOf(session);

  if (!result) {
    return [];
  }

  const results = getResults(progress, result.course.disciplineCode);

  return marksOf(result).filter(
    ({ key }) => standingMark(results, key)?.result.id === result.id
  );
}

/** A scoreboard's session may grow until it has its full course or has been quiet for 30 minutes. */
function finishedAt(session: SessionSummary, now: number): number {
  return mayGrow(session)
    ? Math.min(session.lastShotAt ?? now, now) + QUIET_MS
    : now;
}

function beatenBy(
  finished: readonly Contender[],
  standing: Progress,
  { after, summaryOf }: CelebrationInput
): BeatenRecord[] {
  return finished
    .flatMap(({ id, held }) =>
      heldMarks(after, summaryOf(id)).filter(({ key }) => !held.includes(key))
    )
    .sort(weightiestFirst)
    .flatMap(mark => {
      const previous = standingMark(
        getResults(standing, mark.course.disciplineCode),
        mark.key
      );

      return previous && beats(mark, previous) ? { mark, previous } : [];
    });
}

/** The records that one batch of changes, or the passing of time, has beaten. The weightiest is first. */
export function checkRecords(
  memory: CelebrationMemory,
  input: CelebrationInput
): { memory: CelebrationMemory; beaten: BeatenRecord[] } {
  const { before, changes, isNews, summaryOf, now } = input;
  const contenders = new Map(memory.waiting.map(each => [each.id, each]));
  const retired = new Set(memory.retired);
  const earlier = new Map<string, SessionSummary | undefined>();

  for (const change of changes) {
    const { after: session } = change;
    const id = (session ?? change.before)?.id ?? '';
    const held = heldMarks(before, change.before).map(({ key }) => key);

    earlier.set(id, change.before);

    if (!session) {
      contenders.delete(id);

      if (held.length > 0) {
        retired.add(id);
      }
    } else if (
      !retired.delete(id) &&
      isNews &&
      !getFirstCard(session)?.isBackfill
    ) {
      contenders.set(id, {
        id,
        dueAt: finishedAt(session, now),
        held: contenders.get(id)?.held ?? held
      });
    }
  }

  const all = [...contenders.values()];
  // A session that is still growing is not yet a record to beat.
  const standing = progressAfter(
    before,
    memory.waiting.map(({ id }) => ({
      before: earlier.has(id) ? earlier.get(id) : summaryOf(id),
      after: undefined
    }))
  );

  return {
    memory: {
      waiting: all.filter(({ dueAt }) => dueAt > now),
      retired: [...retired].slice(-RETIRED_KEPT)
    },
    beaten: beatenBy(
      all.filter(({ dueAt }) => dueAt <= now),
      standing,
      input
    )
  };
}

/** Adds to a celebration that is under way. A record beaten twice keeps its margin over the old one. */
export function withLaterRecords(
  earlier: readonly BeatenRecord[],
  later: readonly BeatenRecord[]
): BeatenRecord[] {
  const records = new Map<string, BeatenRecord>();

  for (const { mark, previous } of [...earlier, ...later]) {
    const name = mark.course.disciplineCode + mark.key;

    records.set(name, {
      mark,
      previous: records.get(name)?.previous ?? previous
    });
  }

  return [...records.values()].sort((a, b) => weightiestFirst(a.mark, b.mark));
}
