import type { ShotFigures } from '../analysis/face-figures';
import { getSessionDiscipline } from '../disciplines/catalogue';
import type { Discipline } from '../disciplines/disciplines';
import type { FaceCode } from '../disciplines/faces';
import type { SessionSummary } from '../sessions/session-summary';
import {
  getCourse,
  getShotCourse,
  listStageCourses,
  type Course
} from './course';
import type { Dated, Timeline } from './timeline';

/** A session that counts for records, level and charts, or one stage of it. */
export interface Result extends Dated {
  session: SessionSummary;
  course: Course;
  total: number;
  /** Only for a stage taken out of a longer session. */
  stage?: number;
}

/** One discipline's results. */
export type Results = Timeline<Result>;

/** `current` is the discipline as it is now, which the user may have changed since the session. */
export function toResult(
  session: SessionSummary,
  current: Discipline
): Result | undefined {
  const { id, shotAt, day, total } = session;

  if (!session.countsForScore || total === null) {
    return undefined;
  }

  const course = getShotCourse(
    (session.ownDiscipline && getSessionDiscipline(session)) ?? current,
    current,
    session.scoring,
    session.stageShots ?? [session.scoredShots]
  );

  return { id, shotAt, day, session, course, total };
}

/** The complete stages of a longer session whose totals are known. */
export function listStageResults(result: Result): Result[] {
  const { session, course: whole } = result;
  const stageTotals =
    whole.scoring === session.scoring
      ? session.stageTotals
      : session.otherStageTotals;

  return stageTotals
    ? listStageCourses(whole).map(({ stage, course }) => ({
        id: result.id,
        shotAt: result.shotAt,
        day: result.day,
        session,
        course,
        total: stageTotals[stage] ?? 0,
        stage
      }))
    : [];
}

/** The same shots in the other scoring mode, where they give that. */
export function toOtherScoring(result: Result): Result | undefined {
  const { discipline, scoring, stageShots, isFormer } = result.course;
  const { otherTotal: total } = result.session;
  const other = scoring === 'whole' ? 'decimal' : 'whole';

  return total === null
    ? undefined
    : {
        ...result,
        total,
        course: getCourse(discipline, other, stageShots, isFormer)
      };
}

export function getInnerTens({ session, stage }: Result): number | null {
  return stage === undefined
    ? session.innerTens
    : (session.stageInnerTens?.[stage] ?? null);
}

export function listFaceFigures({
  session,
  stage
}: Result): (ShotFigures & { face: FaceCode | null })[] {
  if (stage === undefined) {
    return session.faces;
  }

  const face = getSessionDiscipline(session)?.stages[stage]?.face ?? null;
  const whole = session.faces.find(each => each.face === face);
  const own = whole?.stages?.find(each => each.stage === stage) ?? whole;

  return own ? [{ ...own, face }] : [];
}

/** To the 0.01 mm that positions are kept in, so that no record falls by an invisible margin. */
export function getMeanRadius(result: Result, minShots: number): number | null {
  const { session, stage } = result;
  const { shots = 0, meanRadiusMm = null } =
    stage === undefined
      ? { shots: session.positionedShots, meanRadiusMm: session.meanRadiusMm }
      : (listFaceFigures(result)[0]?.group ?? {});

  return meanRadiusMm !== null && shots >= minShots
    ? Math.round(meanRadiusMm * 100) / 100
    : null;
}
