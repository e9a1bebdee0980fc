import { isSameJson } from '@shooting/domain/json';
import { compareText } from '@shooting/domain/sorted';
import { nameKey } from '@shooting/domain/gear/names';

interface Archivable {
  id: string;
  isArchived?: boolean;
}

/** By name, with archived records last. */
export function listByName<T extends Archivable & { name: string }>(
  records: ReadonlyMap<string, T>
): T[] {
  return [...records.values()].sort(
    (a, b) =>
      Number(a.isArchived ?? false) - Number(b.isArchived ?? false) ||
      compareText(nameKey(a.name), nameKey(b.name))
  );
}

/** An archived record is offered only while it is the chosen one. */
export function filterPickable<T extends Archivable>(
  records: readonly T[],
  chosenId?: string | null
): T[] {
  return records.filter(each => !each.isArchived || each.id === chosenId);
}

export function reversed<T>(items: readonly T[] = []): T[] {
  return items.slice().reverse();
}

/** The list with one item replaced, added (at no place) or removed (with no item). */
export function withItem<T>(
  items: readonly T[] = [],
  place: number | undefined,
  item?: T
): T[] {
  const changed = items.slice();

  changed.splice(
    place ?? items.length,
    1,
    ...(item === undefined ? [] : [item])
  );

  return changed;
}

export function findSole<T>(items: readonly T[]): T | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** `withItem` by value, so that it finds the right item after another device has changed the list. */
export function replaceItem<T>(
  items: readonly T[] = [],
  old: T | undefined,
  item?: T
): T[] {
  const place = items.findIndex(each => isSameJson(each, old));

  return withItem(items, place < 0 ? undefined : place, item);
}
