import type { PlainDate } from '@shooting/domain/dates/plain-date';
import type { CardAddress } from '@shooting/domain/import/card';
import type { Presence } from './import-journal';

/** The source of a row of the user's own sheet. */
export const SHEET = 'sheet';

/** What a row is known by: a discipline and a total, or an ammunition and a quantity. */
export interface RowFacts {
  day: PlainDate;
  name: string;
  amount: number | null;
}

/** A row with what identifies it in this sheet and in every later copy of it. */
export interface KnownRow<Item> extends CardAddress {
  item: Item;
  facts: RowFacts;
  presence: Presence;
  /** The record that has it, live or deleted. */
  holderId?: string;
}

export function joinRowFacts({ day, name, amount }: RowFacts): string {
  return [day, name, amount].join(' ');
}

/** Rows that say the same are told apart by their turn, so they can be sorted, and others put between them. */
export function createTurnCounter() {
  const turns = new Map<string, number>();

  return (facts: RowFacts) => {
    const key = joinRowFacts(facts);
    const turn = (turns.get(key) ?? 0) + 1;

    turns.set(key, turn);

    return `${key} #${turn}`;
  };
}

/** The facts in the key of a session's row. */
export function parseRowKey(key: string): RowFacts {
  const [day = '', name = '', amount] = key.split(' ');

  return { day, name, amount: amount ? Number(amount) : null };
}
