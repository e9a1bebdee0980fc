import type { Discipline, StageCode } from '../disciplines/disciplines';
import type { Settings } from '../schemas/settings.schema';
import type { Position } from '../scoring/score-position';
import type { Drill, Fault, Finding } from '../schemas/finding.schema';

/** Clockwise from twelve, each with what to check when a right-hander's pistol shots go there. */
const WHEEL = [
  ['high', 'wrist-up'],
  ['high-right', 'heeling'],
  ['right', 'thumb'],
  ['low-right', 'tightening'],
  ['low', 'wrist-down'],
  ['low-left', 'jerking'],
  ['left', 'trigger-finger'],
  ['high-left', 'anticipation']
] as const;

export type Direction = (typeof WHEEL)[number][0];

const CHECKS = {
  'tall-group': ['breathing', 'sight-height'],
  'wide-group': ['stance', 'trigger-finger'],
  'weak-first-series': ['warm-up', 'sighters'],
  'weak-last-series': ['long-holds', 'short-breaks'],
  'weak-stage': ['stage-share', 'stage-change'],
  'uneven-rhythm': ['same-routine', 'long-holds'],
  'long-break': ['ease-back', 'gear-check'],
  training: []
} as const;

export type Check =
  | (typeof WHEEL)[number][1]
  | (typeof CHECKS)[keyof typeof CHECKS][number]
  | 'natural-aim';

function findSector({ xMm, yMm }: Position) {
  const eighths = Math.round((Math.atan2(xMm, yMm) / Math.PI) * 4);

  return WHEEL[(eighths + WHEEL.length) % WHEEL.length] ?? WHEEL[0];
}

/** Where the group lies and where the sights must move it. Neither depends on the shooter's hand. */
export function findDirections({ xMm, yMm }: Position): {
  group: Direction;
  correction: Direction;
} {
  return {
    group: findSector({ xMm, yMm })[0],
    correction: findSector({ xMm: -xMm, yMm: -yMm })[0]
  };
}

export function listChecks(
  finding: Finding,
  hand: Settings['hand'],
  discipline: Discipline | undefined
): readonly Check[] {
  if (finding.rule !== 'off-centre') {
    return CHECKS[finding.rule];
  }

  const { xMm, yMm } = finding;

  return discipline?.weapon === 'pistol'
    ? [findSector({ xMm: hand === 'left' ? -xMm : xMm, yMm })[1]]
    : ['natural-aim'];
}

const STAGE_DRILLS: Partial<Record<StageCode, Drill>> = {
  precision: 'blank-card',
  '150s': 'blank-card',
  '20s': 'one-rhythm',
  '10s': 'first-shot',
  rapid: 'duel-lifts',
  kneeling: 'rebuild-position',
  prone: 'rebuild-position',
  standing: 'holding'
};

const FAULT_DRILLS: Record<Fault['rule'], Drill> = {
  'off-centre': 'zero-check',
  'tall-group': 'follow-through',
  'wide-group': 'natural-aim',
  'weak-first-series': 'match-start',
  'weak-last-series': 'put-it-down',
  'weak-stage': 'match-rehearsal',
  'uneven-rhythm': 'put-it-down'
};

export function chooseDrill(fault: Fault, { stages }: Discipline): Drill {
  const stage = fault.rule === 'weak-stage' && stages[fault.stage];

  return (stage && STAGE_DRILLS[stage.code]) || FAULT_DRILLS[fault.rule];
}

/** What to work through, in turn, while no fault asks for a drill of its own. */
export function listBasicDrills({
  isRested,
  weapon,
  stages
}: Discipline): Drill[] {
  const basics: Drill[] = isRested
    ? ['wind-card', 'rebuild-position', 'follow-through']
    : weapon === 'rifle'
      ? ['rebuild-position', 'call-the-shot', 'follow-through', 'natural-aim']
      : ['dry-fire', 'blank-card', 'call-the-shot', 'holding'];

  return [
    ...new Set<Drill>([
      // The last stage is the one that sets a discipline apart.
      ...stages.flatMap(stage => STAGE_DRILLS[stage.code] ?? []).reverse(),
      ...basics,
      'match-rehearsal'
    ])
  ];
}
