import type { Cue } from './programme';
import {
  readRun,
  scheduleSteps,
  type ScheduledStep,
  type TimerRun
} from './run';

export interface Clock {
  now: () => number;
  /** Returns what cancels the call. */
  after: (delayMs: number, call: () => void) => () => void;
}

interface TimedCue {
  cue: Cue;
  at: number;
}

export interface PhaseChange {
  at: number;
  /** Null at the end of the run. */
  next: ScheduledStep | null;
}

/** A later signal would mislead the shooter, so it is dropped. */
export const LATEST_CUE_MS = 400;

/** Timeouts stall while a phone sleeps, so a long wait is made of short ones. */
const MAX_WAIT_MS = 1000;

function buildTimeline(run: TimerRun) {
  const steps = scheduleSteps(run);

  return {
    steps,
    endsAt: steps[steps.length - 1]?.endsAt ?? run.stepStartedAt,
    isAhead: ({ at }: { at: number }) =>
      run.pausedAt === undefined && at >= run.changedAt && Number.isFinite(at)
  };
}

function listCues(run: TimerRun): TimedCue[] {
  const { steps, endsAt, isAhead } = buildTimeline(run);

  return steps
    .flatMap(({ cue, startsAt, endsAt: stepEndsAt, warningsLeftMs = [] }) => [
      { cue, at: startsAt },
      ...warningsLeftMs.map((leftMs): TimedCue => ({
        cue: 'warning',
        at: stepEndsAt - leftMs
      }))
    ])
    .concat({ cue: 'stop', at: endsAt })
    .filter(isAhead);
}

/** Plays each of the run's cues at its moment, and never an old one. Returns what stops it. */
export function playCues(
  run: TimerRun,
  clock: Clock,
  { onCue, onEnd }: { onCue: (cue: Cue) => void; onEnd?: () => void }
): () => void {
  let waiting = listCues(run);
  let cancel: (() => void) | undefined;

  function wake() {
    const now = clock.now();
    const due = waiting.filter(({ at }) => at <= now).pop();

    waiting = waiting.filter(({ at }) => at > now);

    if (waiting[0]) {
      cancel = clock.after(Math.min(waiting[0].at - now, MAX_WAIT_MS), wake);
    }

    if (due && now - due.at <= LATEST_CUE_MS) {
      onCue(due.cue);
    }

    if (!waiting[0] && readRun(run, now).status === 'finished') {
      onEnd?.();
    }
  }

  wake();

  return () => cancel?.();
}

/** The next changes of phase, for notifications. A 3/7 series counts as one firing phase. */
export function listPhaseChanges(run: TimerRun, now: number): PhaseChange[] {
  const { steps, endsAt, isAhead } = buildTimeline(run);

  return steps
    .filter(
      ({ phase, shotNo = 1 }, at) =>
        at > 0 && shotNo === 1 && phase !== steps[at - 1]?.phase
    )
    .map((next): PhaseChange => ({ at: next.startsAt, next }))
    .concat({ at: endsAt, next: null })
    .filter(change => isAhead(change) && change.at > now);
}
