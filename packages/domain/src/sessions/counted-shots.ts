import { getSessionDiscipline } from '../disciplines/catalogue';
import {
  getSeriesLength,
  stageAtShot,
  type Discipline,
  type ScoringMode
} from '../disciplines/disciplines';
import { splitWhere } from '../group-by';
import type { Session } from '../schemas/session.schema';
import { isImported } from './session-source';
import { readShots } from './shot-roles';
import type { Shot } from './shot';

export interface CountedShot extends Shot {
  /** Its place among the stored shots. */
  place: number;
  stage: number;
}

/** A session's shots with the user's edits applied. */
export interface CountedShots {
  discipline: Discipline | null;
  scoring: ScoringMode;
  /** The scored shots, a list for each series. */
  series: CountedShot[][];
  warmups: CountedShot[];
  /** Those shots, and the ones that were only counted. */
  warmupRounds: number;
  setAside: CountedShot[];
  unscoredRounds: number;
}

type Draft = Shot & { place: number };

const USUAL_SERIES_LENGTH = 10;

/** A stated stage, where the discipline has it, or the one at that place in the course. */
export function resolveStage(
  discipline: Discipline | null,
  stated: number | undefined,
  coursePlace: number
): number {
  if (!discipline) {
    return 0;
  }

  return stated !== undefined && stated < discipline.stages.length
    ? stated
    : stageAtShot(discipline, coursePlace);
}

/** Counts the shots off into whole series, since the user's flags have changed which are scored. */
export function renumber(
  scored: Pick<Shot, 'seriesNo' | 'index' | 'stage'>[],
  discipline: Discipline | null
): void {
  let seriesNo = 0;
  let index = 0;
  let length = 0;

  scored.forEach((shot, at) => {
    if (index === length || shot.stage !== scored[at - 1]?.stage) {
      seriesNo += 1;
      index = 0;
      length = discipline
        ? getSeriesLength(discipline, resolveStage(discipline, shot.stage, at))
        : USUAL_SERIES_LENGTH;
    }

    shot.seriesNo = seriesNo;
    shot.index = ++index;
  });
}

/** A card that was given row by row is still one card. */
function joinRowsIntoCards(scored: Draft[], cardLength: number): void {
  const rowLength = Math.max(...scored.map(({ index }) => index));

  if (cardLength % rowLength === 0) {
    for (const shot of scored) {
      const bull = (shot.seriesNo - 1) * rowLength + shot.index - 1;

      shot.seriesNo = Math.floor(bull / cardLength) + 1;
      shot.index = (bull % cardLength) + 1;
    }
  }
}

function splitIntoSeries(
  scored: Draft[],
  discipline: Discipline | null
): CountedShot[][] {
  const groups = splitWhere(
    scored,
    (shot, group) =>
      shot.stage !== group[0]?.stage || shot.seriesNo !== group[0]?.seriesNo
  );
  // A series cut short still takes a whole series' room in the course.
  const longest = Math.max(...groups.map(group => group.length));
  let coursePlace = 0;

  return groups.flatMap(group => {
    const firstStage = resolveStage(discipline, group[0]?.stage, coursePlace);
    const length = discipline ? getSeriesLength(discipline, firstStage) : 0;
    const staged = group as CountedShot[];
    let place = coursePlace;
    let spansStages = false;

    for (const shot of group) {
      shot.stage = resolveStage(discipline, shot.stage, place++);
      spansStages ||= shot.stage !== firstStage;
    }

    coursePlace += Math.max(Math.min(length, longest), group.length);

    return spansStages
      ? splitWhere(staged, (shot, part) => shot.stage !== part[0]?.stage)
      : [staged];
  });
}

/** A source's whole rings must not pass for a decimal total. */
function hasWholeRingsOnly(session: Session, shots: readonly Shot[]): boolean {
  return (
    isImported(session) &&
    !shots.some(({ hasDecimal }) => hasDecimal) &&
    shots.some(({ value }) => value > 0)
  );
}

/** Every shot in its stored order, with the series and index that it counts under. */
export function numberShots(session: Session) {
  const discipline = getSessionDiscipline(session);
  const { shots, roles, unscoredRounds } = readShots(session);
  const scored: Draft[] = [];
  const warmups: CountedShot[] = [];
  const setAside: CountedShot[] = [];
  let isRegrouped = false;

  // The shots are freshly unpacked, so changing them in place saves a copy of each.
  (shots as Draft[]).forEach((shot, place) => {
    const role = roles[place];

    isRegrouped ||= shot.isWarmup !== (role === 'warmup');
    shot.place = place;
    shot.isWarmup = role === 'warmup';

    if (role === 'scored') {
      scored.push(shot);
    } else {
      shot.stage = resolveStage(discipline, shot.stage, scored.length);
      (shot.isWarmup ? warmups : setAside).push(shot as CountedShot);
    }
  });

  if (isRegrouped) {
    renumber(scored, discipline);
  } else if (discipline?.isByCard && !session.capture.seriesLength) {
    joinRowsIntoCards(scored, discipline.shotsPerSeries);
  }

  return {
    discipline,
    shots,
    roles,
    scored,
    warmups,
    setAside,
    unscoredRounds
  };
}

export function countShots(session: Session): CountedShots {
  const { discipline, shots, scored, warmups, setAside, unscoredRounds } =
    numberShots(session);

  return {
    discipline,
    scoring:
      session.capture.scoring ??
      (discipline?.scoring === 'decimal' && !hasWholeRingsOnly(session, shots)
        ? 'decimal'
        : 'whole'),
    series: splitIntoSeries(scored, discipline),
    warmups,
    warmupRounds: warmups.length + (session.extraWarmupRounds ?? 0),
    setAside,
    unscoredRounds
  };
}
