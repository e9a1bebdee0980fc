import { mapValues } from 'es-toolkit/object';
import type { Discipline, Stage, StageCode } from './disciplines';
import type { FaceCode } from './faces';

function repeat(times: number, seconds: number): number[] {
  return new Array<number>(times).fill(seconds);
}

function onMatchClock(
  face: FaceCode | null,
  seriesCount: number,
  code: StageCode = 'match'
): Stage {
  return { code, face, seriesCount, timing: 'match-clock' };
}

function createTimedStage(
  code: StageCode,
  face: FaceCode,
  seconds: number[]
): Stage {
  return { code, face, seriesCount: seconds.length, timing: seconds };
}

const PELLET = {
  distanceM: 10,
  gaugeMm: 4.5,
  maxRing: 10,
  shotsPerSeries: 10,
  matchTimeMin: 75,
  otherTimeMin: 90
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
  shotsPerSeries: 25,
  isByCard: true,
  isRested: true,
  matchTimeMin: 20,
  otherTimeMin: 30
} as const;

const F_CLASS = {
  weapon: 'rifle',
  gaugeMm: 5.6,
  maxRing: 5,
  isRested: true,
  scoring: 'whole',
  shotsPerSeries: 5,
  matchTimeMin: 30,
  otherTimeMin: 35,
  stages: [
    onMatchClock(null, 6, 'first-card'),
    onMatchClock(null, 6, 'second-card')
  ]
} as const;

const PRECISION_THEN_DUEL: Discipline['stages'] = [
  createTimedStage('precision', '25m-precision', repeat(6, 240)),
  { code: 'rapid', face: '25m-rapid', seriesCount: 6, timing: 'duel' }
];

const RAPID_FIRE_SECONDS = [8, 8, 6, 6, 4, 4];

function createFinal(face: FaceCode): Omit<Discipline, 'code' | 'weapon'> {
  return {
    ...PELLET,
    scoring: 'decimal',
    shotsPerSeries: 5,
    matchTimeMin: null,
    otherTimeMin: undefined,
    isFinal: true,
    stages: [
      createTimedStage('opening-series', face, [250, 250]),
      {
        ...createTimedStage('single-shots', face, repeat(7, 50)),
        shotsPerSeries: 2,
        isTimedByShot: true
      }
    ]
  };
}

function createPositionStages(face: FaceCode): Discipline['stages'] {
  return [
    onMatchClock(face, 2, 'kneeling'),
    onMatchClock(face, 2, 'prone'),
    onMatchClock(face, 2, 'standing')
  ];
}

const RIFLE_300M = {
  weapon: 'rifle',
  distanceM: 300,
  gaugeMm: 8,
  maxRing: 10,
  scoring: 'whole',
  shotsPerSeries: 10
} as const;

const TABLE = {
  '10m-air-pistol': {
    ...PELLET,
    weapon: 'pistol',
    scoring: 'whole',
    stages: [onMatchClock('10m-air-pistol', 6)]
  },
  '10m-air-rifle': {
    ...PELLET,
    weapon: 'rifle',
    scoring: 'decimal',
    stages: [onMatchClock('10m-air-rifle', 6)]
  },
  '25m-pistol': {
    ...PISTOL_25M,
    stages: PRECISION_THEN_DUEL
  },
  '25m-standard-pistol': {
    ...PISTOL_25M,
    stages: [
      createTimedStage('150s', '25m-precision', [150, 150, 150, 150]),
      createTimedStage('20s', '25m-precision', [20, 20, 20, 20]),
      createTimedStage('10s', '25m-precision', [10, 10, 10, 10])
    ]
  },
  '25m-centre-fire': {
    ...PISTOL_25M,
    gaugeMm: 9.65,
    stages: PRECISION_THEN_DUEL
  },
  '25m-rapid-fire': {
    ...PISTOL_25M,
    stages: [
      createTimedStage('first-half', '25m-rapid', RAPID_FIRE_SECONDS),
      createTimedStage('second-half', '25m-rapid', RAPID_FIRE_SECONDS)
    ]
  },
  '50m-pistol': {
    ...SMALLBORE_50M,
    weapon: 'pistol',
    scoring: 'whole',
    matchTimeMin: 90,
    otherTimeMin: 105,
    stages: [onMatchClock('25m-precision', 6)]
  },
  '50m-rifle-prone': {
    ...SMALLBORE_50M,
    weapon: 'rifle',
    scoring: 'decimal',
    matchTimeMin: 50,
    otherTimeMin: 60,
    stages: [onMatchClock('50m-rifle', 6)]
  },
  '50m-rifle-3p': {
    ...SMALLBORE_50M,
    weapon: 'rifle',
    scoring: 'whole',
    matchTimeMin: 90,
    otherTimeMin: 120,
    stages: createPositionStages('50m-rifle')
  },
  'bench-rest-50m': {
    ...BENCH_REST,
    distanceM: 50,
    stages: [onMatchClock('bench-rest-50m', 1)]
  },
  'bench-rest-25m': {
    ...BENCH_REST,
    distanceM: 25,
    stages: [onMatchClock('bench-rest-25m', 1)]
  },
  'f-class-50m': { ...F_CLASS, distanceM: 50 },
  'f-class-100m': { ...F_CLASS, distanceM: 100 },
  '25m-9mm-pistol': {
    ...PISTOL_25M,
    gaugeMm: 9.65,
    hasUnverifiedFaces: true,
    stages: [
      createTimedStage('150s', '25m-precision', repeat(6, 150)),
      createTimedStage('20s', '25m-rapid', repeat(6, 20))
    ]
  },
  '10m-air-pistol-final': {
    ...createFinal('10m-air-pistol'),
    weapon: 'pistol'
  },
  '10m-air-rifle-final': { ...createFinal('10m-air-rifle'), weapon: 'rifle' },
  '300m-rifle-prone': {
    ...RIFLE_300M,
    matchTimeMin: 60,
    otherTimeMin: 75,
    stages: [onMatchClock('300m-rifle', 6)]
  },
  '300m-rifle-3p': {
    ...RIFLE_300M,
    matchTimeMin: 105,
    otherTimeMin: 135,
    stages: createPositionStages('300m-rifle')
  }
} satisfies Record<string, Omit<Discipline, 'code'>>;

export type BuiltInCode = keyof typeof TABLE;

/** By code, for readers that map a maker's names. Everything else asks a catalogue. */
export const BUILT_IN = mapValues(TABLE, (discipline, code): Discipline => ({
  ...discipline,
  code
}));

export const DEFAULT_DISCIPLINE = BUILT_IN['10m-air-pistol'];
