import { sumBy } from 'es-toolkit/math';
import type { Discipline } from '../disciplines/disciplines';
import { isSameJson } from '../json';
import { holdsInnerTens } from '../schemas/capture-problems';
import type { Capture } from '../schemas/capture.schema';
import { withoutNulls } from './public-shape';

interface SentTotals extends Pick<Capture, 'totalsBy'> {
  seriesTotals?: Capture['totals'];
}

const countCovered = ({ totals = [] }: Capture) =>
  sumBy(totals, ({ shots }) => shots);

/** What new totals cover, for a program that does not say. */
function inferTotalsBy(
  { totals = [], totalsBy }: Capture,
  discipline: Discipline | null
): Capture['totalsBy'] {
  const seriesLength = discipline?.shotsPerSeries ?? Infinity;

  if (!totals.some(({ shots }) => shots > seriesLength)) {
    return undefined;
  }

  if (totalsBy === 'stage') {
    return totalsBy;
  }

  return totals.length === 1 ? 'session' : undefined;
}

/** What was known of the stored totals stays only where it still fits the sent ones. */
export function withSentTotals(
  before: Capture,
  sent: SentTotals,
  discipline: Discipline | null
): Capture {
  const { seriesTotals: totals = before.totals, totalsBy = before.totalsBy } =
    sent;
  const capture: Capture = withoutNulls({ ...before, totals, totalsBy });

  if (isSameJson(capture.totals, before.totals)) {
    return capture;
  }

  const keepsInnerTens =
    countCovered(capture) === countCovered(before) &&
    holdsInnerTens(capture, discipline?.maxRing);

  return withoutNulls({
    ...capture,
    totalsBy:
      totalsBy === before.totalsBy
        ? inferTotalsBy(capture, discipline)
        : totalsBy,
    innerTens: keepsInnerTens ? capture.innerTens : undefined
  });
}
