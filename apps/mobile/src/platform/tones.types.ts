import type { Cue } from '@shooting/domain/timer/programme';

export interface Tones {
  /** Loads the sounds, so that the first one is not late. */
  prepare(): void;
  play(cue: Cue): void;
}
