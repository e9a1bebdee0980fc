import { z } from 'zod';
import { LIMITS } from '../limits';
import { instant } from '../schemas/fields';
import { InvalidRecordError } from '../schemas/kinds';
import { TOO_MANY_SHOTS, type Session } from '../schemas/session.schema';
import { packShots, unpackShots } from '../sessions/packed-shots';
import type { Shot } from '../sessions/shot';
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

type StoredShots = Pick<Session, 'shots' | 'edits'>;

export class ShotsLockedError extends InvalidRecordError {
  constructor(field: string) {
    super(
      `${field}: A scoreboard's session keeps its date and its shots. Of a shot, only isWarmup and isSetAside can change.`
    );
  }
}

/** With the user's edits applied. */
export function publicShots({ shots, edits }: StoredShots): PublicShot[] {
  const flipped = new Set(edits?.flippedWarmups);
  const aside = new Set(edits?.setAside);

  // Field by field, since a spread that adds one takes twice as long.
  return unpackShots(shots).map((shot, place) => ({
    seriesNo: shot.seriesNo,
    index: shot.index,
    value: shot.value,
    hasDecimal: shot.hasDecimal,
    isX: shot.isX,
    stage: shot.stage,
    xMm: shot.xMm,
    yMm: shot.yMm,
    isWarmup: shot.isWarmup !== flipped.has(place),
    isSetAside: aside.has(place) || undefined,
    firedAt:
      shot.firedAt === undefined
        ? undefined
        : new Date(shot.firedAt).toISOString()
  }));
}

function shotOf(sent: PublicShot, hasDecimal: boolean): Shot {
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
function inCourseOrder(shots: readonly PublicShot[]): PublicShot[] {
  const scored = shots
    .filter(shot => !shot.isWarmup)
    .sort((a, b) => a.seriesNo - b.seriesNo || a.index - b.index);

  return shots.map(shot => (shot.isWarmup ? shot : (scored.shift() ?? shot)));
}

function placesWhere(
  shots: readonly PublicShot[],
  matches: (shot: PublicShot, place: number) => unknown
): number[] {
  return shots.flatMap((shot, place) => (matches(shot, place) ? place : []));
}

function setAsidePlaces(shots: readonly PublicShot[]): number[] {
  return placesWhere(shots, shot => shot.isSetAside && !shot.isWarmup);
}

export function storedShots(
  sent: readonly PublicShot[],
  isDecimal: boolean
): StoredShots {
  const shots = inCourseOrder(sent);
  const hasDecimal =
    isDecimal || shots.some(({ value }) => !Number.isInteger(value));

  return {
    shots: packShots(shots.map(shot => shotOf(shot, hasDecimal))),
    edits: { setAside: setAsidePlaces(shots) }
  };
}

/** What the scoreboard measured, at the precision that is stored. */
function measured(shots: readonly Shot[]): string {
  return packShots(
    shots.map(shot => ({
      ...shot,
      isWarmup: false,
      hasDecimal: false,
      stage: undefined
    }))
  );
}

/** The flags of the sent shots as the user's layer over a scoreboard's. */
export function editsOfLockedShots(
  sent: readonly PublicShot[],
  packed: string
): Session['edits'] {
  const locked = unpackShots(packed);

  if (measured(sent.map(shot => shotOf(shot, false))) !== measured(locked)) {
    throw new ShotsLockedError('shots');
  }

  return {
    flippedWarmups: placesWhere(
      sent,
      (shot, place) => Boolean(shot.isWarmup) !== locked[place]?.isWarmup
    ),
    setAside: setAsidePlaces(sent)
  };
}
