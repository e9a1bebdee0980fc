import { addDays, startOfMonth, startOfWeek } from '../dates/calendar';
import type { PlainDate } from '../dates/plain-date';
import { leadingCount } from '../sorted';
import type { SessionCost } from './session-cost';

export interface CostTotal {
  sessions: number;
  rounds: number;
  /** Sessions whose ammunition has no known price. */
  unpricedSessions: number;
  ammoCents: number;
  upkeepCents: number;
  totalCents: number;
  /** The averages leave unknown prices out instead of taking them as zero. */
  perShotCents: number | null;
  perSessionCents: number | null;
}

export type PeriodUnit = 'week' | 'month';

export interface PeriodCost extends CostTotal {
  from: PlainDate;
  to: PlainDate;
}

export function totalCostOf(costs: readonly SessionCost[]): CostTotal {
  const sessions = costs.length;
  let rounds = 0;
  let pricedRounds = 0;
  let pricedSessions = 0;
  let ammoCents = 0;
  let upkeepCents = 0;

  costs.forEach(cost => {
    rounds += cost.rounds;
    upkeepCents += cost.upkeepCents;

    if (cost.ammoCents !== null) {
      ammoCents += cost.ammoCents;
      pricedRounds += cost.rounds;
      pricedSessions++;
    }
  });

  return {
    sessions,
    rounds,
    unpricedSessions: sessions - pricedSessions,
    ammoCents,
    upkeepCents,
    totalCents: ammoCents + upkeepCents,
    perShotCents: pricedRounds
      ? ammoCents / pricedRounds + upkeepCents / rounds
      : null,
    perSessionCents: pricedSessions
      ? ammoCents / pricedSessions + upkeepCents / sessions
      : null
  };
}

export interface PeriodRange {
  unit: PeriodUnit;
  count: number;
  /** A day in the last period. */
  through: PlainDate;
  /** From 0, Sunday. */
  firstWeekday: number;
}

/** Consecutive weeks or months, oldest first, the empty ones included. */
export function costsByPeriod(
  costs: readonly SessionCost[],
  { unit, count, through, firstWeekday }: PeriodRange
): PeriodCost[] {
  const startOf = (offset: number) =>
    unit === 'month'
      ? startOfMonth(through, offset)
      : addDays(startOfWeek(through, firstWeekday), offset * 7);
  const periods = Array.from({ length: count }, (_, at) => ({
    from: startOf(at - count + 1),
    to: addDays(startOf(at - count + 2), -1),
    own: [] as SessionCost[]
  }));
  const first = startOf(1 - count);

  costs.forEach(cost => {
    if (cost.day >= first) {
      periods[leadingCount(periods, ({ to }) => to < cost.day)]?.own.push(cost);
    }
  });

  return periods.map(({ from, to, own }) => ({
    from,
    to,
    ...totalCostOf(own)
  }));
}
