import {
  DISCIPLINES,
  stageAtShot,
  type Discipline,
  type ScoringMode
} from '../disciplines/disciplines';
import { splitWhere } from '../group-by';
import type { Session } from '../schemas/session.schema';
import { unpackShots } from './packed-shots';
import type { Shot } from './shot';

export interface CountedShot extends Shot {
  /** Its place among the stored shots, which edits refer to. */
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
  setAside: CountedShot[];
}

type Draft = Shot & { place: number };

export function disciplineOf(
  session: Pick<Session, 'disciplineCode' | 'edits'>
): Discipline | null {
  const code = session.edits?.disciplineCode ?? session.disciplineCode;

  return code ? DISCIPLINES[code] : null;
}

/** A stated stage, where the discipline has it, or the one at that place in the course. */
export function stageOf(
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

function intoSeries(
  scored: Draft[],
  discipline: Discipline | null,
  isRegrouped: boolean
): CountedShot[][] {
  const seriesLength = discipline?.shotsPerSeries ?? 10;
  const groups = splitWhere(
    scored,
    (shot, group) =>
      shot.stage !== group[0]?.stage ||
      (isRegrouped
        ? group.length === seriesLength
        : shot.seriesNo !== group[0]?.seriesNo)
  );
  // A series cut short still takes a whole series' room in the course.
  const room = Math.min(
    seriesLength,
    Math.max(...groups.map(group => group.length))
  );
  let coursePlace = 0;

  return groups.flatMap((group, at) => {
    group.forEach((shot, step) => {
      shot.stage = stageOf(discipline, shot.stage, coursePlace + step);

      if (isRegrouped) {
        shot.seriesNo = at + 1;
        shot.index = step + 1;
      }
    });
    coursePlace += Math.max(room, group.length);

    return splitWhere(
      group as CountedShot[],
      (shot, part) => shot.stage !== part[0]?.stage
    );
  });
}

export function countShots(session: Session): CountedShots {
  const discipline = disciplineOf(session);
  const flipped = new Set(session.edits?.flippedWarmups);
  const aside = new Set(session.edits?.setAside);
  const scored: Draft[] = [];
  const warmups: CountedShot[] = [];
  const setAside: CountedShot[] = [];

  // The shots are freshly unpacked, so changing them in place saves a copy of each.
  (unpackShots(session.shots) as Draft[]).forEach((shot, place) => {
    shot.place = place;
    shot.isWarmup = shot.isWarmup !== flipped.has(place);

    if (shot.isWarmup || aside.has(place)) {
      shot.stage = stageOf(discipline, shot.stage, scored.length);
      (shot.isWarmup ? warmups : setAside).push(shot as CountedShot);
    } else {
      scored.push(shot);
    }
  });

  return {
    discipline,
    scoring: session.scoring ?? discipline?.scoring ?? 'whole',
    series: intoSeries(scored, discipline, flipped.size > 0),
    warmups,
    setAside
  };
}
