import type { Discipline, Stage } from '../disciplines/disciplines';

/** Untimed series, the whole course of fire, or one of its stages. */
export type TimerPart = 'free' | 'whole' | number;

export interface TimerSetup {
  discipline: Discipline;
  part: TimerPart;
  /** One of `listFireChoices`. */
  fireSec?: number;
  /** In timed series: the preparation time and the sighters that a match gives. */
  hasSighters?: boolean;
}

/** The rule book's time for a precision series, then the older one that some clubs keep. */
export const PRECISION_CHOICES_SEC = [240, 300] as const;

export function isOnMatchClock({ timing }: Stage): boolean {
  return timing === 'match-clock';
}

export function hasPrecisionTime({ code, timing }: Stage): boolean {
  return code === 'precision' && timing[0] === PRECISION_CHOICES_SEC[0];
}

export function listTimedStages({ discipline, part }: TimerSetup): Stage[] {
  return discipline.stages.filter((_, at) => part === 'whole' || part === at);
}

/** Free timing leads where the clock is only a limit, and comes last where it is the exercise. */
export function listTimerParts({
  stages,
  matchTimeMin
}: Discipline): [TimerPart, ...TimerPart[]] {
  if (stages.every(isOnMatchClock)) {
    return matchTimeMin ? ['free', 'whole'] : ['free'];
  }

  return ['whole', ...(stages.length > 1 ? stages.keys() : []), 'free'];
}

/** Where ranges differ: the times on offer, with the usual one first. */
export function listFireChoices(setup: TimerSetup): readonly number[] {
  const { matchTimeMin, otherTimeMin } = setup.discipline;
  const stages = listTimedStages(setup);

  if (matchTimeMin && otherTimeMin && stages.length > 0) {
    return [matchTimeMin * 60, otherTimeMin * 60];
  }

  return stages.some(hasPrecisionTime) ? PRECISION_CHOICES_SEC : [];
}

/** A match clock has its own sighting time, and free timing needs none. */
export function offersSighters(setup: TimerSetup): boolean {
  return !listTimedStages(setup).every(isOnMatchClock);
}

/** A whole match is shot as the rules have it; one stage is a drill. */
export function createSetup(
  discipline: Discipline,
  part = listTimerParts(discipline)[0]
): TimerSetup {
  return {
    discipline,
    part,
    hasSighters: part === 'whole' && offersSighters({ discipline, part })
  };
}
