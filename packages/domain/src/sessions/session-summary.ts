import { sumBy } from 'es-toolkit/math';
import {
  measureFace,
  groupShotsByFace,
  type FaceFigures,
  type FaceShots
} from '../analysis/face-figures';
import { poolGroups } from '../analysis/group';
import { measureRhythm, type Rhythm } from '../analysis/rhythm';
import { bestShotTenths, type ScoringMode } from '../disciplines/disciplines';
import type { PlainDate } from '../dates/plain-date';
import type { DisciplineReference } from '../disciplines/catalogue';
import { listLotShares, type LotShare } from '../gear/lot-shares';
import type { Capture, CardEntry } from '../schemas/capture.schema';
import type {
  MatchDetails,
  Session,
  SessionGear,
  SessionSource
} from '../schemas/session.schema';
import { sumOfTotals, sumShots } from '../scoring/totals';
import { countShots, type CountedShots } from './counted-shots';
import { getFirstCard, getSource, isEditedSource } from './session-source';
import { tallyScores, type SeriesTotal } from './session-totals';

/** Raise this when a summary's fields or meaning change; stored ones are then rebuilt. */
export const SUMMARY_VERSION = 4;

/** All that lists, records, charts and costs need of a session. Null means unknown. */
export interface SessionSummary
  extends
    SessionGear,
    DisciplineReference,
    MatchDetails,
    Pick<Session, 'dryFireMin' | 'notes'> {
  id: string;
  /** Milliseconds since 1970. */
  shotAt: number;
  day: PlainDate;
  source: SessionSource;
  via: Capture['via'];
  cards?: CardEntry[];
  /** The first card's, so that Home's questions read no session's `cards`. */
  cardSource?: string;
  /** Likewise, for a session that has no discipline. */
  exerciseName?: string;
  /** Only in a session that is split between lots, in place of `otherLots`. */
  lotShares?: LotShare[];
  isMatch: boolean;
  /** A scoreboard's shots, changed by the user. */
  isEdited: boolean;
  /** Its provider no longer lists it. */
  isRemovedAtProvider?: boolean;
  /** Scored and unscored rounds, without warm-up. */
  shotCount: number;
  scoredShots: number;
  warmupShots: number;
  /** False for a session that counts only for cost and wear. */
  countsForScore: boolean;
  scoring: ScoringMode;
  total: number | null;
  maxTotal: number;
  /** The total in the other scoring mode. */
  otherTotal: number | null;
  innerTens: number | null;
  /** Only in a discipline of several stages. */
  stageInnerTens?: number[];
  /** Each is a whole stage where `totalsBy` says so. A lone total of several stages has none. */
  series: SeriesTotal[];
  totalsBy?: Capture['totalsBy'];
  /** Only in a discipline of several stages. */
  stageShots?: number[];
  /** Missing too where a lone total spans them. */
  stageTotals?: number[];
  /** The same in the other scoring mode, where the shots give it. */
  otherStageTotals?: number[];
  /** Of those that have the discipline's full length. */
  bestSeries: number | null;
  faces: FaceFigures[];
  positionedShots: number;
  meanRadiusMm: number | null;
  potential: number | null;
  rhythm: Rhythm | null;
  lastShotAt: number | null;
}

/** Each shot is measured from the centre of its own face's group. */
function groupFigures(byFace: FaceShots[], counted: CountedShots) {
  const faces = byFace.map(shots => measureFace(shots, counted));
  const potentials = byFace.map(({ shots }, at) => ({
    total: faces[at]?.potential ?? sumShots(shots, counted.scoring)
  }));

  return {
    faces,
    ...poolGroups(faces.flatMap(({ group }) => group ?? [])),
    potential: faces.some(({ potential }) => potential !== null)
      ? sumOfTotals(potentials)
      : null
  };
}

export function summariseSession(id: string, session: Session): SessionSummary {
  const counted = countShots(session);
  const { discipline, scoring, warmups } = counted;
  const shots = counted.series.flat();
  const tally = tallyScores(session.capture, counted);
  const { scoredShots } = tally;
  const source = getSource(session);
  const card = getFirstCard(session);
  const isSynced = source === 'scoreboard';
  const knowsOtherTotal =
    shots.length > 0 &&
    (scoring === 'decimal' ||
      (shots.some(shot => shot.hasDecimal) &&
        shots.every(shot => shot.hasDecimal || shot.value === 0)));
  const otherScoring = scoring === 'whole' ? 'decimal' : 'whole';
  const lastShotAt = shots
    .concat(warmups)
    .reduce((last, shot) => Math.max(last, shot.firedAt ?? 0), 0);

  return {
    id,
    disciplineCode: session.disciplineCode,
    ownDiscipline: session.ownDiscipline,
    shotAt: Date.parse(session.date),
    day: session.day,
    source,
    via: session.capture.via,
    cards: session.cards,
    cardSource: card?.source,
    exerciseName:
      session.disciplineCode === null ? card?.exerciseName : undefined,
    isRemovedAtProvider: session.cards?.[0]?.status?.isRemoved,
    dryFireMin: session.dryFireMin,
    firearmId: session.firearmId,
    ammoLotId: session.ammoLotId,
    ammoProfileId: session.ammoProfileId,
    pricePerRound: session.pricePerRound,
    lotShares: listLotShares(session, counted),
    isMatch: session.isMatch ?? false,
    matchName: session.matchName,
    venue: session.venue,
    matchLevel: session.matchLevel,
    rank: session.rank,
    fieldSize: session.fieldSize,
    notes: session.notes,
    isEdited: isSynced && isEditedSource(session, counted.unscoredRounds),
    shotCount: scoredShots + counted.unscoredRounds,
    warmupShots: counted.warmupRounds,
    countsForScore:
      discipline !== null &&
      scoredShots >= (isSynced ? discipline.shotsPerSeries : 1),
    scoring,
    maxTotal:
      (scoredShots * (discipline ? bestShotTenths(discipline, scoring) : 100)) /
      10,
    otherTotal: knowsOtherTotal ? sumShots(shots, otherScoring) : null,
    ...(knowsOtherTotal &&
      tally.stageTotals && {
        otherStageTotals: tally.stageTotals.map((_, at) =>
          sumShots(
            shots.filter(({ stage }) => stage === at),
            otherScoring
          )
        )
      }),
    ...tally,
    ...groupFigures(groupShotsByFace(counted), counted),
    rhythm: measureRhythm(counted.series),
    lastShotAt: lastShotAt || null
  };
}

/** The totals of the stages that were shot, in the discipline's order. */
export function sumStages(series: readonly SeriesTotal[]): SeriesTotal[] {
  return [...new Set(series.map(({ stage }) => stage))]
    .sort((a, b) => a - b)
    .map(stage => {
      const own = series.filter(each => each.stage === stage);

      return {
        stage,
        shots: sumBy(own, ({ shots }) => shots),
        total: sumOfTotals(own)
      };
    });
}

/** Newest first. The id breaks ties, so every device has the same order. */
export function newestFirst(
  a: Pick<SessionSummary, 'id' | 'shotAt'>,
  b: Pick<SessionSummary, 'id' | 'shotAt'>
): number {
  return b.shotAt - a.shotAt || Number(a.id < b.id) - Number(a.id > b.id);
}
