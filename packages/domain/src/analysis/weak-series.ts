import { mean, sum, sumNthPowerDeviations } from 'simple-statistics';
import { bestShotTenths, type Discipline } from '../disciplines/disciplines';
import type { SessionSummary } from '../sessions/session-summary';
import { listNumberedSeries } from '../sessions/session-totals';
import { toTenths, weigh } from './evidence';
import { MIN_SAMPLE } from './statistics';

const MIN_OTHER_SERIES = 2;
/** In points a shot. */
const MIN_SERIES_GAP = 0.08;

/** The points that each series of a session lost, split into the suspects and the rest. */
interface Losses {
  suspects: number[];
  others: number[];
}

/** A session's full series, with the points that each lost. */
export function listSeriesLosses(
  session: SessionSummary,
  discipline: Discipline
) {
  const { shotsPerSeries } = discipline;
  const best =
    (bestShotTenths(session.ownDiscipline ?? discipline, session.scoring) *
      shotsPerSeries) /
    10;

  return listNumberedSeries(session)
    .map((series, at, all) => ({
      ...series,
      isLast: at === all.length - 1,
      lost: best - series.total
    }))
    .filter(({ shots }) => shots === shotsPerSeries);
}

export function findClearGap(sessions: readonly Losses[], minGap: number) {
  const usable = sessions.filter(
    ({ suspects, others }) =>
      suspects.length > 0 && others.length >= MIN_OTHER_SERIES
  );

  if (usable.length < MIN_SAMPLE) {
    return null;
  }

  const seriesVariance =
    sum(usable.map(({ others }) => sumNthPowerDeviations(others, 2))) /
    sum(usable.map(({ others }) => others.length - 1));
  const { value, isClear } = weigh(
    usable.map(({ suspects, others }) => ({
      value: mean(suspects) - mean(others),
      variance: seriesVariance * (1 / suspects.length + 1 / others.length)
    }))
  );

  return isClear && value >= minGap
    ? { sessions: usable.length, pointsBelow: toTenths(value) }
    : null;
}

/** How far a series clearly trails the others of its own stage, if it does. */
export function findSeriesGap(
  sessions: readonly SessionSummary[],
  discipline: Discipline,
  seriesNo: number | 'last'
) {
  return findClearGap(
    sessions.map(session => {
      const series = listSeriesLosses(session, discipline);
      const suspect = series.find(each =>
        seriesNo === 'last' ? each.isLast : each.seriesNo === seriesNo
      );

      return {
        suspects: suspect ? [suspect.lost] : [],
        others: series
          .filter(each => each !== suspect && each.stage === suspect?.stage)
          .map(({ lost }) => lost)
      };
    }),
    MIN_SERIES_GAP * discipline.shotsPerSeries
  );
}
