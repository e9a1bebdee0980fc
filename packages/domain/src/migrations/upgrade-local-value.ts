import { upgradeKeptEntry, type KeptEntryFormat1 } from './draft-format-1';
import { upgradeTimerValue } from './timer-format-1';

/** A value that never leaves the device, in today's format. */
export function upgradeLocalValue(name: string, value: unknown): unknown {
  if (name.startsWith('session-draft.')) {
    return upgradeKeptEntry(value as KeptEntryFormat1);
  }

  return name === 'timer-run' || name === 'timer-setup'
    ? upgradeTimerValue(value as object)
    : value;
}
