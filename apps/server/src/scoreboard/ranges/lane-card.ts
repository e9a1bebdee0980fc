import type { ScoringMode } from '@shooting/domain/disciplines/disciplines';
import type { FaceCode } from '@shooting/domain/disciplines/faces';
import type { Shot } from '@shooting/domain/sessions/shot';
import { median } from 'es-toolkit/math';

/** Nobody keeps up five minutes a shot, or fires faster than one in 0.3 seconds. */
const MIN_INTERVAL_IN_MS = 300;

export interface LaneShot extends Pick<
  Shot,
  'value' | 'hasDecimal' | 'isX' | 'xMm' | 'yMm'
> {
  /** Into its series, in seconds or milliseconds. */
  time?: number;
  /** The range has flagged it, so the total may leave it out. */
  isMarked?: boolean;
}

export interface LaneSeries {
  /** Its place on the display. */
  no: number;
  label: string;
  /** The number of its first shot on the card, or 0 where that is not said. */
  firstShotNo: number;
  /** False for sighters and shoot-offs. */
  isScored: boolean;
  face: FaceCode | null;
  gaugeMm: number | null;
  shots: LaneShot[];
}

export interface PublishedTotal {
  value: number;
  scoring: ScoringMode;
}

/** What a lane displays. It has no id, and may show more or fewer shots than its total counts. */
export interface LaneCard {
  lane: number;
  relay: string;
  name: string;
  title: string;
  plannedShots: number | null;
  seriesLength: number;
  total: PublishedTotal | null;
  series: LaneSeries[];
}

export function listShots<T>(series: readonly { shots: T[] }[]): T[] {
  return series.flatMap(({ shots }) => shots);
}

export function listScoredShots<T>(
  series: readonly { isScored: boolean; shots: T[] }[]
): T[] {
  return listShots(series.filter(({ isScored }) => isScored));
}

export function isSameName(a: string, b: string): boolean {
  const simplify = (name: string) =>
    name.normalize().toLowerCase().replace(/\s+/g, ' ').trim();

  return a === b || simplify(a) === simplify(b);
}

/** Some ranges count in seconds and others in milliseconds, and none says which. */
export function findMsPerUnit(series: readonly LaneSeries[]): number {
  const times = series.map(({ shots }) =>
    shots.flatMap(({ time }) => time ?? [])
  );
  const intervals = times.flatMap(each =>
    each.slice(1).map((time, at) => Math.abs(time - (each[at] ?? 0)))
  );
  const steps = intervals.length > 0 ? intervals : times.flat().slice(0, 1);

  return median(steps) >=
    MIN_INTERVAL_IN_MS * (steps.every(Number.isInteger) ? 1 : 10)
    ? 1
    : 1000;
}
