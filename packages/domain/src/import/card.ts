import type { Capture, CardEntry } from '../schemas/capture.schema';
import type { Annotations } from '../schemas/session.schema';
import type { Shot } from '../sessions/shot';

/**
 * What any source gives: shots or totals, a stable identity and hints. An exercise whose halves
 * can arrive apart is a card for each half. A hint names only a built-in discipline.
 */
export interface Card
  extends
    Omit<CardEntry, 'shots' | 'mergedFrom'>,
    Pick<Capture, 'totals' | 'totalsBy' | 'innerTens' | 'scoring'> {
  /** `manual` is a row of the shooter's own sheet, which has no lock. */
  via: Extract<Capture['via'], 'file' | 'provider' | 'manual'>;
  startedAt: number;
  shots: readonly Shot[];
  /** What a new session starts with. A later copy of the card never changes them. */
  annotations?: Annotations;
}

export type CardAddress = Pick<Card, 'source' | 'id'>;

export function toCardKey({ source, id }: CardAddress): string {
  return `${source}/${id}`;
}
