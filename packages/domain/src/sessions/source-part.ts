import type { Session } from '../schemas/session.schema';
import { followsSource, getFirstCard, listOwnCards } from './session-source';

/** How the part of a record that a source keeps up to date combines with the user's. */
export interface SourceRules<T> {
  /** True when the server, not the device, writes the source's part. */
  isSourceHeld(record: T): boolean;
  /** The source's part of one copy under the user's part of another. */
  withSourcePart(mine: T, theirs: T): T;
  /** What an edit sends. */
  withoutSourcePart(record: T): Record<string, unknown>;
}

export const SESSION_SOURCE_RULES: SourceRules<Session> = {
  isSourceHeld: ({ capture }) => capture.via === 'provider',

  withSourcePart(mine, theirs) {
    const { capture, date, day, timeZone } = theirs;
    const hint = getFirstCard(theirs)?.disciplineHint;

    return {
      ...mine,
      ...(hint && followsSource(mine) && { disciplineCode: hint }),
      ...(timeZone && { timeZone }),
      capture,
      date,
      day,
      cards: [
        ...listOwnCards(theirs),
        ...(mine.cards ?? []).filter(card => card.mergedFrom)
      ]
    };
  },

  withoutSourcePart: ({ capture, ...session }) => session
};
