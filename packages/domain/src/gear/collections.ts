import type { PlainDate } from '../dates/plain-date';

export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** The id breaks ties, so every device has the same order. */
export function oldestFirst(
  a: { id: string; date: PlainDate },
  b: { id: string; date: PlainDate }
): number {
  return compareText(a.date, b.date) || compareText(a.id, b.id);
}

export function sumOf<T>(
  items: readonly T[],
  amount: (item: T) => number
): number {
  return items.reduce((sum, item) => sum + amount(item), 0);
}

/** Items with no key are left out. */
export function groupedBy<T>(
  items: readonly T[],
  keyOf: (item: T) => string | undefined
): Map<string, T[]> {
  const groups = new Map<string, T[]>();

  for (const item of items) {
    const key = keyOf(item);

    if (key !== undefined && !groups.get(key)?.push(item)) {
      groups.set(key, [item]);
    }
  }

  return groups;
}

/** How many items lead a list in which all that pass come before all that fail. */
export function leadingCount<T>(
  sorted: readonly T[],
  passes: (item: T) => boolean
): number {
  let low = 0;
  let high = sorted.length;

  while (low < high) {
    const middle = (low + high) >> 1;

    if (passes(sorted[middle] as T)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }

  return low;
}
