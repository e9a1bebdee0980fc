import type { GearBook } from '../gear/gear-book';
import { lineOf } from '../gear/gear-usage';
import { placeOfService } from '../gear/round-count';
import { leadingCount } from '../sorted';

interface Span {
  from: number;
  to: number;
  cents: number;
  centsBefore: number;
}

export interface Upkeep {
  /** Whole cents spread over the rounds up to a place. Shares are differences of this, so they add up exactly. */
  centsThrough: (place: number) => number;
  /** Paid, with no round fired since. */
  unspreadCents: number;
}

/**
 * Spreads each paid service over the rounds that follow it, up to the next paid
 * one. Services with no round between them are spread together.
 */
export function upkeepOf(book: GearBook, firearmId: string): Upkeep {
  const line = lineOf(book.usage, firearmId);
  const firearm = book.firearms.get(firearmId) ?? {};
  const paid = (book.maintenanceByFirearm.get(firearmId) ?? [])
    .filter(entry => entry.costCents)
    .map(entry => ({
      place: placeOfService(entry, firearm, line),
      cents: entry.costCents ?? 0
    }))
    .sort((a, b) => a.place - b.place);
  const spans: Span[] = [];
  let spread = 0;
  let waiting = 0;

  paid.forEach(({ place, cents }, at) => {
    const to = paid[at + 1]?.place ?? line.rounds;

    waiting += cents;

    if (to > place) {
      spans.push({ from: place, to, cents: waiting, centsBefore: spread });
      spread += waiting;
      waiting = 0;
    }
  });

  return {
    unspreadCents: waiting,
    centsThrough: place => {
      const span = spans[leadingCount(spans, ({ from }) => from < place) - 1];

      return span
        ? span.centsBefore +
            Math.round(
              (span.cents * (place - span.from)) / (span.to - span.from)
            )
        : 0;
    }
  };
}
