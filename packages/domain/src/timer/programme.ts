import { BUILT_IN } from '../disciplines/built-in';
import type { Stage } from '../disciplines/disciplines';
import { TIMER_PRESETS, type TimerSetup } from './presets';

export type Phase = 'prepare' | 'fire' | 'rest';

/** What the range officer has last called. */
export type Call =
  | 'sighting'
  | 'hold'
  | 'preparation'
  | 'load'
  | 'attention'
  | 'fire'
  | 'unload';

export type Cue = 'load' | 'attention' | 'start' | 'warning' | 'stop';

export interface Step {
  phase: Phase;
  call: Call;
  /** From 1. A match clock is a single series. */
  seriesNo: number;
  /** A sighting series takes the number of the series after it. */
  isSighting?: boolean;
  /** Only in the 3/7 stage, where each shot is timed. */
  shotNo?: number;
  /** Infinity for a step that counts up until the shooter moves on. */
  durationMs: number;
  /** Sounds as the step begins. */
  cue: Cue;
  warningsLeftMs?: readonly number[];
}

type SeriesStep = Omit<Step, 'seriesNo'>;

const SECOND = 1000;
const MINUTE = 60 * SECOND;

function step(
  phase: Phase,
  call: Call,
  durationMs: number,
  cue: Cue
): SeriesStep {
  return { phase, call, durationMs, cue };
}

const STAGE_PREPARATION = step('prepare', 'preparation', 3 * MINUTE, 'warning');
const LOAD = step('prepare', 'load', MINUTE, 'load');
const ATTENTION = step('prepare', 'attention', 7 * SECOND, 'attention');
const UNLOAD = step('rest', 'unload', MINUTE, 'stop');

const fire = (durationMs: number) => step('fire', 'fire', durationMs, 'start');

function matchClock(matchSec: number): SeriesStep[] {
  return [
    {
      ...step('prepare', 'sighting', 15 * MINUTE, 'start'),
      warningsLeftMs: [30 * SECOND]
    },
    step('rest', 'hold', 30 * SECOND, 'stop'),
    { ...fire(matchSec * SECOND), warningsLeftMs: [10 * MINUTE, 5 * MINUTE] }
  ];
}

/** After the first shot, the red light means that the last one's time is up. */
function duel(shots: number): SeriesStep[] {
  return Array.from({ length: shots }, (_, at): SeriesStep[] => [
    { ...ATTENTION, shotNo: at + 1, cue: at === 0 ? 'attention' : 'stop' },
    { ...fire(3 * SECOND), shotNo: at + 1 }
  ]).flat();
}

/** A 25 m stage's series. `fireSec` replaces the rules' firing time. */
function timedSeries(
  { timing, seriesCount }: Stage,
  shots: number,
  fireSec: number | undefined
): SeriesStep[][] {
  return typeof timing === 'string'
    ? Array.from({ length: seriesCount }, () => [LOAD, ...duel(shots), UNLOAD])
    : timing.map(seconds => [
        LOAD,
        ATTENTION,
        fire((fireSec ?? seconds) * SECOND),
        UNLOAD
      ]);
}

/** The steps of each scored series, with whatever comes before it. */
function seriesOf({
  presetId,
  fireSec,
  hasSighters
}: TimerSetup): SeriesStep[][] {
  const { disciplineCode, part, fireChoicesSec } = TIMER_PRESETS[presetId];
  const { stages, shotsPerSeries } = BUILT_IN[disciplineCode];
  const chosenSec =
    fireChoicesSec?.find(seconds => seconds === fireSec) ?? fireChoicesSec?.[0];

  if (part === 'free') {
    return Array.from({ length: stages[0].seriesCount }, () => [
      fire(Infinity)
    ]);
  }

  if (stages[0].timing === 'match-clock') {
    return [matchClock(chosenSec ?? 0)];
  }

  return stages
    .filter(({ code }) => part === 'whole' || code === part)
    .flatMap((stage, stageNo) => {
      const [first = [], ...rest] = timedSeries(
        stage,
        shotsPerSeries,
        chosenSec
      );
      // The 3/7 stage has a start of its own; Standard Pistol has only that of 150 s.
      const isDuel = stage.timing === 'duel';
      const [sighting = []] = timedSeries(
        isDuel ? stage : stages[0],
        shotsPerSeries,
        chosenSec
      );
      const opening = hasSighters
        ? [STAGE_PREPARATION, ...sighting].map(each => ({
            ...each,
            isSighting: true
          }))
        : stageNo > 0
          ? [STAGE_PREPARATION]
          : [];

      return [
        stageNo === 0 || isDuel ? [...opening, ...first] : first,
        ...rest
      ];
    });
}

/** Every step in order. The last series has no rest after it. */
export function programmeOf(setup: TimerSetup): Step[] {
  const steps = seriesOf(setup).flatMap((series, at) =>
    series.map(each => ({ ...each, seriesNo: at + 1 }))
  );

  return steps[steps.length - 1]?.call === 'unload'
    ? steps.slice(0, -1)
    : steps;
}
