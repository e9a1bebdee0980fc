import { z } from 'zod';
import { localDayAt } from '../dates/time-zone';
import { withDiscipline, withEdits } from '../scoreboard/shot-edits';
import { InvalidRecordError } from '../schemas/kinds';
import { sessionFields, type Session } from '../schemas/session.schema';
import { countShots, disciplineOf } from '../sessions/counted-shots';
import { NO_SHOTS } from '../sessions/packed-shots';
import { summariseSession } from '../sessions/session-summary';
import { acceptingNulls, withoutNulls, type PublicShape } from './public-shape';
import {
  editsOfLockedShots,
  publicShots,
  ShotsLockedError,
  shotsSchema,
  storedShots
} from './public-shots';

const { origin, edits, declined, extraWarmupRounds, day, ...sharedFields } =
  sessionFields.shape;

const sentSchema = acceptingNulls({
  ...sharedFields,
  // Some programs write the year 1 or 9999 for a date that they lack.
  date: sharedFields.date.refine(
    date => date >= '1900' && date < '3000',
    'Expected a year from 1900 to 2999.'
  ),
  day: day
    .describe("The local day; by default the date's in the account's zone.")
    .optional(),
  warmupShots: extraWarmupRounds.describe(
    'All warm-up rounds, which are at least the flagged shots.'
  ),
  shots: shotsSchema.optional()
});

type Sent = Partial<z.infer<typeof sentSchema>>;

const figure = z.number().nullable();

function isSameInstant(a: string, b: string | undefined): boolean {
  return b !== undefined && Date.parse(a) === Date.parse(b);
}

function toPublic(id: string, session: Session) {
  const summary = summariseSession(id, session);
  const { origin, edits, declined, extraWarmupRounds, ...shared } = session;

  return {
    ...shared,
    disciplineCode: summary.disciplineCode,
    externalId: origin?.externalId ?? session.externalId,
    exerciseName: origin?.exerciseName,
    shotCount: summary.shotCount,
    warmupShots: summary.warmupShots,
    total: summary.total,
    innerTens: summary.innerTens,
    potential: summary.potential,
    meanRadiusMm: summary.meanRadiusMm,
    rhythmSec: summary.rhythm?.meanSec ?? null,
    isEdited: summary.isEdited,
    shots: publicShots(session)
  };
}

/** A scoreboard's data stays as it came, and what differs from it becomes the user's layer. */
function changeLocked(sent: Omit<Sent, 'warmupShots'>, stored: Session) {
  const { disciplineCode, date, day, source, shots, externalId, ...free } =
    sent;

  if (date && !isSameInstant(date, stored.date)) {
    throw new ShotsLockedError('date');
  }

  if (source && source !== stored.source) {
    throw new ShotsLockedError('source');
  }

  const session = withEdits(
    {
      ...withoutNulls({ ...stored, ...free }),
      disciplineCode: stored.disciplineCode
    },
    (shots && editsOfLockedShots(shots, stored.shots)) ?? {}
  );

  return disciplineCode ? withDiscipline(session, disciplineCode) : session;
}

function changeFree(
  { shots, day, ...sent }: Omit<Sent, 'warmupShots'>,
  stored: Session | undefined,
  timeZone: string
): Session {
  const fields = withoutNulls({ shots: NO_SHOTS, ...stored, ...sent });
  const { date = '', disciplineCode = null, source = 'manual' } = fields;

  if (!disciplineCode && source !== 'scoreboard') {
    throw new InvalidRecordError('disciplineCode: Name the discipline.');
  }

  // A record that is read, given a new date and sent back still carries its old day.
  const keptDay = isSameInstant(date, stored?.date) ? stored?.day : undefined;
  const session = {
    ...fields,
    disciplineCode,
    source,
    date,
    day:
      (day === stored?.day ? undefined : day) ??
      keptDay ??
      localDayAt(Date.parse(date), timeZone)
  };

  if (shots === undefined) {
    return session;
  }

  const scoring = session.scoring ?? disciplineOf(session)?.scoring;
  const packed = storedShots(shots ?? [], scoring === 'decimal');

  return withEdits({ ...session, ...packed }, {});
}

function toStored(
  { warmupShots, ...sent }: Sent,
  stored: Session | undefined,
  timeZone: string
): Session {
  const session =
    stored?.source === 'scoreboard'
      ? changeLocked(sent, stored)
      : changeFree(sent, stored, timeZone);

  if (warmupShots === undefined) {
    return session;
  }

  const unflagged = (warmupShots ?? 0) - countShots(session).warmups.length;

  return {
    ...session,
    extraWarmupRounds: unflagged > 0 ? unflagged : undefined
  };
}

export const SESSION_SHAPE: PublicShape<Session> = {
  sent: sentSchema,
  computed: {
    shotCount: z.int(),
    total: figure,
    innerTens: figure,
    potential: figure,
    meanRadiusMm: figure,
    rhythmSec: figure,
    isEdited: z.boolean(),
    exerciseName: z.string().optional()
  },
  toPublic,
  toStored
};
