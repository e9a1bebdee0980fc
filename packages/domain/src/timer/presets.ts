import { BUILT_IN, type BuiltInCode } from '../disciplines/built-in';
import type { DisciplineCode, StageCode } from '../disciplines/disciplines';

export interface TimerPreset {
  disciplineCode: BuiltInCode;
  /** Untimed series, the whole course of fire, or one of its stages. */
  part: 'free' | 'whole' | StageCode;
  /** Where ranges differ: the times on offer, with the usual one first. */
  fireChoicesSec?: readonly [number, number];
}

const AIR_MATCH_SEC = (BUILT_IN['10m-air-pistol'].matchTimeMin ?? 0) * 60;
const AIR_MATCH_ON_PAPER_SEC = 90 * 60;
const PRECISION_CHOICES_SEC = [240, 300] as const;

const PRESETS = {
  'air-free': { disciplineCode: '10m-air-pistol', part: 'free' },
  'air-match': {
    disciplineCode: '10m-air-pistol',
    part: 'whole',
    fireChoicesSec: [AIR_MATCH_SEC, AIR_MATCH_ON_PAPER_SEC]
  },
  'standard-match': { disciplineCode: '25m-standard-pistol', part: 'whole' },
  'standard-150s': { disciplineCode: '25m-standard-pistol', part: '150s' },
  'standard-20s': { disciplineCode: '25m-standard-pistol', part: '20s' },
  'standard-10s': { disciplineCode: '25m-standard-pistol', part: '10s' },
  'pistol-match': {
    disciplineCode: '25m-pistol',
    part: 'whole',
    fireChoicesSec: PRECISION_CHOICES_SEC
  },
  'pistol-precision': {
    disciplineCode: '25m-pistol',
    part: 'precision',
    fireChoicesSec: PRECISION_CHOICES_SEC
  },
  'pistol-rapid': { disciplineCode: '25m-pistol', part: 'rapid' }
} satisfies Record<string, TimerPreset>;

export type TimerPresetId = keyof typeof PRESETS;

export const TIMER_PRESETS: Record<TimerPresetId, TimerPreset> = PRESETS;

export const TIMER_PRESET_IDS = Object.keys(PRESETS) as TimerPresetId[];

export interface TimerSetup {
  presetId: TimerPresetId;
  /** One of the preset's `fireChoicesSec`. */
  fireSec?: number;
  /** At 25 m: the preparation time and the sighting series that a match gives. */
  hasSighters?: boolean;
}

/** A match clock has its own sighting time, and free timing needs none. */
export function offersSighters(presetId: TimerPresetId): boolean {
  return BUILT_IN[TIMER_PRESETS[presetId].disciplineCode].matchTimeMin === null;
}

/** A whole match is shot as the rules have it; one stage is a drill. */
export function setupOf(presetId: TimerPresetId): TimerSetup {
  return {
    presetId,
    hasSighters:
      offersSighters(presetId) && TIMER_PRESETS[presetId].part === 'whole'
  };
}

export function defaultSetup(discipline: DisciplineCode | null): TimerSetup {
  return setupOf(
    TIMER_PRESET_IDS.find(
      id => TIMER_PRESETS[id].disciplineCode === discipline
    ) ?? 'air-free'
  );
}
