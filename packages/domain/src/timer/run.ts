import type { TimerSetup } from './presets';
import { buildProgramme, type Step } from './programme';

/** All that is stored of a timer. It changes only when the shooter acts; the rest follows from the clock. */
export interface TimerRun extends TimerSetup {
  /** Moved forward by pauses, as is `stepStartedAt`. */
  startedAt: number;
  stepIndex: number;
  stepStartedAt: number;
  pausedAt?: number;
  /** The shooter's last action. No cue from before it may sound. */
  changedAt: number;
}

export interface ScheduledStep extends Step {
  index: number;
  startsAt: number;
  endsAt: number;
}

export interface TimerReading {
  status: 'running' | 'paused' | 'finished';
  /** Once finished, the last step. */
  step: ScheduledStep;
  nextStep: Step | undefined;
  seriesCount: number;
  stepElapsedMs: number;
  /** Infinity while counting up. */
  stepLeftMs: number;
  totalElapsedMs: number;
}

export function startRun(setup: TimerSetup, now: number): TimerRun {
  return {
    ...setup,
    startedAt: now,
    stepIndex: 0,
    stepStartedAt: now,
    changedAt: now
  };
}

/** The steps from the shooter's last action on, at the times that they would have with no further one. */
export function scheduleSteps(run: TimerRun): ScheduledStep[] {
  let endsAt = run.stepStartedAt;

  return buildProgramme(run)
    .slice(run.stepIndex)
    .map((step, at) => {
      const startsAt = endsAt;

      endsAt += step.durationMs;

      return { ...step, index: run.stepIndex + at, startsAt, endsAt };
    });
}

export function readRun(run: TimerRun, now: number): TimerReading {
  const steps = buildProgramme(run);
  // A clock that was set back must not wind the timer past the last action.
  const at = run.pausedAt ?? Math.max(now, run.changedAt);
  const step = scheduleSteps(run).find(({ endsAt }) => at < endsAt);
  const last = steps[steps.length - 1] as Step;
  const shared = {
    seriesCount: last.seriesNo,
    totalElapsedMs: at - run.startedAt
  };

  if (!step) {
    return {
      ...shared,
      status: 'finished',
      step: { ...last, index: steps.length - 1, startsAt: at, endsAt: at },
      nextStep: undefined,
      stepElapsedMs: 0,
      stepLeftMs: 0
    };
  }

  return {
    ...shared,
    status: run.pausedAt === undefined ? 'running' : 'paused',
    step,
    nextStep: steps[step.index + 1],
    stepElapsedMs: at - step.startsAt,
    stepLeftMs: step.endsAt - at
  };
}

export function pauseRun(run: TimerRun, now: number): TimerRun {
  return readRun(run, now).status === 'running'
    ? { ...run, pausedAt: Math.max(now, run.changedAt) }
    : run;
}

export function resumeRun(run: TimerRun, now: number): TimerRun {
  const { pausedAt, ...running } = run;

  return pausedAt === undefined
    ? run
    : {
        ...running,
        startedAt: run.startedAt + now - pausedAt,
        stepStartedAt: run.stepStartedAt + now - pausedAt,
        changedAt: now
      };
}

function jumpTo(run: TimerRun, stepIndex: number, now: number): TimerRun {
  return {
    ...resumeRun(run, now),
    stepIndex,
    stepStartedAt: now,
    changedAt: now
  };
}

/** Back to the series' first call after the preparation time. In a rest, that is the series just shot. */
export function repeatSeries(run: TimerRun, now: number): TimerRun {
  const { seriesNo, isSighting, call } = readRun(run, now).step;

  return jumpTo(
    run,
    buildProgramme(run).findIndex(
      step =>
        step.seriesNo === seriesNo &&
        step.isSighting === isSighting &&
        (step.call === 'preparation') === (call === 'preparation')
    ),
    now
  );
}

export function skipStep(run: TimerRun, now: number): TimerRun {
  const { status, step } = readRun(run, now);

  return status === 'finished' ? run : jumpTo(run, step.index + 1, now);
}

/** A countdown shows 1 until its last millisecond has gone; a count up shows 0 for its first second. */
export function getShownSeconds({
  stepLeftMs,
  stepElapsedMs
}: TimerReading): number {
  return Number.isFinite(stepLeftMs)
    ? Math.ceil(stepLeftMs / 1000)
    : Math.floor(stepElapsedMs / 1000);
}

export function finishRun(run: TimerRun, now: number): TimerRun {
  return jumpTo(run, buildProgramme(run).length, now);
}

/** The series whose shots can be entered: those that are over, or being fired. */
export function countSeriesBegun({ status, step }: TimerReading): number {
  const hasBegun =
    status === 'finished' ||
    (!step.isSighting && (step.call === 'fire' || step.call === 'unload'));

  return hasBegun ? step.seriesNo : (step.firstSeriesNo ?? step.seriesNo) - 1;
}

/** Where entry begins, from 0: at the series last fired, or the first of those that shared its clock. */
export function findSeriesToEnter(reading: TimerReading): number {
  const { seriesNo, firstSeriesNo = seriesNo } = reading.step;

  return Math.min(firstSeriesNo, countSeriesBegun(reading)) - 1;
}
