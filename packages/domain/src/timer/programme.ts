import { range, sumBy } from 'es-toolkit/math';
import {
  getSeriesLength,
  type Discipline,
  type Stage
} from '../disciplines/disciplines';
import { splitWhere } from '../group-by';
import { isSameJson } from '../json';
import {
  hasPrecisionTime,
  isOnMatchClock,
  listFireChoices,
  PRECISION_CHOICES_SEC,
  type TimerSetup
} from './presets';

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
  /** From 1. Under a match clock, the last series that it covers. */
  seriesNo: number;
  /** Only where one clock covers several series. */
  firstSeriesNo?: number;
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

const createFireStep = (durationMs: number) =>
  step('fire', 'fire', durationMs, 'start');

const HOLD = step('rest', 'hold', 30 * SECOND, 'stop');
const FINAL_LOAD = step('prepare', 'load', 5 * SECOND, 'load');

function listSightingSteps(minutes: number): SeriesStep[] {
  return [
    {
      ...step('prepare', 'sighting', minutes * MINUTE, 'start'),
      warningsLeftMs: [30 * SECOND]
    },
    HOLD
  ];
}

/** From a rest, sighters are fired on the match's own time. */
function matchClock({ isRested }: Discipline, seconds: number): SeriesStep[] {
  const warningsLeftMs = [10 * MINUTE, 5 * MINUTE].filter(
    left => left < seconds * SECOND
  );

  return [
    ...(isRested ? [LOAD] : listSightingSteps(15)),
    { ...createFireStep(seconds * SECOND), warningsLeftMs },
    UNLOAD
  ];
}

/** After the first shot, the red light means that the last one's time is up. */
function listDuelSteps(shots: number): SeriesStep[] {
  return Array.from({ length: shots }, (_, at): SeriesStep[] => [
    { ...ATTENTION, shotNo: at + 1, cue: at === 0 ? 'attention' : 'stop' },
    { ...createFireStep(3 * SECOND), shotNo: at + 1 }
  ]).flat();
}

function listSeriesSteps(
  { discipline, fireSec }: TimerSetup,
  stage: Stage,
  at: number
): SeriesStep[] {
  const { timing, isTimedByShot } = stage;
  const shots = getSeriesLength(discipline, discipline.stages.indexOf(stage));

  if (typeof timing === 'string') {
    return [LOAD, ...listDuelSteps(shots), UNLOAD];
  }

  const isLonger =
    hasPrecisionTime(stage) && fireSec === PRECISION_CHOICES_SEC[1];
  const command = [
    ...(discipline.isFinal ? [FINAL_LOAD] : [LOAD, ATTENTION]),
    createFireStep((isLonger ? fireSec : (timing[at] ?? 0)) * SECOND)
  ];

  if (!isTimedByShot) {
    return [...command, UNLOAD];
  }

  const singles = range(shots).flatMap(shot => [
    ...(shot > 0 ? [HOLD] : []),
    ...command
  ]);

  return [...singles, UNLOAD];
}

/** A new face or a second half starts afresh. Standard Pistol's faster stages do not. */
function findOpeningStage(stages: Discipline['stages'], at: number): Stage {
  const [before, stage = stages[0]] = [stages[at - 1], stages[at]];
  const continues =
    before?.face === stage.face &&
    !isOnMatchClock(before) &&
    !isSameJson(before.timing, stage.timing);

  return continues ? findOpeningStage(stages, at - 1) : stage;
}

function listOpeningSteps(
  setup: TimerSetup,
  opening: Stage,
  isFirst: boolean
): SeriesStep[] {
  if (!setup.hasSighters) {
    return isFirst ? [] : [STAGE_PREPARATION];
  }

  const steps = setup.discipline.isFinal
    ? listSightingSteps(5)
    : [STAGE_PREPARATION, ...listSeriesSteps(setup, opening, 0)];

  return steps.map(each => ({ ...each, isSighting: true }));
}

/** Steps that end with one or more series shot. */
interface Block {
  steps: SeriesStep[];
  seriesCount: number;
}

function listStageBlocks(setup: TimerSetup, stage: Stage, at: number): Block[] {
  const { discipline, part, fireSec } = setup;
  const { stages, matchTimeMin } = discipline;
  const eachSeries = (listSteps: (series: number) => SeriesStep[]) =>
    range(stage.seriesCount).map(series => ({
      steps: listSteps(series),
      seriesCount: 1
    }));

  if (part !== 'free' && !isOnMatchClock(stage)) {
    const opening = findOpeningStage(stages, at);
    const isFirst = at === 0 || part === at;
    const start =
      isFirst || opening === stage
        ? listOpeningSteps(setup, opening, isFirst)
        : [];

    return eachSeries(series => [
      ...(series === 0 ? start : []),
      ...listSeriesSteps(setup, stage, series)
    ]);
  }

  if (part === 'free' || !matchTimeMin) {
    return eachSeries(() => [createFireStep(Infinity)]);
  }

  const isOtherTime =
    discipline.otherTimeMin && fireSec === listFireChoices(setup)[1];
  const steps = matchClock(
    discipline,
    (isOtherTime && fireSec) || matchTimeMin * 60
  );

  if (discipline.isByCard) {
    return eachSeries(() => steps);
  }

  // Cards shot from a rest have a clock each; three positions share one.
  const sharing =
    discipline.isRested || part === at
      ? [stage]
      : splitWhere(
          stages,
          (each, run) => ![each, ...run].every(isOnMatchClock)
        ).find(run => run[0] === stage);

  return sharing
    ? [{ steps, seriesCount: sumBy(sharing, each => each.seriesCount) }]
    : [];
}

/** Every step in order. The last series has no rest after it. */
export function buildProgramme(setup: TimerSetup): Step[] {
  const { discipline, part } = setup;
  let seriesNo = 0;
  const steps = discipline.stages
    .flatMap((stage, at) =>
      typeof part === 'string' || part === at
        ? listStageBlocks(setup, stage, at)
        : []
    )
    .flatMap(block => {
      const covered = block.seriesCount > 1 && { firstSeriesNo: seriesNo + 1 };

      seriesNo += block.seriesCount;

      return block.steps.map(each => ({ ...each, ...covered, seriesNo }));
    });

  return steps[steps.length - 1]?.call === 'unload'
    ? steps.slice(0, -1)
    : steps;
}
