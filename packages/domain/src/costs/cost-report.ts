import { sumBy } from 'es-toolkit/math';
import type { PlainDate } from '../dates/plain-date';
import type { GearBook } from '../gear/gear-book';
import {
  lineOf,
  roundsFired,
  type Firing,
  type RoundLine
} from '../gear/gear-usage';
import { pricePerRoundOf } from '../gear/lots';
import { leadingCount } from '../sorted';
import type { Period } from './periods';
import { upkeepOf } from './upkeep';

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
  totalOf: (period?: Period) => CostTotal;
}

function stretchOf({ sessions, starts, rounds }: RoundLine, period?: Period) {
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

function ammoOf(book: GearBook, sessions: readonly Firing[]) {
  const priced = { sessions: 0, rounds: 0, cents: 0 };

  sessions.forEach(session => {
    const price = pricePerRoundOf(book, session);

    if (price !== undefined) {
      const rounds = roundsFired(session);

      priced.sessions++;
      priced.rounds += rounds;
      priced.cents += price * rounds * 100;
    }
  });

  return priced;
}

/** The costs of one firearm's sessions, or of all sessions. */
export function costLedgerOf(book: GearBook, firearmId?: string): CostLedger {
  const ids = firearmId
    ? [firearmId]
    : new Set([
        ...book.usage.lines.keys(),
        ...book.maintenanceByFirearm.keys()
      ]);
  const accounts = Array.from(ids, id => ({
    line: lineOf(book.usage, id),
    upkeep: upkeepOf(book, id)
  }));

  function totalOf(period?: Period): CostTotal {
    const parts = accounts.map(({ line, upkeep }) => {
      const { sessions, start, end } = stretchOf(line, period);

      return {
        sessions: sessions.length,
        rounds: end - start,
        priced: ammoOf(book, sessions),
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
      .flatMap(({ line }) => line.sessions[0]?.day ?? [])
      .sort()[0],
    unspreadCents: sumBy(accounts, ({ upkeep }) => upkeep.unspreadCents),
    totalOf
  };
}
