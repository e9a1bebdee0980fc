import type { Session } from '../schemas/session.schema';
import { upgradeKeptEntry, type KeptEntryFormat1 } from './draft-format-1';
import { upgradeTimerValue } from './timer-format-1';

/** A value that never leaves the device, in today's format. */
export function upgradeLocalValue(
  name: string,
  value: unknown,
  readSession?: (id: string) => Session | undefined
): unknown {
  if (name.startsWith('session-draft.')) {
    return upgradeKeptEntry(value as KeptEntryFormat1, readSession);
  }

  return name === 'timer-run' || name === 'timer-setup'
    ? upgradeTimerValue(value as object)
    : value;
}
