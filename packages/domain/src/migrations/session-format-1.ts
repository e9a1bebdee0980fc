import { BUILT_IN_CATALOGUE } from '../disciplines/catalogue';
import { toJson } from '../json';
import type { Capture, CardEntry } from '../schemas/capture.schema';
import { createDismissal, type Dismissal } from '../schemas/dismissal.schema';
import type {
  Annotations,
  Session,
  SessionSource
} from '../schemas/session.schema';
import { packedShotCount, unpackShots } from '../sessions/packed-shots';
import { withShotRoles } from '../sessions/shot-roles';

/** A session as releases 0.1 and 0.2 stored it. */
export interface SessionFormat1
  extends
    Annotations,
    Pick<Session, 'disciplineCode' | 'date' | 'day' | 'externalId'> {
  source: SessionSource;
  origin?: {
    provider: string;
    externalId: string;
    exerciseName?: string;
    isBackfill?: boolean;
    parts?: {
      key: string;
      startNumber: number;
      startedAt: number;
      fileRows: number;
      shots: number;
    }[];
  };
  shots: string;
  seriesTotals?: Capture['totals'];
  scoring?: Capture['scoring'];
  /** Places count from 0 in the stored shots. */
  edits?: {
    disciplineCode?: string;
    flippedWarmups?: number[];
    setAside?: number[];
  };
  declined?: { scoringSighters?: boolean; mergeWith?: string[] };
}

function getVia({ source, origin }: SessionFormat1): Capture['via'] {
  if (origin) {
    return origin.provider === 'range-file' ? 'file' : 'provider';
  }

  return source === 'scoreboard' ? 'program' : source;
}

function listCards({
  origin,
  disciplineCode,
  date,
  shots
}: SessionFormat1): CardEntry[] | undefined {
  if (!origin) {
    return undefined;
  }

  const {
    provider: source,
    externalId,
    exerciseName,
    isBackfill,
    parts
  } = origin;
  const shared = {
    source,
    exerciseName,
    isBackfill,
    disciplineHint: disciplineCode ?? undefined
  };

  return parts?.length
    ? parts.map(({ key, fileRows, ...part }) => ({
        ...shared,
        ...part,
        id: key,
        version: fileRows
      }))
    : [
        {
          ...shared,
          id: externalId,
          shots: packedShotCount(shots),
          startedAt: Date.parse(date)
        }
      ];
}

/** A lone total could only be typed as one long series, which then stood for the first stage. */
export function upgradeTotals({
  seriesTotals: totals,
  disciplineCode
}: Pick<SessionFormat1, 'seriesTotals' | 'disciplineCode'>): Partial<Capture> {
  const [only, second] = totals ?? [];
  const discipline = BUILT_IN_CATALOGUE.find(disciplineCode);

  if (
    !only ||
    second ||
    !discipline ||
    only.shots <= discipline.shotsPerSeries
  ) {
    return { totals };
  }

  const fitsStage =
    only.shots <= discipline.stages[0].seriesCount * discipline.shotsPerSeries;

  return {
    totalsBy: 'session',
    totals: [
      { ...only, stage: only.stage || fitsStage ? only.stage : undefined }
    ]
  };
}

export function upgradeSession(old: SessionFormat1): Session {
  const {
    source,
    origin,
    shots,
    seriesTotals,
    scoring,
    edits = {},
    declined,
    ...kept
  } = old;
  const {
    disciplineCode = old.disciplineCode,
    flippedWarmups = [],
    setAside = []
  } = edits;
  const session: Session = {
    ...kept,
    disciplineCode,
    capture: { via: getVia(old), shots, scoring, ...upgradeTotals(old) },
    cards: listCards(old)
  };

  if (flippedWarmups.length + setAside.length === 0 && !old.unscoredRounds) {
    return toJson(session);
  }

  const roles = unpackShots(shots).map((shot, place) => {
    if (shot.isWarmup !== flippedWarmups.includes(place)) {
      return 'warmup';
    }

    return setAside.includes(place) ? 'aside' : 'scored';
  });

  return toJson(withShotRoles(session, { roles }));
}

export function listDeclinedOffers(
  id: string,
  { declined }: SessionFormat1
): Dismissal[] {
  return [
    ...(declined?.scoringSighters
      ? [createDismissal('score-sighters', id)]
      : []),
    ...(declined?.mergeWith ?? []).map(otherId =>
      createDismissal('merge', id, otherId)
    )
  ];
}
