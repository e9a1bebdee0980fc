import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import { localDayAt } from '../dates/time-zone';
import {
  BUILT_IN_CATALOGUE,
  getSessionDiscipline,
  type DisciplineReference
} from '../disciplines/catalogue';
import { captureSchema } from '../schemas/capture.schema';
import type { OwnDiscipline } from '../schemas/discipline.schema';
import { InvalidRecordError } from '../schemas/kinds';
import {
  annotationsSchema,
  SESSION_SOURCES,
  sessionFields,
  type Session
} from '../schemas/session.schema';
import { countShots } from '../sessions/counted-shots';
import { NO_SHOTS } from '../sessions/packed-shots';
import { getSource } from '../sessions/session-source';
import { summariseSession } from '../sessions/session-summary';
import { withShotRoles } from '../sessions/shot-roles';
import { acceptingNulls, withoutNulls, type PublicShape } from './public-shape';
import {
  toPublicShots,
  readLockedRoles,
  ShotsLockedError,
  shotsSchema,
  toStoredShots,
  withOneShotAPlace
} from './public-shots';
import { withSentTotals } from './public-totals';
import {
  COMPUTED_FIELDS,
  showScoring,
  showSessionFields
} from './session-view';

const {
  capture,
  cards,
  shotRoles,
  unscoredAfter,
  removal,
  extraWarmupRounds,
  day,
  ...sharedFields
} = sessionFields.shape;

const sentFields = {
  ...sharedFields,
  source: z.enum(SESSION_SOURCES),
  seriesTotals: captureSchema.shape.totals,
  totalsBy: captureSchema.shape.totalsBy,
  scoring: captureSchema.shape.scoring,
  seriesLength: captureSchema.shape.seriesLength,
  day: day
    .describe("The local day; by default the date's in the account's zone.")
    .optional(),
  warmupShots: extraWarmupRounds.describe(
    'All warm-up rounds, which are at least the flagged shots.'
  ),
  shots: shotsSchema.optional()
};

/** A repeated POST is known by a hash of its fields in this order, which stored receipts hold. */
const HASHED_ORDER = [
  ...['firearmId', 'ammoLotId', 'ammoProfileId', 'pricePerRound'],
  ...['disciplineCode', 'date', 'source', 'externalId'],
  ...['shots', 'seriesTotals', 'unscoredRounds', 'scoring'],
  ...['isMatch', 'notes', 'day', 'warmupShots']
] as const;

const sentSchema = acceptingNulls({
  ...pick(sentFields, HASHED_ORDER),
  ...sentFields
});

type Sent = Partial<z.infer<typeof sentSchema>>;

const ANNOTATIONS = annotationsSchema
  .omit({ extraWarmupRounds: true, unscoredRounds: true })
  .keyof().options;

function isSameInstant(a: string, b: string | undefined): boolean {
  return b !== undefined && Date.parse(a) === Date.parse(b);
}

/** A session keeps its copy of the user's own discipline until it is given another. */
function chooseDiscipline(
  sent: Sent,
  stored: Session | undefined,
  named: OwnDiscipline | undefined
): DisciplineReference {
  const isLocked =
    (sent.source ?? (stored && getSource(stored))) === 'scoreboard';
  const disciplineCode = sent.disciplineCode ?? stored?.disciplineCode ?? null;

  if (!isLocked && (!disciplineCode || sent.disciplineCode === null)) {
    throw new InvalidRecordError('disciplineCode: Name the discipline.');
  }

  if (disciplineCode === stored?.disciplineCode) {
    return { disciplineCode, ownDiscipline: stored.ownDiscipline };
  }

  const isOwn = disciplineCode && !BUILT_IN_CATALOGUE.find(disciplineCode);
  const ownDiscipline = isOwn
    ? stored
      ? named
      : (sent.ownDiscipline ?? named)
    : undefined;

  if (isOwn && !ownDiscipline) {
    throw new InvalidRecordError('disciplineCode: Unknown discipline.');
  }

  return { disciplineCode, ownDiscipline };
}

/** A scoreboard's shots stay as they came. Only a file's date, which may be a guess, can change. */
function changeLocked(sent: Sent, stored: Session, timeZone: string): Session {
  const isMoved = sent.date && !isSameInstant(sent.date, stored.date);

  if (isMoved && stored.capture.via !== 'file') {
    throw new ShotsLockedError('date');
  }

  if (sent.source && sent.source !== 'scoreboard') {
    throw new ShotsLockedError('source');
  }

  // A scoring mode that is only sent back as it was read is no choice.
  const isRescored =
    sent.scoring !== undefined && sent.scoring !== showScoring(stored);

  return {
    ...(sent.shots
      ? withShotRoles(stored, { roles: readLockedRoles(sent.shots, stored) })
      : stored),
    ...(isMoved && chooseDate(sent, stored, timeZone)),
    capture: withoutNulls({
      ...withSentTotals(stored.capture, sent, getSessionDiscipline(stored)),
      ...(isRescored && { scoring: sent.scoring })
    })
  };
}

function chooseDate(
  sent: Sent,
  stored: Session | undefined,
  accountZone: string
) {
  const date = sent.date ?? stored?.date ?? '';
  // A record that is read, given a new date and sent back still carries its old day and zone.
  const isSentBack = stored !== undefined && sent.day === stored.day;
  const statedDay = isSentBack ? undefined : sent.day;
  const isSameZone = (sent.timeZone ?? stored?.timeZone) === stored?.timeZone;
  const timeZone =
    (isSentBack && isSameZone ? undefined : sent.timeZone) ?? accountZone;
  const isSameMoment = isSameInstant(date, stored?.date) && isSameZone;

  return {
    date,
    timeZone: isSameMoment ? stored?.timeZone : timeZone,
    day:
      statedDay ??
      (isSameMoment ? stored?.day : undefined) ??
      localDayAt(Date.parse(date), timeZone)
  };
}

function changeFree(
  sent: Sent,
  stored: Session | undefined,
  reference: DisciplineReference,
  timeZone: string
): Session {
  const { source, shots } = sent;
  const before = stored?.capture ?? { via: 'manual', shots: NO_SHOTS };
  const { scoring = before.scoring, seriesLength = before.seriesLength } = sent;
  const via = source === 'scoreboard' ? 'program' : (source ?? before.via);
  const discipline = getSessionDiscipline(reference);
  const session: Session = {
    ...stored,
    ...reference,
    ...chooseDate(sent, stored, timeZone),
    capture: withoutNulls({
      ...withSentTotals(before, sent, discipline),
      via,
      scoring,
      seriesLength
    })
  };

  if (shots === undefined) {
    return session;
  }

  const isDecimal = (scoring ?? discipline?.scoring) === 'decimal';
  const asSent = toStoredShots(shots ?? [], discipline, isDecimal);
  const { packed, roles } =
    asSent.packed === before.shots
      ? asSent
      : toStoredShots(
          withOneShotAPlace(shots ?? [], discipline),
          discipline,
          isDecimal
        );

  return withShotRoles(
    { ...session, capture: { ...session.capture, shots: packed } },
    { roles }
  );
}

function toStored(
  sent: Sent,
  stored: Session | undefined,
  accountZone: string,
  named?: OwnDiscipline
): Session {
  const { warmupShots, unscoredRounds, externalId = stored?.externalId } = sent;
  const reference = chooseDiscipline(sent, stored, named);
  const captured =
    stored && getSource(stored) === 'scoreboard'
      ? changeLocked(sent, stored, accountZone)
      : { ...changeFree(sent, stored, reference, accountZone), externalId };
  const annotated = {
    ...withoutNulls({ ...captured, ...pick(sent, ANNOTATIONS) }),
    ...reference
  };
  const session =
    unscoredRounds === undefined
      ? annotated
      : withShotRoles(annotated, { unscoredRounds: unscoredRounds ?? 0 });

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
  computed: COMPUTED_FIELDS,
  toPublic: (id, session) => ({
    ...showSessionFields(session, summariseSession(id, session)),
    shots: toPublicShots(session)
  }),
  toStored,
  findReference: ({ disciplineCode: id }: Sent) =>
    id && !BUILT_IN_CATALOGUE.find(id) ? { kind: 'disciplines', id } : undefined
};
