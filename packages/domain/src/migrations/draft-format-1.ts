import { DEFAULT_DISCIPLINE } from '../disciplines/built-in';
import { BUILT_IN_CATALOGUE } from '../disciplines/catalogue';
import { countUnscored } from '../entry/draft-rounds';
import {
  createScores,
  getCourse,
  getUsualCourse,
  withCourse
} from '../entry/entry-course';
import { openSession } from '../entry/open-session';
import {
  countSeriesInUse,
  isTyped,
  listEntered,
  type DraftScores,
  type DraftSeries,
  type SessionDraft
} from '../entry/session-draft';
import { nextEmptyCell } from '../entry/shot-entry';
import { listTotalRows } from '../entry/typed-totals';
import { isSameJson } from '../json';
import type { Session } from '../schemas/session.schema';
import { upgradeTotals } from './session-format-1';

interface DraftFormat1 extends Pick<
  SessionDraft,
  'id' | 'day' | 'gear' | 'isMatch' | 'notes'
> {
  scores: Pick<
    DraftScores,
    'scoring' | 'stage' | 'storedWarmups' | 'warmupShots' | 'unscoredRounds'
  > & {
    disciplineCode?: string;
    method: 'shots' | 'totals' | 'unscored';
    series: (DraftSeries & { total: string })[];
  };
}

export interface KeptEntryFormat1 {
  draft: DraftFormat1;
  opened?: DraftFormat1;
}

/** One long series becomes the session's total, as it does in a stored session. */
function upgradeLoneTotal(scores: DraftScores): DraftScores {
  const { discipline, series, totals } = scores;
  const upgraded = upgradeTotals({
    disciplineCode: discipline.code,
    seriesTotals: series.map(({ shots, stage }) => ({
      shots: shots.length,
      total: 0,
      stage: discipline.stages.length > 1 ? stage : undefined
    }))
  });

  return upgraded.totalsBy
    ? withCourse(
        {
          ...scores,
          method: 'session',
          totals: { series: [], stage: [], session: totals.series }
        },
        getUsualCourse(discipline, upgraded.totals?.[0]?.stage)
      )
    : scores;
}

function upgradeDraft({
  scores: { disciplineCode, method, series, ...kept },
  ...draft
}: DraftFormat1): SessionDraft {
  const discipline =
    BUILT_IN_CATALOGUE.find(disciplineCode) ?? DEFAULT_DISCIPLINE;
  const scores: DraftScores = {
    ...createScores(discipline),
    ...kept,
    ...(method === 'unscored' && {
      roundsFired: kept.unscoredRounds,
      unscoredRounds: ''
    }),
    method: method === 'totals' ? 'series' : method,
    shotsPerSeries: Math.max(...series.map(({ shots }) => shots.length)),
    series: series.map(({ total, ...row }) => row),
    totals: {
      series: series.map(({ total, shots }) =>
        total ? { total, innerTens: '', shots: String(shots.length) } : null
      ),
      stage: [],
      session: []
    }
  };

  return {
    ...draft,
    // It kept no time. Late morning in UTC is that day nearly everywhere.
    startedAt: Date.parse(`${draft.day}T11:00:00Z`),
    scores:
      discipline.isByCard && method === 'shots'
        ? withCourse(scores, {
            ...getCourse(scores),
            seriesCount: 1,
            shotsPerSeries: discipline.shotsPerSeries
          })
        : method === 'totals'
          ? upgradeLoneTotal(scores)
          : scores
  };
}

/** What the scores say, wherever on the sheet they stand. */
function listValues(scores: DraftScores) {
  return [
    [scores.discipline.code, scores.scoring, scores.warmupShots],
    countUnscored(scores),
    scores.series
      .flatMap(listEntered)
      .map(({ value, isX, xMm = null, yMm = null }) => [value, isX, xMm, yMm]),
    listTotalRows(scores).filter(isTyped)
  ];
}

/** Puts the empty series of another sheet back in their places. */
function withGaps(scores: DraftScores, sheet: DraftScores): DraftScores {
  const [series, totals] = [[...scores.series], [...scores.totals.series]];

  sheet.series.slice(0, countSeriesInUse(sheet)).forEach((row, at) => {
    if (!row.shots.some(Boolean) && !isTyped(sheet.totals.series[at])) {
      series.splice(at, 0, row);
      totals.splice(at, 0, null);
    }
  });

  return { ...scores, series, totals: { ...scores.totals, series: totals } };
}

/** The old form closed a session's gaps. Unless the edit starts from today's sheet, they look like another device's change. */
function rebaseEdit(
  draft: SessionDraft,
  opened: SessionDraft,
  stored: Session | undefined
) {
  const sheet = stored && openSession(opened.id, stored).scores;

  if (!sheet || !isSameJson(listValues(sheet), listValues(opened.scores))) {
    return { draft, opened };
  }

  const keepsLayout =
    draft.scores.discipline.code === sheet.discipline.code &&
    draft.scores.shotsPerSeries === sheet.shotsPerSeries;
  const edited = keepsLayout ? withGaps(draft.scores, sheet) : draft.scores;

  return {
    draft: {
      ...draft,
      scores: isSameJson(draft.scores, opened.scores) ? sheet : edited
    },
    opened: { ...opened, scores: sheet }
  };
}

/** The session form's kept entry. Running it again changes nothing. */
export function upgradeKeptEntry(
  entry: KeptEntryFormat1,
  readSession?: (id: string) => Session | undefined
): object {
  if (!entry.draft.scores.disciplineCode) {
    return entry;
  }

  const draft = upgradeDraft(entry.draft);
  const drafts = entry.opened
    ? rebaseEdit(draft, upgradeDraft(entry.opened), readSession?.(draft.id))
    : { draft };
  const { discipline, series } = drafts.draft.scores;

  return {
    ...entry,
    ...drafts,
    ...((discipline.isByCard ||
      series.length !== entry.draft.scores.series.length) && {
      cursor: nextEmptyCell(series),
      history: []
    })
  };
}
