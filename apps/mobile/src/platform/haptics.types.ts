/**
 * `selection` for tabs and scrubbing, `light` for an entry, `heavy` for a timer
 * cue, `success` for a record and `warning` for a deletion.
 */
export type Haptic = 'selection' | 'light' | 'heavy' | 'success' | 'warning';

export const CUE_VIBRATION_MS = 400;
