import { uniqBy } from 'es-toolkit/array';
import { findLiveEnd, mayGrow } from '../scoreboard/live';
import { QUIET_MS } from '../scoreboard/review';
import { getFirstCard } from '../sessions/session-source';
import type { SessionSummary } from '../sessions/session-summary';
import { findResults } from './filters';
import { findGoalFilter, findReach, type Goal } from './goals';
import { beats, listMarks, weightiestFirst, type Mark } from './marks';
import {
  findResult,
  getResults,
  applyChanges,
  type Progress,
  type SessionChange
} from './progress';
import { findBestMark } from './records';
import type { Result } from './results';

export interface BeatenRecord {
  mark: Mark;
  previous: Mark;
}

export interface ReachedGoal {
  /** A goal whose total is changed can be reached anew. */
  key: string;
  goal: Goal;
  result: Result;
}

export interface Celebration {
  /** The weightiest is first. */
  records: readonly BeatenRecord[];
  goals: readonly ReachedGoal[];
}

/** A new or changed session whose records are yet to be checked. */
interface Contender {
  id: string;
  /** When it counts as finished, in milliseconds since 1970. */
  dueAt: number;
  /** The records and goals that it held already, which it cannot win again. */
  held: string[];
}

/** What must outlive a restart. Plain JSON. */
export interface CelebrationMemory {
  waiting: Contender[];
  /** Record holders that were deleted. Bringing one back is no new record. */
  retired: string[];
  celebratedGoals?: string[];
}

export interface CelebrationInput {
  before: Progress;
  after: Progress;
  changes: readonly SessionChange[];
  /** False for an undo or a restore, which bring back what is not new. */
  isNews: boolean;
  getSummary: (id: string) => SessionSummary | undefined;
  goals: readonly Goal[];
  now: number;
}

export const EMPTY_MEMORY: CelebrationMemory = {
  waiting: [],
  retired: [],
  celebratedGoals: []
};

const MAX_REMEMBERED = 200;

/** The session's marks that are the standing record. */
function listHeldMarks(
  progress: Progress,
  session: SessionSummary | undefined
) {
  const result = findResult(progress, session);

  if (!result) {
    return [];
  }

  const results = getResults(progress, result.course.disciplineCode);

  return listMarks(result).filter(
    ({ key }) => findBestMark(results, key)?.result.id === result.id
  );
}

/** A scoreboard's session may grow until it has its full course or has been quiet for 30 minutes. */
function getFinishTime(session: SessionSummary, now: number): number {
  return mayGrow(session)
    ? (findLiveEnd(session, now) ??
        Math.min(session.lastShotAt ?? now, now) + QUIET_MS)
    : now;
}

function listGoalsMet(
  progress: Progress,
  session: SessionSummary | undefined,
  goals: readonly Goal[]
): ReachedGoal[] {
  const whole = findResult(progress, session);

  return goals.flatMap(goal => {
    const result = whole && findReach(progress, goal, whole);

    return result ? { key: `goal/${goal.id}/${goal.total}`, goal, result } : [];
  });
}

/** Derived from the sessions, so that a second device does not celebrate it again. */
function wasReachedSinceSet(progress: Progress, goal: Goal): boolean {
  const filter = findGoalFilter(progress, goal);
  const setAt = goal.createdAt ? Date.parse(goal.createdAt) : -Infinity;
  const passes = ({ total, shotAt }: Result) =>
    total >= goal.total && shotAt >= setAt;

  return (
    filter !== undefined &&
    findResults(getResults(progress, goal.disciplineCode), filter, 1, {
      passes
    }).length > 0
  );
}

function listBeatenRecords(
  finished: readonly Contender[],
  standing: Progress,
  { after, getSummary }: CelebrationInput
): BeatenRecord[] {
  return finished
    .flatMap(({ id, held }) =>
      listHeldMarks(after, getSummary(id)).filter(
        ({ key }) => !held.includes(key)
      )
    )
    .sort(weightiestFirst)
    .flatMap(mark => {
      const previous = findBestMark(
        getResults(standing, mark.course.disciplineCode),
        mark.key
      );

      return previous && beats(mark, previous) ? { mark, previous } : [];
    });
}

/** The records and goals that one batch of changes, or the passing of time, has brought. */
export function checkRecords(
  memory: CelebrationMemory,
  input: CelebrationInput
): { memory: CelebrationMemory; celebration: Celebration | undefined } {
  const { before, after, changes, isNews, getSummary, goals, now } = input;
  const contenders = new Map(memory.waiting.map(each => [each.id, each]));
  const retired = new Set(memory.retired);
  const earlier = new Map<string, SessionSummary | undefined>();

  for (const change of changes) {
    const { after: session } = change;
    const id = (session ?? change.before)?.id ?? '';
    const held = [
      ...listHeldMarks(before, change.before),
      ...listGoalsMet(before, change.before, goals)
    ].map(({ key }) => key);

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
        dueAt: getFinishTime(session, now),
        held: contenders.get(id)?.held ?? held
      });
    }
  }

  const all = [...contenders.values()];
  // A session that is still growing is not yet a record to beat.
  const standing = applyChanges(
    before,
    memory.waiting.map(({ id }) => ({
      before: earlier.has(id) ? earlier.get(id) : getSummary(id),
      after: undefined
    }))
  );
  const finished = all.filter(({ dueAt }) => dueAt <= now);
  const { celebratedGoals = [] } = memory;
  const records = listBeatenRecords(finished, standing, input);
  const reached = uniqBy(
    finished.flatMap(({ id, held }) =>
      listGoalsMet(after, getSummary(id), goals).filter(
        ({ key }) => !held.includes(key)
      )
    ),
    ({ key }) => key
  ).filter(
    ({ key, goal }) =>
      !celebratedGoals.includes(key) && !wasReachedSinceSet(standing, goal)
  );

  return {
    memory: {
      waiting: all.filter(({ dueAt }) => dueAt > now),
      retired: [...retired].slice(-MAX_REMEMBERED),
      celebratedGoals: [
        ...celebratedGoals,
        ...reached.map(({ key }) => key)
      ].slice(-MAX_REMEMBERED)
    },
    celebration:
      records.length + reached.length > 0
        ? { records, goals: reached }
        : undefined
  };
}

/** Adds to a celebration that is under way. A record beaten twice keeps its margin over the old one. */
export function joinCelebrations(
  earlier: Celebration,
  later: Celebration
): Celebration {
  const records = new Map<string, BeatenRecord>();

  for (const { mark, previous } of [...earlier.records, ...later.records]) {
    const name = mark.course.disciplineCode + mark.key;

    records.set(name, {
      mark,
      previous: records.get(name)?.previous ?? previous
    });
  }

  return {
    records: [...records.values()].sort((a, b) =>
      weightiestFirst(a.mark, b.mark)
    ),
    goals: [...earlier.goals, ...later.goals]
  };
}
