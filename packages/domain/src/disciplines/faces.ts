import { range } from 'es-toolkit/math';

export const FACE_CODES = [
  '10m-air-pistol',
  '10m-air-rifle',
  '25m-precision',
  '25m-rapid',
  '50m-rifle',
  '300m-rifle',
  'bench-rest-50m',
  'bench-rest-25m'
] as const;

export type PrintedFaceCode = (typeof FACE_CODES)[number];

/** A measured face's code lists its sizes, so other sizes are another face. */
export type FaceCode = PrintedFaceCode | `measured:${string}`;

export interface Face {
  code: FaceCode;
  /** From the top ring outward. */
  ringDiametersMm: readonly number[];
  lowestRing: number;
  /** An inner ten either touches this circle or covers it completely. A diameter of 0 means none. */
  innerTen: { diameterMm: number; rule: 'touch' | 'cover' };
  /** Bench rest bulls have no black. */
  blackDiameterMm: number | null;
  /** How many of the outer rings are filled with ink, on a face with no black. */
  filledOuterRings?: number;
  /** White bars that run inward from the rim, square to the numerals. */
  aimingBarMm?: { length: number; width: number };
  numberedRings: readonly number[];
  numberLayout: 'cross' | 'vertical';
  /** What a shot inside the bull's box but outside the rings scores. */
  boxValue?: number;
}

/** Diameters that the user took from a real card. */
export interface MeasuredRings {
  /** From the top ring outward. */
  ringDiametersMm: number[];
  innerDiameterMm?: number;
  blackDiameterMm?: number;
}

const ONE_TO_EIGHT = [1, 2, 3, 4, 5, 6, 7, 8];

export const FACES: Record<PrintedFaceCode, Face> = {
  '10m-air-pistol': {
    code: '10m-air-pistol',
    ringDiametersMm: [
      11.5, 27.5, 43.5, 59.5, 75.5, 91.5, 107.5, 123.5, 139.5, 155.5
    ],
    lowestRing: 1,
    innerTen: { diameterMm: 5, rule: 'touch' },
    blackDiameterMm: 59.5,
    numberedRings: ONE_TO_EIGHT,
    numberLayout: 'cross'
  },
  '10m-air-rifle': {
    code: '10m-air-rifle',
    ringDiametersMm: [0.5, 5.5, 10.5, 15.5, 20.5, 25.5, 30.5, 35.5, 40.5, 45.5],
    lowestRing: 1,
    innerTen: { diameterMm: 0.5, rule: 'cover' },
    blackDiameterMm: 30.5,
    numberedRings: ONE_TO_EIGHT,
    numberLayout: 'cross'
  },
  '25m-precision': {
    code: '25m-precision',
    ringDiametersMm: [50, 100, 150, 200, 250, 300, 350, 400, 450, 500],
    lowestRing: 1,
    innerTen: { diameterMm: 25, rule: 'touch' },
    blackDiameterMm: 200,
    numberedRings: [...ONE_TO_EIGHT, 9],
    numberLayout: 'cross'
  },
  '25m-rapid': {
    code: '25m-rapid',
    aimingBarMm: { length: 125, width: 5 },
    ringDiametersMm: [100, 180, 260, 340, 420, 500],
    lowestRing: 5,
    innerTen: { diameterMm: 50, rule: 'touch' },
    blackDiameterMm: 500,
    numberedRings: [5, 6, 7, 8, 9],
    numberLayout: 'vertical'
  },
  '50m-rifle': {
    code: '50m-rifle',
    ringDiametersMm: [
      10.4, 26.4, 42.4, 58.4, 74.4, 90.4, 106.4, 122.4, 138.4, 154.4
    ],
    lowestRing: 1,
    innerTen: { diameterMm: 5, rule: 'touch' },
    blackDiameterMm: 112.4,
    numberedRings: ONE_TO_EIGHT,
    numberLayout: 'cross'
  },
  '300m-rifle': {
    code: '300m-rifle',
    ringDiametersMm: [100, 200, 300, 400, 500, 600, 700, 800, 900, 1000],
    lowestRing: 1,
    innerTen: { diameterMm: 50, rule: 'touch' },
    blackDiameterMm: 600,
    numberedRings: [...ONE_TO_EIGHT, 9],
    numberLayout: 'cross'
  },
  'bench-rest-50m': {
    code: 'bench-rest-50m',
    filledOuterRings: 2,
    ringDiametersMm: [6.35, 12.7, 19.05, 25.4, 31.75, 38.1],
    lowestRing: 5,
    innerTen: { diameterMm: 0.792, rule: 'touch' },
    blackDiameterMm: null,
    numberedRings: [],
    numberLayout: 'vertical',
    boxValue: 4
  },
  'bench-rest-25m': {
    code: 'bench-rest-25m',
    ringDiametersMm: [2, 8, 14, 22, 30, 39],
    lowestRing: 5,
    innerTen: { diameterMm: 2, rule: 'cover' },
    blackDiameterMm: null,
    numberedRings: [],
    numberLayout: 'vertical',
    boxValue: 4
  }
};

export function isPrintedFace(code: FaceCode): code is PrintedFaceCode {
  return code in FACES;
}

export function toMeasuredCode(
  { ringDiametersMm, innerDiameterMm = 0, blackDiameterMm = 0 }: MeasuredRings,
  maxRing: number
): FaceCode {
  return `measured:${[maxRing, innerDiameterMm, blackDiameterMm, ...ringDiametersMm].join(':')}`;
}

export function getFace(code: FaceCode): Face {
  if (isPrintedFace(code)) {
    return FACES[code];
  }

  const [, maxRing = 10, innerMm = 0, blackMm, ...ringDiametersMm] = code
    .split(':')
    .map(Number);
  const lowestRing = maxRing + 1 - ringDiametersMm.length;

  return {
    code,
    ringDiametersMm,
    lowestRing,
    innerTen: { diameterMm: innerMm, rule: 'touch' },
    blackDiameterMm: blackMm || null,
    numberedRings: range(lowestRing, maxRing),
    numberLayout: 'vertical'
  };
}

export function getTopRing({ lowestRing, ringDiametersMm }: Face): number {
  return lowestRing + ringDiametersMm.length - 1;
}
