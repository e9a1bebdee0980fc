import { BUILT_IN, type BuiltInCode } from '../disciplines/built-in';
import type { TimerPart } from '../timer/presets';

const PRESETS: Record<string, [BuiltInCode, TimerPart]> = {
  'air-free': ['10m-air-pistol', 'free'],
  'air-match': ['10m-air-pistol', 'whole'],
  'standard-match': ['25m-standard-pistol', 'whole'],
  'standard-150s': ['25m-standard-pistol', 0],
  'standard-20s': ['25m-standard-pistol', 1],
  'standard-10s': ['25m-standard-pistol', 2],
  'pistol-match': ['25m-pistol', 'whole'],
  'pistol-precision': ['25m-pistol', 0],
  'pistol-rapid': ['25m-pistol', 1]
};

/** The timer's last setup, or its run. Running it again changes nothing. */
export function upgradeTimerValue({
  presetId = '',
  ...kept
}: {
  presetId?: string;
}): object {
  const [code, part] = PRESETS[presetId] ?? [];

  return code ? { ...kept, discipline: BUILT_IN[code], part } : kept;
}
