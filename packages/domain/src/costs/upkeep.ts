import type { GearIndex } from '../gear/gear-index';
import { getFiringHistory } from '../gear/gear-usage';
import { getServiceOffset } from '../gear/round-count';
import { leadingCount } from '../sorted';

interface Span {
  from: number;
  to: number;
  cents: number;
  centsBefore: number;
}

export interface Upkeep {
  /** Whole cents spread over the rounds up to an offset. Shares are differences of this, so they add up exactly. */
  centsThrough: (offset: number) => number;
  /** Paid, with no round fired since. */
  unspreadCents: number;
}

/**
 * Spreads each paid service over the rounds that follow it, up to the next paid
 * one. Services with no round between them are spread together.
 */
export function spreadUpkeep(index: GearIndex, firearmId: string): Upkeep {
  const history = getFiringHistory(index.usage, firearmId);
  const firearm = index.firearms.get(firearmId) ?? {};
  const paid = (index.maintenanceByFirearm.get(firearmId) ?? [])
    .filter(entry => entry.costCents)
    .map(entry => ({
      offset: getServiceOffset(entry, firearm, history),
      cents: entry.costCents ?? 0
    }))
    .sort((a, b) => a.offset - b.offset);
  const spans: Span[] = [];
  let spread = 0;
  let waiting = 0;

  paid.forEach(({ offset, cents }, at) => {
    const to = paid[at + 1]?.offset ?? history.rounds;

    waiting += cents;

    if (to > offset) {
      spans.push({ from: offset, to, cents: waiting, centsBefore: spread });
      spread += waiting;
      waiting = 0;
    }
  });

  return {
    unspreadCents: waiting,
    centsThrough: offset => {
      const span = spans[leadingCount(spans, ({ from }) => from < offset) - 1];

      return span
        ? span.centsBefore +
            Math.round(
              (span.cents * (offset - span.from)) / (span.to - span.from)
            )
        : 0;
    }
  };
}
