import type { Position } from '../scoring/score-position';

export interface Shot {
  /** Runs on across stages. */
  seriesNo: number;
  index: number;
  /** The best-known value. A whole-ring total drops the decimal. */
  value: number;
  /** Tells a known 9.0 from a nine whose decimal was never seen. */
  hasDecimal: boolean;
  isX: boolean;
  isWarmup: boolean;
  /** Which of the discipline's stages; by default the shot's place in the course decides. */
  stage?: number;
  xMm?: number;
  yMm?: number;
  /** Milliseconds since 1970. */
  firedAt?: number;
}

export function hasPosition<T extends Partial<Position>>(
  shot: T
): shot is T & Position {
  return shot.xMm !== undefined && shot.yMm !== undefined;
}
