import { sum } from 'es-toolkit/math';
import type { FaceCode } from './faces';

export const DISCIPLINE_CODES = [
  '10m-air-pistol',
  '10m-air-rifle',
  '25m-pistol',
  '25m-standard-pistol',
  '25m-centre-fire',
  '25m-rapid-fire',
  '50m-pistol',
  '50m-rifle-prone',
  '50m-rifle-3p',
  'bench-rest-50m',
  'bench-rest-25m',
  'f-class-50m',
  'f-class-100m'
] as const;

export type DisciplineCode = (typeof DISCIPLINE_CODES)[number];

export type ScoringMode = 'whole' | 'decimal';

export type StageCode =
  | 'match'
  | 'precision'
  | 'rapid'
  | '150s'
  | '20s'
  | '10s'
  | 'first-half'
  | 'second-half'
  | 'kneeling'
  | 'prone'
  | 'standing'
  | 'first-card'
  | 'second-card';

export interface Stage {
  code: StageCode;
  /** Null where the ring sizes are unknown (F-Class). */
  face: FaceCode | null;
  seriesCount: number;
  /** Seconds for each series, the 3/7 duel, or the discipline's match clock. */
  timing: readonly number[] | 'duel' | 'match-clock';
}

export interface Discipline {
  code: DisciplineCode;
  weapon: 'pistol' | 'rifle';
  distanceM: number;
  gaugeMm: number;
  maxRing: 5 | 10;
  scoring: ScoringMode;
  shotsPerSeries: number;
  matchTimeMin: number | null;
  stages: readonly [Stage, ...Stage[]];
}

function onMatchClock(
  face: FaceCode | null,
  seriesCount: number,
  code: StageCode = 'match'
): Stage {
  return { code, face, seriesCount, timing: 'match-clock' };
}

function timed(code: StageCode, face: FaceCode, seconds: number[]): Stage {
  return { code, face, seriesCount: seconds.length, timing: seconds };
}

const PELLET = {
  distanceM: 10,
  gaugeMm: 4.5,
  maxRing: 10,
  shotsPerSeries: 10,
  matchTimeMin: 75
} as const;

const PISTOL_25M = {
  weapon: 'pistol',
  distanceM: 25,
  gaugeMm: 5.6,
  maxRing: 10,
  scoring: 'whole',
  shotsPerSeries: 5,
  matchTimeMin: null
} as const;

const SMALLBORE_50M = {
  distanceM: 50,
  gaugeMm: 5.6,
  maxRing: 10,
  shotsPerSeries: 10
} as const;

const BENCH_REST = {
  weapon: 'rifle',
  gaugeMm: 5.69,
  maxRing: 10,
  scoring: 'whole',
  shotsPerSeries: 5,
  matchTimeMin: 20
} as const;

const F_CLASS = {
  weapon: 'rifle',
  gaugeMm: 5.6,
  maxRing: 5,
  scoring: 'whole',
  shotsPerSeries: 5,
  matchTimeMin: null,
  stages: [
    onMatchClock(null, 6, 'first-card'),
    onMatchClock(null, 6, 'second-card')
  ]
} as const;

const PRECISION_THEN_DUEL: Discipline['stages'] = [
  timed('precision', '25m-precision', [240, 240, 240, 240, 240, 240]),
  { code: 'rapid', face: '25m-rapid', seriesCount: 6, timing: 'duel' }
];

const RAPID_FIRE_SECONDS = [8, 8, 6, 6, 4, 4];

export const DISCIPLINES: Record<DisciplineCode, Discipline> = {
  '10m-air-pistol': {
    ...PELLET,
    code: '10m-air-pistol',
    weapon: 'pistol',
    scoring: 'whole',
    stages: [onMatchClock('10m-air-pistol', 6)]
  },
  '10m-air-rifle': {
    ...PELLET,
    code: '10m-air-rifle',
    weapon: 'rifle',
    scoring: 'decimal',
    stages: [onMatchClock('10m-air-rifle', 6)]
  },
  '25m-pistol': {
    ...PISTOL_25M,
    code: '25m-pistol',
    stages: PRECISION_THEN_DUEL
  },
  '25m-standard-pistol': {
    ...PISTOL_25M,
    code: '25m-standard-pistol',
    stages: [
      timed('150s', '25m-precision', [150, 150, 150, 150]),
      timed('20s', '25m-precision', [20, 20, 20, 20]),
      timed('10s', '25m-precision', [10, 10, 10, 10])
    ]
  },
  '25m-centre-fire': {
    ...PISTOL_25M,
    code: '25m-centre-fire',
    gaugeMm: 9.65,
    stages: PRECISION_THEN_DUEL
  },
  '25m-rapid-fire': {
    ...PISTOL_25M,
    code: '25m-rapid-fire',
    stages: [
      timed('first-half', '25m-rapid', RAPID_FIRE_SECONDS),
      timed('second-half', '25m-rapid', RAPID_FIRE_SECONDS)
    ]
  },
  '50m-pistol': {
    ...SMALLBORE_50M,
    code: '50m-pistol',
    weapon: 'pistol',
    scoring: 'whole',
    matchTimeMin: 90,
    stages: [onMatchClock('25m-precision', 6)]
  },
  '50m-rifle-prone': {
    ...SMALLBORE_50M,
    code: '50m-rifle-prone',
    weapon: 'rifle',
    scoring: 'decimal',
    matchTimeMin: 50,
    stages: [onMatchClock('50m-rifle', 6)]
  },
  '50m-rifle-3p': {
    ...SMALLBORE_50M,
    code: '50m-rifle-3p',
    weapon: 'rifle',
    scoring: 'whole',
    matchTimeMin: 90,
    stages: [
      onMatchClock('50m-rifle', 2, 'kneeling'),
      onMatchClock('50m-rifle', 2, 'prone'),
      onMatchClock('50m-rifle', 2, 'standing')
    ]
  },
  'bench-rest-50m': {
    ...BENCH_REST,
    code: 'bench-rest-50m',
    distanceM: 50,
    stages: [onMatchClock('bench-rest-50m', 5)]
  },
  'bench-rest-25m': {
    ...BENCH_REST,
    code: 'bench-rest-25m',
    distanceM: 25,
    stages: [onMatchClock('bench-rest-25m', 5)]
  },
  'f-class-50m': { ...F_CLASS, code: 'f-class-50m', distanceM: 50 },
  'f-class-100m': { ...F_CLASS, code: 'f-class-100m', distanceM: 100 }
};

/** Shots in each stage of a full match. */
export function fullStageShots(discipline: Discipline): number[] {
  return discipline.stages.map(
    stage => stage.seriesCount * discipline.shotsPerSeries
  );
}

export function fullMatchShots(discipline: Discipline): number {
  return sum(fullStageShots(discipline));
}

/** The stage of the shot at a zero-based place in the course, which repeats. */
export function stageAtShot(discipline: Discipline, place: number): number {
  if (discipline.stages.length === 1) {
    return 0;
  }

  let left = place % fullMatchShots(discipline);

  return fullStageShots(discipline).findIndex(shots => (left -= shots) < 0);
}

/** The best value of one shot, in tenths. */
export function bestShotTenths(
  discipline: Discipline,
  scoring: ScoringMode
): number {
  return discipline.maxRing * 10 + (scoring === 'decimal' ? 9 : 0);
}
