import type { Target } from '../support/test-client';

/** The real server or its fake. */
export interface Subject {
  target: Target;
  advanceClock(ms: number): void;
  /** Gives a function that restores the backup. */
  backUp(): Promise<() => unknown>;
}
