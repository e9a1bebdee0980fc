import { z } from 'zod';
import { stageAtShot, type Discipline } from '../disciplines/disciplines';
import { LIMITS } from '../limits';
import { instant } from '../schemas/fields';
import { InvalidRecordError } from '../schemas/kinds';
import { TOO_MANY_SHOTS } from '../schemas/capture.schema';
import type { Session } from '../schemas/session.schema';
import { renumber } from '../sessions/counted-shots';
import { packShots } from '../sessions/packed-shots';
import type { Shot } from '../sessions/shot';
import { readShots, type ShotRole } from '../sessions/shot-roles';
import { acceptingNulls, withoutNulls } from './public-shape';

const ordinal = z.int().min(1).max(1_000_000);
const millimetres = z.number().min(-50_000).max(50_000);

const shotSchema = acceptingNulls({
  seriesNo: ordinal,
  index: ordinal,
  value: z
    .number()
    .min(0)
    .max(10.9, 'A shot is worth 10.9 at most.')
    .refine(
      value => Math.abs(value * 10 - Math.round(value * 10)) < 0.001,
      'A value has one decimal at most.'
    ),
  isX: z.boolean().optional(),
  isWarmup: z.boolean().optional(),
  xMm: millimetres.optional(),
  yMm: millimetres.optional(),
  firedAt: instant.optional(),
  stage: z.int().min(0).max(9).optional(),
  hasDecimal: z
    .boolean()
    .describe('Tells a known 9.0 from a nine whose decimal was never seen.')
    .optional(),
  isSetAside: z
    .boolean()
    .describe("Leaves one of a scoreboard's shots out of the session.")
    .optional()
}).refine(shot => (shot.xMm == null) === (shot.yMm == null), {
  path: ['xMm'],
  message: 'A position needs both xMm and yMm.'
});

/** The length is checked first, so that a huge list is refused without reading it. */
export const shotsSchema = z.preprocess((shots, context) => {
  if (Array.isArray(shots) && shots.length > LIMITS.shotsPerSession) {
    context.addIssue(TOO_MANY_SHOTS);
  }

  return shots;
}, z.array(shotSchema).max(LIMITS.shotsPerSession));

type PublicShot = z.infer<typeof shotSchema>;

export class ShotsLockedError extends InvalidRecordError {
  constructor(field: string) {
    super(
      `${field}: A scoreboard's session keeps its date and its shots. Of a shot, only isWarmup and isSetAside can change.`
    );
  }
}

/** With the user's edits applied. */
export function toPublicShots(session: Session): PublicShot[] {
  const { shots, roles } = readShots(session);

  // Field by field, since a spread that adds one takes twice as long.
  return shots.map((shot, place) => ({
    seriesNo: shot.seriesNo,
    index: shot.index,
    value: shot.value,
    hasDecimal: shot.hasDecimal,
    isX: shot.isX,
    stage: shot.stage,
    xMm: shot.xMm,
    yMm: shot.yMm,
    isWarmup: roles[place] === 'warmup',
    isSetAside: roles[place] === 'aside' || undefined,
    firedAt:
      shot.firedAt === undefined
        ? undefined
        : new Date(shot.firedAt).toISOString()
  }));
}

function toShot(sent: PublicShot, hasDecimal: boolean): Shot {
  const { firedAt, ...shot } = withoutNulls(sent);

  return {
    isX: false,
    isWarmup: false,
    ...shot,
    hasDecimal:
      !Number.isInteger(shot.value) || (shot.hasDecimal ?? hasDecimal),
    firedAt: firedAt === undefined ? undefined : Date.parse(firedAt)
  };
}

/** Warm-up shots are numbered apart, so they keep their places. */
function sortInCourseOrder(shots: readonly PublicShot[]): PublicShot[] {
  const scored = shots
    .filter(shot => !shot.isWarmup)
    .sort((a, b) => a.seriesNo - b.seriesNo || a.index - b.index);

  return shots.map(shot => (shot.isWarmup ? shot : (scored.shift() ?? shot)));
}

function getRole({ isWarmup, isSetAside }: PublicShot): ShotRole {
  return isWarmup ? 'warmup' : isSetAside ? 'aside' : 'scored';
}

/** A series that was left out keeps its room, so the ones after it stay in their own stages. */
function stageAroundGaps(shots: Shot[], discipline: Discipline | null): Shot[] {
  const scored = shots.filter(shot => !shot.isWarmup);
  const used = new Set(shots.map(({ seriesNo }) => seriesNo));
  const numbers = [...new Set(scored.map(({ seriesNo }) => seriesNo))];
  const first = numbers[0] ?? 1;
  const countGapsBefore = (seriesNo: number) =>
    seriesNo -
    first -
    [...used].filter(each => each >= first && each < seriesNo).length;

  if (
    !discipline ||
    discipline.stages.length === 1 ||
    countGapsBefore(numbers.at(-1) ?? first) === 0
  ) {
    return shots;
  }

  const length = Math.max(
    ...numbers.map(each => scored.filter(shot => shot.seriesNo === each).length)
  );
  const stages = new Map(
    numbers.map((seriesNo, at) => [
      seriesNo,
      stageAtShot(discipline, (at + countGapsBefore(seriesNo)) * length)
    ])
  );

  return shots.map(shot =>
    shot.isWarmup
      ? shot
      : { ...shot, stage: shot.stage ?? stages.get(shot.seriesNo) }
  );
}

function findSharedPlace(shots: readonly PublicShot[]): string | undefined {
  const taken = new Set<string>();

  for (const { seriesNo, index } of shots) {
    const place = `shot ${index} of series ${seriesNo}`;

    if (taken.has(place)) {
      return place;
    }

    taken.add(place);
  }

  return undefined;
}

/** The API's own answers state both for every shot. */
const isSentBack = (shot: PublicShot) =>
  'isWarmup' in shot && 'hasDecimal' in shot;

/**
 * A warm-up shot that is made scored keeps its number, which a scored shot may have too. So shots
 * that are sent back are counted off anew, and any others at one place are refused.
 */
export function withOneShotAPlace(
  sent: readonly PublicShot[],
  discipline: Discipline | null
): PublicShot[] {
  const shots = sent.map(withoutNulls);
  const scored = shots.filter(shot => !shot.isWarmup);
  const place = findSharedPlace(scored);

  if (place) {
    if (!shots.every(isSentBack)) {
      throw new InvalidRecordError(`shots: Two shots are ${place}.`);
    }

    renumber(scored, discipline);
  }

  return shots;
}

export function toStoredShots(
  sent: readonly PublicShot[],
  discipline: Discipline | null,
  isDecimal: boolean
): { packed: string; roles: ShotRole[] } {
  const shots = sortInCourseOrder(sent);
  const hasDecimal =
    isDecimal || shots.some(({ value }) => !Number.isInteger(value));

  return {
    packed: packShots(
      stageAroundGaps(
        shots.map(shot => toShot(shot, hasDecimal)),
        discipline
      )
    ),
    roles: shots.map(getRole)
  };
}

/** What the scoreboard measured, at the precision that is stored. */
function packMeasurements(shots: readonly Shot[]): string {
  return packShots(
    shots.map(shot => ({
      ...shot,
      isWarmup: false,
      hasDecimal: false,
      stage: undefined
    }))
  );
}

/** The roles that the sent shots give to a scoreboard's own. */
export function readLockedRoles(
  sent: readonly PublicShot[],
  session: Session
): ShotRole[] {
  if (
    packMeasurements(sent.map(shot => toShot(shot, false))) !==
    packMeasurements(readShots(session).shots)
  ) {
    throw new ShotsLockedError('shots');
  }

  return sent.map(getRole);
}
