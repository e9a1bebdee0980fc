import { range, sumBy } from 'es-toolkit/math';
import { bestShotTenths } from '../disciplines/disciplines';
import { isSameJson } from '../json';
import { LIMITS } from '../limits';
import { parseDecimal, parseWholeNumber } from '../numbers/typed-number';
import { countPossibleInnerTens } from '../schemas/capture-problems';
import { sumOfTotals } from '../scoring/totals';
import {
  countInUse,
  isTotalsMethod,
  isTyped,
  type DraftScores,
  type TypedTotal
} from './session-draft';

export type ScoreRules = Pick<DraftScores, 'discipline' | 'scoring'>;

export type TotalFault =
  | 'bad-total'
  | 'needs-whole-total'
  | 'needs-tenths'
  | 'bad-shots'
  | 'bad-inner-tens';

interface ReadTotal {
  shots: number;
  /** The most that the field at fault can hold; else the best total. */
  best: number;
  total?: number;
  innerTens?: number;
  fault?: TotalFault;
}

/** An empty field is none; NaN is no count. */
export function parseCount(
  text: string,
  most: number = LIMITS.shotsPerSession
): number {
  const { value = NaN, problem } = parseWholeNumber(text);

  if (problem === 'empty') {
    return 0;
  }

  return value >= 0 && value <= most ? value : NaN;
}

/** The rows of the chosen method. One that is untouched takes its shots from the course. */
export function listTotalRows({
  method,
  series,
  totals,
  discipline,
  roundsFired
}: DraftScores): TypedTotal[] {
  if (!isTotalsMethod(method)) {
    return [];
  }

  const count = {
    series: series.length,
    stage: discipline.stages.length,
    session: 1
  }[method];
  // One total for rounds that were counted before covers no more than those.
  const counted = (method === 'session' && parseCount(roundsFired)) || Infinity;

  return range(Math.max(count, countInUse(totals[method], isTyped))).map(at => {
    const covered = series.filter(
      ({ stage }, place) =>
        method === 'session' || at === (method === 'stage' ? stage : place)
    );
    const places = sumBy(covered, ({ shots }) => shots.length);

    return (
      totals[method][at] ?? {
        total: '',
        innerTens: '',
        shots: String(Math.min(places, counted))
      }
    );
  });
}

export function withTotal(
  scores: DraftScores,
  at: number,
  change: Partial<TypedTotal>
): DraftScores {
  const { method, totals } = scores;

  if (!isTotalsMethod(method)) {
    return scores;
  }

  const untouched = listTotalRows({
    ...scores,
    totals: { ...totals, [method]: [] }
  });
  const rows = listTotalRows(scores)
    .map((row, place) => (place === at ? { ...row, ...change } : row))
    .map((row, place) => (isSameJson(row, untouched[place]) ? null : row));

  return { ...scores, totals: { ...totals, [method]: rows } };
}

export function readTotal(
  row: TypedTotal,
  { discipline, scoring }: ScoreRules
): ReadTotal {
  const shots = parseCount(row.shots) || 0;
  const best = (shots * bestShotTenths(discipline, scoring)) / 10;
  const { value: total } = parseDecimal(row.total, best);
  const refuse = (fault: TotalFault) => ({ shots, best, fault });

  if (!isTyped(row)) {
    return { shots, best };
  }

  if (shots === 0) {
    return refuse('bad-shots');
  }

  if (total !== undefined && scoring === 'whole' && !Number.isInteger(total)) {
    return refuse('needs-whole-total');
  }

  if (total === undefined || total < 0 || total > best) {
    return refuse('bad-total');
  }

  if (Math.round(total * 10) / 10 !== total) {
    return refuse('needs-tenths');
  }

  const most = countPossibleInnerTens({ shots, total }, discipline.maxRing);
  const innerTens = row.innerTens.trim()
    ? parseCount(row.innerTens, most)
    : undefined;

  return Number.isNaN(innerTens)
    ? { ...refuse('bad-inner-tens'), best: most }
    : { shots, best, total, innerTens };
}

/** The count for all the totals together. It serves until each total states its own. */
export function readSharedInnerTens(scores: DraftScores) {
  const rows = listTotalRows(scores)
    .filter(isTyped)
    .map(row => readTotal(row, scores));

  if (
    scores.innerTens === undefined ||
    rows.every(({ innerTens }) => innerTens !== undefined)
  ) {
    return undefined;
  }

  const best = countPossibleInnerTens(
    {
      shots: sumBy(rows, ({ shots }) => shots),
      total: sumOfTotals(rows.map(({ total = 0 }) => ({ total })))
    },
    scores.discipline.maxRing
  );

  return {
    best,
    count: scores.innerTens.trim()
      ? parseCount(scores.innerTens, best)
      : undefined
  };
}

/** True when no further digit could belong to the total, so the form can move on. */
export function isTotalComplete(row: TypedTotal, rules: ScoreRules): boolean {
  const { total, best } = readTotal(row, rules);

  return (
    total !== undefined &&
    (rules.scoring === 'whole' ? total * 10 > best : /[.,]\d$/.test(row.total))
  );
}
