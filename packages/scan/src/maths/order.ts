type Numbers = number[] | Float32Array;

/** The value at `share` of the first `count` values, which it reorders (quickselect). */
export function quantile(
  values: Numbers,
  share: number,
  count = values.length
): number {
  const rank = ((count - 1) * share + 0.5) | 0;
  let low = 0;
  let high = count - 1;

  while (low < high) {
    const pivot = values[rank]!;
    let left = low;
    let right = high;

    while (left <= right) {
      while (values[left]! < pivot) {
        left++;
      }

      while (values[right]! > pivot) {
        right--;
      }

      if (left <= right) {
        const swapped = values[left]!;
        values[left++] = values[right]!;
        values[right--] = swapped;
      }
    }

    low = right < rank ? left : low;
    high = rank < left ? right : high;
  }

  return count > 0 ? values[rank]! : NaN;
}

/** Ignores NaN, and is NaN when nothing is left. */
export function median(values: readonly number[]): number {
  return quantile(
    values.filter(value => !Number.isNaN(value)),
    0.5
  );
}

export function clamp(value: number, low: number, high: number): number {
  return value < low ? low : value > high ? high : value;
}

export function bestBy<Item>(
  items: readonly Item[],
  score: (item: Item) => number
): Item | undefined {
  let best: Item | undefined;
  let bestScore = -Infinity;

  for (const item of items) {
    const itemScore = score(item);

    if (itemScore > bestScore) {
      best = item;
      bestScore = itemScore;
    }
  }

  return best;
}
