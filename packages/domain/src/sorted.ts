/** By code unit, so every device has the same order. Suits ids and ISO dates. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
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
