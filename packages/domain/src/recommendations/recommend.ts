import { DAY_MS, dayNumber, type PlainDate } from '../dates/plain-date';
import type { Catalogue } from '../disciplines/catalogue';
import type { Discipline, DisciplineCode } from '../disciplines/disciplines';
import { groupByKey } from '../group-by';
import { getLevelScore, getMeanShare } from '../progress/level';
import { derivedId } from '../schemas/derived-ids';
import type { Entity } from '../schemas/kinds';
import type { SessionSummary } from '../sessions/session-summary';
import { listBasicDrills, chooseDrill } from './advice';
import {
  CATEGORY_OF_RULE,
  type Fault,
  type Finding
} from '../schemas/finding.schema';
import { findOffCentreGroup, findStretchedGroup } from './group-faults';
import {
  findUnevenRhythm,
  createWeakSeriesRule,
  findWeakStage
} from './score-faults';

export type Recommendation = Entity<'recommendations'>;

export interface RecommendationInput {
  /** Newest first. Only the most recent are read. */
  sessions: readonly SessionSummary[];
  stored: readonly Recommendation[];
  mainDiscipline: DisciplineCode | null;
  catalogue: Catalogue;
  today: PlainDate;
}

const RECENT_SESSIONS = 100;
/** Counted back from the newest session, so that a break does not empty the list. */
const RECENT_DAYS = 180;
const MAX_DISCIPLINES = 3;
const SESSIONS_PER_DISCIPLINE = 12;
const LONG_BREAK_DAYS = 21;

/** New sessions needed before a closed topic may be raised again. */
const FAULT_WAIT = { done: 3, dismissed: 10 };
const TRAINING_WAIT = { done: 1, dismissed: 3 };

/** The most pressing first. */
const FAULT_RULES = {
  'off-centre': findOffCentreGroup,
  'weak-stage': findWeakStage,
  'weak-last-series': createWeakSeriesRule('last'),
  'weak-first-series': createWeakSeriesRule('first'),
  'group-shape': findStretchedGroup,
  'uneven-rhythm': findUnevenRhythm
};

function getTopic(finding: Finding): string {
  if (finding.rule === 'long-break') {
    return `long-break/${finding.lastDay}`;
  }

  const isShape = ['tall-group', 'wide-group'].includes(finding.rule);

  return `${isShape ? 'group-shape' : finding.rule}/${finding.disciplineCode}`;
}

const getCreationTime = ({ createdAt }: Recommendation) =>
  createdAt ? Date.parse(createdAt) : 0;

function newestRecommendationFirst(a: Recommendation, b: Recommendation) {
  return getCreationTime(b) - getCreationTime(a) || (a.id < b.id ? -1 : 1);
}

const isOpen = ({ status }: Recommendation) => status === 'open';

/** The stored recommendations on each topic, newest first. */
type Topics = ReadonlyMap<string, readonly Recommendation[]>;

function groupByTopic(stored: readonly Recommendation[]): Topics {
  return groupByKey(stored, ({ finding }) =>
    finding ? getTopic(finding) : ''
  );
}

/** The sessions shot since the topic was last closed; none until there are enough. */
function listFreshSessions(
  sessions: readonly SessionSummary[],
  earlier: readonly Recommendation[] = [],
  wait: typeof FAULT_WAIT
): readonly SessionSummary[] {
  const [last] = earlier;

  if (!last || earlier.some(isOpen)) {
    return sessions;
  }

  const closedAt = getCreationTime(last);
  const fresh = sessions.filter(({ shotAt }) => shotAt > closedAt);
  const needed = last.status === 'done' ? wait.done : wait.dismissed;

  return fresh.length < needed ? [] : fresh;
}

function suggestTraining(
  sessions: readonly SessionSummary[],
  discipline: Discipline,
  faults: readonly Fault[],
  earlier: readonly Recommendation[] = []
): Finding {
  const last = earlier[0]?.finding;
  const basics = listBasicDrills(discipline);
  const turn = earlier.length % basics.length;
  const drills = [
    ...faults.map(fault => chooseDrill(fault, discipline)),
    ...basics.slice(turn),
    ...basics
  ];
  const reopened = earlier.find(isOpen)?.finding;
  const drill =
    drills.find(
      each => reopened?.rule === 'training' && each === reopened.drill
    ) ?? drills.find(each => last?.rule !== 'training' || each !== last.drill);
  const fault = faults.find(each => chooseDrill(each, discipline) === drill);
  const scored = sessions.flatMap(session =>
    session.countsForScore ? getLevelScore(session, discipline) : []
  );

  return {
    rule: 'training',
    disciplineCode: discipline.code,
    sessions: scored.length,
    drill: drill ?? 'match-rehearsal',
    ...(scored.length > 0 && { percent: getMeanShare(scored).percent }),
    ...(fault && { fault })
  };
}

function listFindings(
  sessions: readonly SessionSummary[],
  discipline: Discipline | undefined,
  topics: Topics
): Finding[] {
  if (!discipline) {
    return [];
  }

  const scored = sessions.filter(({ countsForScore }) => countsForScore);
  const faults = Object.entries(FAULT_RULES).flatMap(([topic, rule]) => {
    const earlier = topics.get(`${topic}/${discipline.code}`);
    const fresh = listFreshSessions(scored, earlier, FAULT_WAIT);

    return rule(fresh.slice(0, SESSIONS_PER_DISCIPLINE), discipline) ?? [];
  });
  const drills = topics.get(`training/${discipline.code}`);
  const latest = sessions.slice(0, SESSIONS_PER_DISCIPLINE);

  return listFreshSessions(sessions, drills, TRAINING_WAIT).length > 0
    ? [...faults, suggestTraining(latest, discipline, faults, drills)]
    : faults;
}

/** Nothing here depends on the device or the moment, so two devices make the very same record. */
function toRecommendation(
  finding: Finding,
  newest: SessionSummary,
  topics: Topics
): Recommendation {
  const topic = getTopic(finding);
  const taken = new Set(topics.get(topic)?.map(({ id }) => id));
  let round = taken.size;
  let id: string;

  do {
    id = derivedId('recommendation', topic, String(round++));
  } while (taken.has(id));

  return {
    id: topics.get(topic)?.find(isOpen)?.id ?? id,
    category: CATEGORY_OF_RULE[finding.rule],
    text: '',
    createdAt: new Date(newest.shotAt).toISOString(),
    status: 'open',
    finding
  };
}

function computeRecommendations(
  { sessions, mainDiscipline, catalogue, today }: RecommendationInput,
  topics: Topics
): Recommendation[] {
  // A session with a mistyped year would hold back every topic closed after it.
  const past = sessions
    .slice(0, RECENT_SESSIONS)
    .filter(({ day }) => dayNumber(day) <= dayNumber(today) + 1);
  const [newest] = past;

  if (!newest) {
    return [];
  }

  const recent = past.filter(
    ({ shotAt }) => newest.shotAt - shotAt <= RECENT_DAYS * DAY_MS
  );
  const shot = [
    ...new Set(recent.flatMap(each => each.disciplineCode ?? []))
  ].filter(code => catalogue.all.some(each => each.code === code));
  const main = shot.filter(code => code === mainDiscipline);
  const codes = [...new Set([...main, ...shot])].slice(0, MAX_DISCIPLINES);
  const findings = codes.flatMap(code =>
    listFindings(
      recent.filter(({ disciplineCode }) => disciplineCode === code),
      catalogue.find(code),
      topics
    )
  );
  const longBreak: Finding = { rule: 'long-break', lastDay: newest.day };

  if (codes.length === 0 && mainDiscipline) {
    findings.push(
      ...listFindings(
        recent.filter(({ countsForScore }) => !countsForScore),
        catalogue.find(mainDiscipline),
        topics
      )
    );
  }

  if (
    dayNumber(today) - dayNumber(newest.day) >= LONG_BREAK_DAYS &&
    (topics.get(getTopic(longBreak))?.some(isOpen) ?? true)
  ) {
    findings.unshift(longBreak);
  }

  return findings.map(finding => toRecommendation(finding, newest, topics));
}

/**
 * Open ones, the most pressing first, and closed ones, newest first. What the rules
 * find is not stored until the shooter acts on it, and has no `text` before then. One that
 * was reopened shows what the rules find today, if they still find anything.
 */
export function recommend(input: RecommendationInput): {
  open: Recommendation[];
  closed: Recommendation[];
} {
  const stored = [...input.stored].sort(newestRecommendationFirst);

  return {
    open: [
      ...stored.filter(each => isOpen(each) && !each.finding),
      ...computeRecommendations(input, groupByTopic(stored))
    ],
    closed: stored.filter(({ status }) => status !== 'open')
  };
}
