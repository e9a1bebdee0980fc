import type { PlainDate } from '../dates/plain-date';
import { newestFirst } from '../sessions/session-summary';

export interface Dated {
  id: string;
  shotAt: number;
  day: PlainDate;
}

/**
 * Items in time order, as an immutable B-tree whose nodes remember what was measured on them.
 * A change copies one path, so measuring again costs a few nodes however long the history is.
 */
export interface Timeline<Item extends Dated> {
  readonly count: number;
  readonly oldest: Item | undefined;
  readonly firstDay: PlainDate;
  readonly lastDay: PlainDate;
  /** A node holds items or children, never both. */
  readonly items: readonly Item[];
  readonly children: readonly Timeline<Item>[];
  measured?: Map<string, unknown>;
}

/** A figure that can be put together from the figures of consecutive stretches. */
export interface Measure<Item, Value> {
  /** Measures with the same key must be the same measure. */
  key: string;
  of: (items: readonly Item[]) => Value;
  /** Oldest part first. Must not change the parts. */
  join: (parts: readonly Value[]) => Value;
  /** Stretches up to this long are measured in one go, so fewer values are kept. */
  grain?: number;
}

/** Local days, both included. */
export interface DayRange {
  from: PlainDate;
  to: PlainDate;
}

export const ALL_TIME: DayRange = { from: '0000-01-01', to: '9999-12-31' };

const FAN_OUT = 8;

function nodeOf<Item extends Dated>(
  items: readonly Item[],
  children: readonly Timeline<Item>[]
): Timeline<Item> {
  let count = items.length;
  let firstDay = ALL_TIME.to;
  let lastDay = ALL_TIME.from;

  for (const { day } of items) {
    firstDay = day < firstDay ? day : firstDay;
    lastDay = day > lastDay ? day : lastDay;
  }

  for (const child of children) {
    count += child.count;
    firstDay = child.firstDay < firstDay ? child.firstDay : firstDay;
    lastDay = child.lastDay > lastDay ? child.lastDay : lastDay;
  }

  const oldest = items[0] ?? children[0]?.oldest;

  return { count, oldest, firstDay, lastDay, items, children };
}

/** The fewest groups that fit in a node, of even size. */
function groupsOf<T>(parts: readonly T[]): T[][] {
  const groups = Math.ceil(parts.length / FAN_OUT);
  const edge = (at: number) => Math.round((at * parts.length) / groups);

  return Array.from({ length: groups }, (_, at) =>
    parts.slice(edge(at), edge(at + 1))
  );
}

function leavesOf<Item extends Dated>(items: readonly Item[]) {
  return groupsOf(items).map(group => nodeOf(group, []));
}

function parentsOf<Item extends Dated>(nodes: readonly Timeline<Item>[]) {
  return groupsOf(nodes).map(group => nodeOf([], group));
}

function rootOf<Item extends Dated>(nodes: Timeline<Item>[]): Timeline<Item> {
  return nodes.length > 1
    ? rootOf(parentsOf(nodes))
    : (nodes[0] ?? nodeOf([], []));
}

/** The items must be oldest first. */
export function timelineOf<Item extends Dated>(
  items: readonly Item[]
): Timeline<Item> {
  return rootOf(leavesOf(items));
}

function replaced<Item extends Dated>(
  node: Timeline<Item>,
  place: Dated,
  item: Item | undefined
): Timeline<Item>[] {
  const { items, children } = node;

  if (children.length === 0) {
    return leavesOf(
      items
        .filter(({ id }) => id !== place.id)
        .concat(item ?? [])
        .sort((a, b) => newestFirst(b, a))
    );
  }

  const reached = children.filter(
    ({ oldest = place }) => newestFirst(place, oldest) <= 0
  );
  const target = reached.at(-1) ?? children[0];

  return parentsOf(
    children.flatMap(child =>
      child === target ? replaced(child, place, item) : child
    )
  );
}

export function withItem<Item extends Dated>(
  timeline: Timeline<Item>,
  item: Item
): Timeline<Item> {
  return rootOf(replaced(timeline, item, item));
}

export function withoutItem<Item extends Dated>(
  timeline: Timeline<Item>,
  place: Dated
): Timeline<Item> {
  return rootOf(replaced(timeline, place, undefined));
}

export function isInRange(day: PlainDate, { from, to }: DayRange): boolean {
  return day >= from && day <= to;
}

function itemsUnder<Item extends Dated>(node: Timeline<Item>): readonly Item[] {
  return node.children.length > 0
    ? node.children.flatMap(itemsUnder)
    : node.items;
}

function remembered<Item extends Dated, Value>(
  node: Timeline<Item>,
  measure: Measure<Item, Value>
): Value {
  const measured = (node.measured ??= new Map());

  if (!measured.has(measure.key)) {
    measured.set(
      measure.key,
      node.count <= (measure.grain ?? 0) || node.children.length === 0
        ? measure.of(itemsUnder(node))
        : measure.join(node.children.map(child => remembered(child, measure)))
    );
  }

  return measured.get(measure.key) as Value;
}

/** The measure of consecutive stretches that cover a range, each as long as `fits` allows. */
export function measureStretches<Item extends Dated, Value>(
  timeline: Timeline<Item>,
  measure: Measure<Item, Value>,
  range: DayRange,
  fits: (value: Value) => boolean
): Value[] {
  const stretches: Value[] = [];

  const visit = (node: Timeline<Item>) => {
    if (node.lastDay < range.from || node.firstDay > range.to) {
      return;
    }

    if (node.firstDay >= range.from && node.lastDay <= range.to) {
      const whole = remembered(node, measure);

      if (fits(whole)) {
        stretches.push(whole);

        return;
      }
    }

    node.children.forEach(visit);

    for (const item of node.items) {
      if (isInRange(item.day, range)) {
        stretches.push(measure.of([item]));
      }
    }
  };

  visit(timeline);

  return stretches;
}

export function measureRange<Item extends Dated, Value>(
  timeline: Timeline<Item>,
  measure: Measure<Item, Value>,
  range = ALL_TIME
): Value {
  const parts = measureStretches(timeline, measure, range, () => true);

  return parts.length === 1 ? (parts[0] as Value) : measure.join(parts);
}

/** Measures a stretch at each step, so that a long history can be prepared between frames. */
export function* measureInSteps<Item extends Dated, Value>(
  timeline: Timeline<Item>,
  measure: Measure<Item, Value>
): Generator<void> {
  if (timeline.count > FAN_OUT ** 2 && !timeline.measured?.has(measure.key)) {
    for (const child of timeline.children) {
      yield* measureInSteps(child, measure);
    }
  }

  remembered(timeline, measure);
  yield;
}

/** The newest items that pass a test, newest first. */
export function latestItems<Item extends Dated>(
  timeline: Timeline<Item>,
  limit: number,
  passes: (item: Item) => boolean = () => true
): Item[] {
  const found: Item[] = [];
  const waiting = [timeline];

  for (
    let node = waiting.pop();
    node && found.length < limit;
    node = waiting.pop()
  ) {
    waiting.push(...node.children);
    found.push(...node.items.filter(passes).reverse());
  }

  return found.slice(0, limit);
}
