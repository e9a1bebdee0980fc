import type { Cue } from './programme';

export const TONE_SAMPLE_RATE = 16_000;

const GAP_SEC = 0.08;
/** A beep that starts or ends abruptly clicks. */
const FADE_SEC = 0.005;
const LOUDNESS = 0.9;

/** Each differs in both pitch and pattern, to be told apart through ear defenders. */
const TONES: Record<Cue, { hertz: number; beeps: number; beepSec: number }> = {
  load: { hertz: 660, beeps: 2, beepSec: 0.14 },
  attention: { hertz: 880, beeps: 1, beepSec: 0.2 },
  start: { hertz: 1760, beeps: 1, beepSec: 0.4 },
  warning: { hertz: 1320, beeps: 3, beepSec: 0.09 },
  stop: { hertz: 523, beeps: 1, beepSec: 0.8 }
};

export const CUES = Object.keys(TONES) as Cue[];

/** Mono samples from −1 to 1. The sound begins on the first. */
export function synthesiseTone(cue: Cue): number[] {
  const { hertz, beeps, beepSec } = TONES[cue];
  const periodSec = beepSec + GAP_SEC;
  const length = Math.round((beeps * periodSec - GAP_SEC) * TONE_SAMPLE_RATE);

  return Array.from({ length }, (_, at) => {
    const seconds = (at / TONE_SAMPLE_RATE) % periodSec;
    const fromEdge = Math.max(0, Math.min(seconds, beepSec - seconds));

    return (
      LOUDNESS *
      Math.min(1, fromEdge / FADE_SEC) *
      Math.sin(2 * Math.PI * hertz * seconds)
    );
  });
}
