import {
  bestShotTenths,
  fullMatchShots,
  fullStageShots,
  type Discipline,
  type ScoringMode
} from '@shooting/domain/disciplines/disciplines';
import { LIMITS } from '@shooting/domain/limits';
import { countPossibleInnerTens } from '@shooting/domain/schemas/capture-problems';
import type { StatedTotal } from '@shooting/domain/schemas/capture.schema';
import { sumOfTotals } from '@shooting/domain/scoring/totals';
import { dropRightWhile } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import {
  findMaximum,
  parseNumber,
  parseTotal,
  type PrintedTotal
} from '../cards/printed-values';
import type { RowCells } from './read-rows';
import { refuseRow } from './row-error';
import type { SheetSession } from './sheet.types';

type Score = Pick<
  SheetSession,
  'shotCount' | 'total' | 'innerTens' | 'totals' | 'totalsBy' | 'scoring'
>;

/** A series or a stage, with its place among the row's. */
type Part = PrintedTotal & { place: number };

export function readShotCount(text: string): number | undefined {
  const shots = parseNumber(text, true);

  if (
    text &&
    !(shots >= 0 && shots <= LIMITS.shotsPerSession && shots % 1 === 0)
  ) {
    refuseRow('bad-shots', text);
  }

  return text ? shots : undefined;
}

function readParts(cells: RowCells, role: 'series' | 'stage'): Part[] {
  const columns = cells.list(role);
  // One cell may hold them all: `93 | 95 | 91`.
  const texts =
    columns.length === 1
      ? (columns[0] ?? '').split(/\s*[|/+;]\s*|,?\s+(?:-\s+)?|-(?!\d+\s?[x*])/i)
      : columns;
  const parts = dropRightWhile(texts, text => !text).flatMap((text, place) =>
    text ? { ...(parseTotal(text) ?? refuseRow('bad-total', text)), place } : []
  );

  // A lone number under "Series" is how many there were.
  return columns.length === 1 && parts.length === 1 && cells.get('total')
    ? []
    : parts;
}

/** How many shots each part holds: by the row's count where it has one, or else the fewest that can make the totals. */
function sizeParts(
  parts: Part[],
  discipline: Discipline,
  bestShot: number,
  shots: number | undefined,
  areStages: boolean
): Pick<Score, 'totals' | 'totalsBy'> {
  const { shotsPerSeries } = discipline;
  const stageShots = fullStageShots(discipline);
  const asStages = {
    totalsBy: 'stage' as const,
    totals: parts.map(({ place, ...part }) => ({
      ...part,
      stage: place,
      shots: stageShots[place] ?? NaN
    }))
  };
  const asSeries = (size: number) => ({
    totals: parts.map(({ place, ...part }, at): StatedTotal => ({
      ...part,
      shots:
        shots && at === parts.length - 1
          ? Math.min(size, shots - at * size)
          : size,
      seriesNo:
        place === (parts[at - 1]?.place ?? -1) + 1 ? undefined : place + 1
    }))
  });
  const sizes = shots
    ? [shotsPerSeries, shots / parts.length]
    : [shotsPerSeries, 10, fullMatchShots(discipline) / parts.length];
  const [usual, ...longer] = sizes.filter(Number.isInteger).map(asSeries);
  const stages = stageShots.length > 1 ? [asStages] : [];
  const isByStage =
    areStages ||
    (parts.length === stageShots.length &&
      parts.some(({ total }) => total > 10 * bestShot));

  return (
    [...(isByStage ? stages : []), usual, ...longer].find(
      each =>
        each?.totals.every(
          part => part.shots > 0 && part.total <= part.shots * bestShot + 0.01
        ) &&
        (!shots || sumBy(each.totals, part => part.shots) === shots)
    ) ?? {}
  );
}

function readInnerTens(
  cells: RowCells,
  stated: PrintedTotal | undefined,
  parts: Part[]
) {
  const text = cells.get('innerTens');

  if (text) {
    return parseNumber(text.replace(/^[-x]\s*|\s*[xv*]$/gi, ''), true);
  }

  return (
    stated?.innerTens ??
    (parts.some(part => part.innerTens !== undefined)
      ? sumBy(parts, part => part.innerTens ?? 0)
      : null)
  );
}

/** A maximum of 654 says both that there are 60 scored shots and that they are decimal. */
function readMaximum(
  text: string | undefined,
  discipline: Discipline,
  fired = Infinity
) {
  const tenths = Math.round((parseTotal(text)?.total ?? NaN) * 10);

  return (['whole', 'decimal'] as const)
    .map(scoring => ({
      scoring,
      shots: tenths / bestShotTenths(discipline, scoring)
    }))
    .find(
      ({ shots }) =>
        Number.isInteger(shots) &&
        shots > 0 &&
        shots <= Math.min(fired, LIMITS.shotsPerSession)
    );
}

/** A row's total, with as much detail as its columns give. Without a count of shots it is the full course. */
export function readScore(
  cells: RowCells,
  totalText: string,
  discipline: Discipline,
  shotsInName: number | undefined
): Score {
  const stated = totalText
    ? (parseTotal(totalText) ?? refuseRow('bad-total', totalText))
    : undefined;
  const series = readParts(cells, 'series');
  const parts = series.length > 0 ? series : readParts(cells, 'stage');
  const total =
    stated?.total ??
    (parts.length > 0 ? sumOfTotals(parts) : refuseRow('no-total'));
  const fired = readShotCount(cells.get('shots'));
  const maximum = readMaximum(
    cells.get('maxTotal') || findMaximum(totalText),
    discipline,
    fired
  );
  // Numbered columns may hold single shots.
  const areShots =
    parts.length > 2 &&
    parts.every(part => part.total < discipline.maxRing + 1);
  const counted =
    maximum?.shots ?? fired ?? (areShots ? parts.length : shotsInName);
  const hasTenths = [{ total }, ...parts].some(
    each => !Number.isInteger(each.total)
  );
  const mayBeDecimal = hasTenths || discipline.scoring === 'decimal';

  // A formula gives 0 for a day that was planned and never shot.
  if (total === 0 && !cells.get('sessionId')) {
    refuseRow('no-total');
  }

  if (parts.length > 0 && sumOfTotals(parts) !== total) {
    refuseRow('wrong-sum', total, sumOfTotals(parts));
  }

  const bestShot =
    bestShotTenths(discipline, mayBeDecimal ? 'decimal' : 'whole') / 10;
  const sized =
    parts.length > 0
      ? sizeParts(parts, discipline, bestShot, counted, series.length === 0)
      : {};
  const shots =
    counted ??
    (sized.totals
      ? sumBy(sized.totals, part => part.shots)
      : fullMatchShots(discipline));
  const isOverWhole = [{ total, shots }, ...(sized.totals ?? [])].some(
    each => each.total > each.shots * discipline.maxRing
  );
  const scoring: ScoringMode =
    hasTenths ||
    maximum?.scoring === 'decimal' ||
    (mayBeDecimal && (isOverWhole || /[.,]0\b/.test(totalText)))
      ? 'decimal'
      : 'whole';
  const innerTens = readInnerTens(cells, stated, parts);

  if (
    Math.round(total * 10) > shots * bestShotTenths(discipline, scoring) ||
    Math.round(total * 10) / 10 !== total ||
    shots === 0
  ) {
    refuseRow('impossible-total', total, shots);
  }

  if (shots > LIMITS.shotsPerSession) {
    refuseRow('bad-shots', shots);
  }

  if (
    innerTens !== null &&
    !(
      innerTens >= 0 &&
      innerTens % 1 === 0 &&
      innerTens <= countPossibleInnerTens({ shots, total }, discipline.maxRing)
    )
  ) {
    refuseRow('bad-inner-tens', cells.get('innerTens') || innerTens);
  }

  const areInnerTensByPart =
    sumBy(parts, part => part.innerTens ?? 0) === innerTens &&
    sized.totals?.every(
      part =>
        (part.innerTens ?? 0) <=
        countPossibleInnerTens(part, discipline.maxRing)
    );

  return {
    shotCount: shots,
    total,
    innerTens,
    scoring,
    ...(sized.totals
      ? {
          ...sized,
          totals: sized.totals.map(part => ({
            ...part,
            innerTens: areInnerTensByPart ? (part.innerTens ?? 0) : undefined
          }))
        }
      : {
          totals: [{ shots, total, innerTens: innerTens ?? undefined }],
          totalsBy: shots > discipline.shotsPerSeries ? 'session' : undefined
        })
  };
}
