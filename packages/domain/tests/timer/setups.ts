import { BUILT_IN } from '../../src/disciplines/built-in';
import { listTimerParts, type TimerSetup } from '../../src/timer/presets';

const AIR = BUILT_IN['10m-air-pistol'];
const STANDARD = BUILT_IN['25m-standard-pistol'];
const PISTOL = BUILT_IN['25m-pistol'];

export const SETUPS: Record<string, TimerSetup> = {
  'air-free': { discipline: AIR, part: 'free' },
  'air-match': { discipline: AIR, part: 'whole' },
  'standard-match': { discipline: STANDARD, part: 'whole' },
  'standard-150s': { discipline: STANDARD, part: 0 },
  'standard-20s': { discipline: STANDARD, part: 1 },
  'standard-10s': { discipline: STANDARD, part: 2 },
  'pistol-match': { discipline: PISTOL, part: 'whole' },
  'pistol-precision': { discipline: PISTOL, part: 0 },
  'pistol-rapid': { discipline: PISTOL, part: 1 }
};

export const EVERY_SETUP: TimerSetup[] = Object.values(BUILT_IN).flatMap(
  discipline => listTimerParts(discipline).map(part => ({ discipline, part }))
);
