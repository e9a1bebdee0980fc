/** What `Map.groupBy` does, which Hermes lacks. */
export function groupByKey<T, Key>(
  items: readonly T[],
  getKey: (item: T) => Key
): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();

  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);

    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }

  return groups;
}

/** Groups in the order of their first items. */
export function groupBy<T>(
  items: readonly T[],
  getKey: (item: T) => unknown
): T[][] {
  return [...groupByKey(items, getKey).values()];
}

/** Cuts a list into runs of neighbours. */
export function splitWhere<T>(
  items: readonly T[],
  startsGroup: (item: T, group: T[]) => boolean
): T[][] {
  const groups: T[][] = [];
  let group: T[] | undefined;

  for (const item of items) {
    if (!group || startsGroup(item, group)) {
      group = [];
      groups.push(group);
    }

    group.push(item);
  }

  return groups;
}
