import { DEFAULT_DISCIPLINE } from '../disciplines/built-in';
import { BUILT_IN_CATALOGUE } from '../disciplines/catalogue';
import { createScores, getCourse, withCourse } from '../entry/entry-course';
import type {
  DraftScores,
  DraftSeries,
  SessionDraft
} from '../entry/session-draft';
import { nextEmptyCell } from '../entry/shot-entry';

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
        : scores
  };
}

/** The session form's kept entry. Running it again changes nothing. */
export function upgradeKeptEntry(entry: KeptEntryFormat1): object {
  if (!entry.draft.scores.disciplineCode) {
    return entry;
  }

  const draft = upgradeDraft(entry.draft);

  return {
    ...entry,
    draft,
    opened: entry.opened && upgradeDraft(entry.opened),
    ...(draft.scores.discipline.isByCard && {
      cursor: nextEmptyCell(draft.scores.series),
      history: []
    })
  };
}
