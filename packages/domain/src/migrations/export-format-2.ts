import { omit } from 'es-toolkit/object';
import { toJson } from '../json';
import { packShots } from '../sessions/packed-shots';
import type { Shot } from '../sessions/shot';
import type { SessionFormat1 } from './session-format-1';

type Fields = Record<string, unknown>;

/** A session as release 0.2 exported it: its API view, with the user's edits applied. */
interface ExportedSession extends Omit<SessionFormat1, 'shots'> {
  exerciseName?: string;
  warmupShots?: number;
  shots?: (Omit<Shot, 'firedAt'> & {
    firedAt?: string;
    isSetAside?: boolean;
  })[];
}

const COMPUTED = [
  'shotCount',
  'total',
  'innerTens',
  'potential',
  'meanRadiusMm',
  'rhythmSec',
  'isEdited'
];
const MONEY_FIELDS: Partial<Record<string, string>> = {
  purchases: 'totalPrice',
  maintenance: 'cost'
};

/** The export does not name the provider. A range file's id is a lane and a time, and only SIUS named its exercises. */
function findOrigin({
  source,
  externalId,
  exerciseName
}: ExportedSession): SessionFormat1['origin'] {
  const isFile = /^\d+-\d+$/.test(externalId ?? '');

  return source === 'scoreboard' &&
    externalId &&
    (isFile || exerciseName !== undefined)
    ? {
        provider: isFile ? 'range-file' : 'sius',
        externalId,
        exerciseName,
        isBackfill: true
      }
    : undefined;
}

function toStoredSession(exported: ExportedSession): SessionFormat1 {
  const {
    shots = [],
    warmupShots = 0,
    exerciseName,
    externalId,
    ...fields
  } = exported;
  const origin = findOrigin(exported);

  return {
    ...fields,
    origin,
    externalId: origin ? undefined : externalId,
    shots: packShots(
      shots.map(shot => ({
        ...shot,
        firedAt:
          shot.firedAt === undefined ? undefined : Date.parse(shot.firedAt)
      }))
    ),
    edits: {
      setAside: shots.flatMap((shot, place) => (shot.isSetAside ? place : []))
    },
    extraWarmupRounds:
      Math.max(0, warmupShots - shots.filter(shot => shot.isWarmup).length) ||
      undefined
  };
}

/** A record of release 0.2's JSON export, as that release stored it. */
export function toRecordFormat1(kind: string, exported: Fields): Fields {
  const money = MONEY_FIELDS[kind] ?? '';
  const { roundCount, [money]: amount, ...fields } = exported;

  if (kind === 'sessions') {
    return toJson({
      ...toStoredSession(omit(fields, COMPUTED) as unknown as ExportedSession)
    });
  }

  return typeof amount === 'number'
    ? { ...fields, [`${money}Cents`]: Math.round(amount * 100) }
    : fields;
}
