import { isSameJson } from '../json';
import { isFields } from './field-tree';

/** 0 for items that cannot be versions of each other. */
function rateLikeness(a: unknown, b: unknown): number {
  if (!isFields(a) || !isFields(b)) {
    return 0;
  }

  if (a.id !== undefined && b.id !== undefined) {
    return a.id === b.id ? Infinity : 0;
  }

  return Object.keys(a).filter(
    name => a[name] !== undefined && isSameJson(a[name], b[name])
  ).length;
}

/**
 * For each item of `after`, its place in `before`, or -1 when it is new. Most list items have no
 * id, so a changed one is paired with the one left over that it is most like.
 */
export function matchItems(
  before: readonly unknown[],
  after: readonly unknown[]
): number[] {
  const free = new Set(before.keys());
  const places = after.map(item => {
    const place = [...free].find(at => isSameJson(before[at], item)) ?? -1;

    free.delete(place);

    return place;
  });
  const pairs = places
    .flatMap((place, to) =>
      (place < 0 ? [...free] : []).map(from => ({
        from,
        to,
        likeness: rateLikeness(before[from], after[to])
      }))
    )
    .filter(({ likeness }) => likeness > 0)
    .sort(
      (a, b) =>
        b.likeness - a.likeness ||
        Math.abs(a.from - a.to) - Math.abs(b.from - b.to)
    );

  for (const { from, to } of pairs) {
    if (places[to] === -1 && free.delete(from)) {
      places[to] = from;
    }
  }

  return places;
}
