import { sumBy } from 'es-toolkit/math';
import type { Period } from '../dates/period';
import type { PlainDate } from '../dates/plain-date';
import type { GearIndex } from '../gear/gear-index';
import {
  getFiringHistory,
  roundsFired,
  type Firing,
  type FiringHistory
} from '../gear/gear-usage';
import { getAmmoCents } from '../gear/lots';
import { leadingCount } from '../sorted';
import { spreadUpkeep } from './upkeep';

export interface CostTotal {
  sessions: number;
  /** Sessions whose ammunition has no known price. */
  unpricedSessions: number;
  ammoCents: number;
  upkeepCents: number;
  totalCents: number;
  /** The averages leave unknown prices out instead of taking them as zero. */
  perShotCents: number | null;
  perSessionCents: number | null;
}

export interface CostLedger {
  /** The day of the oldest session. */
  firstDay: PlainDate | undefined;
  /** Upkeep that was paid, with no round fired since. */
  unspreadCents: number;
  /** Of all time without a period. It reads only the sessions inside it. */
  getTotal: (period?: Period) => CostTotal;
}

function sliceByPeriod(
  { sessions, starts, rounds }: FiringHistory,
  period?: Period
) {
  const first = period
    ? leadingCount(sessions, ({ day }) => day < period.from)
    : 0;
  const end = period
    ? leadingCount(sessions, ({ day }) => day <= period.to)
    : sessions.length;

  return {
    sessions: sessions.slice(first, end),
    start: starts[first] ?? rounds,
    end: starts[end] ?? rounds
  };
}

/** Dry fire costs nothing, and is not counted as a session. */
function priceSessions(index: GearIndex, sessions: readonly Firing[]) {
  const priced = { sessions: 0, rounds: 0, cents: 0 };
  let fired = 0;

  sessions.forEach(session => {
    const rounds = roundsFired(session);
    const cents = rounds > 0 ? getAmmoCents(index, session) : null;

    fired += rounds > 0 ? 1 : 0;

    if (cents !== null) {
      priced.sessions++;
      priced.rounds += rounds;
      priced.cents += cents;
    }
  });

  return { sessions: fired, priced };
}

/** The costs of one firearm's sessions, or of all sessions. */
export function buildCostLedger(
  index: GearIndex,
  firearmId?: string
): CostLedger {
  const ids = firearmId
    ? [firearmId]
    : new Set([
        ...index.usage.histories.keys(),
        ...index.maintenanceByFirearm.keys()
      ]);
  const accounts = Array.from(ids, id => ({
    history: getFiringHistory(index.usage, id),
    upkeep: spreadUpkeep(index, id)
  }));

  function getTotal(period?: Period): CostTotal {
    const parts = accounts.map(({ history, upkeep }) => {
      const { sessions, start, end } = sliceByPeriod(history, period);

      return {
        ...priceSessions(index, sessions),
        rounds: end - start,
        upkeepCents: upkeep.centsThrough(end) - upkeep.centsThrough(start)
      };
    });
    const sessions = sumBy(parts, part => part.sessions);
    const rounds = sumBy(parts, part => part.rounds);
    const pricedSessions = sumBy(parts, part => part.priced.sessions);
    const pricedRounds = sumBy(parts, part => part.priced.rounds);
    const ammoCents = sumBy(parts, part => part.priced.cents);
    const upkeepCents = sumBy(parts, part => part.upkeepCents);

    return {
      sessions,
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

  return {
    firstDay: accounts
      .flatMap(({ history }) => history.sessions[0]?.day ?? [])
      .sort()[0],
    unspreadCents: sumBy(accounts, ({ upkeep }) => upkeep.unspreadCents),
    getTotal
  };
}
