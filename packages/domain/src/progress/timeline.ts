import { ALL_TIME, isInPeriod, type Period } from '../dates/period';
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

/** A figure that can be put together from the figures of consecutive runs. */
export interface Measure<Item, Value> {
  /** Measures with the same key must be the same measure. */
  key: string;
  fromItems: (items: readonly Item[]) => Value;
  /** Oldest part first. Must not change the parts. */
  join: (parts: readonly Value[]) => Value;
  /** Runs up to this long are measured in one go, so fewer values are kept. */
  grain?: number;
}

const FAN_OUT = 8;

function createNode<Item extends Dated>(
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
function splitEvenly<T>(parts: readonly T[]): T[][] {
  const groups = Math.ceil(parts.length / FAN_OUT);
  const edge = (at: number) => Math.round((at * parts.length) / groups);

  return Array.from({ length: groups }, (_, at) =>
    parts.slice(edge(at), edge(at + 1))
  );
}

function createLeaves<Item extends Dated>(items: readonly Item[]) {
  return splitEvenly(items).map(group => createNode(group, []));
}

function createParents<Item extends Dated>(nodes: readonly Timeline<Item>[]) {
  return splitEvenly(nodes).map(group => createNode([], group));
}

function createRoot<Item extends Dated>(
  nodes: Timeline<Item>[]
): Timeline<Item> {
  return nodes.length > 1
    ? createRoot(createParents(nodes))
    : (nodes[0] ?? createNode([], []));
}

/** The items must be oldest first. */
export function buildTimeline<Item extends Dated>(
  items: readonly Item[]
): Timeline<Item> {
  return createRoot(createLeaves(items));
}

function replaceItem<Item extends Dated>(
  node: Timeline<Item>,
  place: Dated,
  item: Item | undefined
): Timeline<Item>[] {
  const { items, children } = node;

  if (children.length === 0) {
    return createLeaves(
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

  return createParents(
    children.flatMap(child =>
      child === target ? replaceItem(child, place, item) : child
    )
  );
}

export function withItem<Item extends Dated>(
  timeline: Timeline<Item>,
  item: Item
): Timeline<Item> {
  return createRoot(replaceItem(timeline, item, item));
}

export function withoutItem<Item extends Dated>(
  timeline: Timeline<Item>,
  place: Dated
): Timeline<Item> {
  return createRoot(replaceItem(timeline, place, undefined));
}

function listAllItems<Item extends Dated>(
  node: Timeline<Item>
): readonly Item[] {
  return node.children.length > 0
    ? node.children.flatMap(listAllItems)
    : node.items;
}

function measureNode<Item extends Dated, Value>(
  node: Timeline<Item>,
  measure: Measure<Item, Value>
): Value {
  const measured = (node.measured ??= new Map());

  if (!measured.has(measure.key)) {
    measured.set(
      measure.key,
      node.count <= (measure.grain ?? 0) || node.children.length === 0
        ? measure.fromItems(listAllItems(node))
        : measure.join(node.children.map(child => measureNode(child, measure)))
    );
  }

  return measured.get(measure.key) as Value;
}

/** The measure of consecutive runs that cover a period, each as long as `fits` allows. */
export function measureRuns<Item extends Dated, Value>(
  timeline: Timeline<Item>,
  measure: Measure<Item, Value>,
  period: Period,
  fits: (value: Value) => boolean
): Value[] {
  const runs: Value[] = [];

  const visit = (node: Timeline<Item>) => {
    if (node.lastDay < period.from || node.firstDay > period.to) {
      return;
    }

    if (node.firstDay >= period.from && node.lastDay <= period.to) {
      const whole = measureNode(node, measure);

      if (fits(whole)) {
        runs.push(whole);

        return;
      }
    }

    node.children.forEach(visit);

    for (const item of node.items) {
      if (isInPeriod(item.day, period)) {
        runs.push(measure.fromItems([item]));
      }
    }
  };

  visit(timeline);

  return runs;
}

export function measurePeriod<Item extends Dated, Value>(
  timeline: Timeline<Item>,
  measure: Measure<Item, Value>,
  period = ALL_TIME
): Value {
  const parts = measureRuns(timeline, measure, period, () => true);

  return parts.length === 1 ? (parts[0] as Value) : measure.join(parts);
}

/** Measures a run at each step, so that a long history can be prepared between frames. */
export function* measureInSteps<Item extends Dated, Value>(
  timeline: Timeline<Item>,
  measure: Measure<Item, Value>
): Generator<void> {
  if (timeline.count > FAN_OUT ** 2 && !timeline.measured?.has(measure.key)) {
    for (const child of timeline.children) {
      yield* measureInSteps(child, measure);
    }
  }

  measureNode(timeline, measure);
  yield;
}

/** What `pick` gives for a period's items, starting from one end, up to a limit. */
export function findItems<Item extends Dated>(
  timeline: Timeline<Item>,
  {
    period,
    limit,
    from
  }: { period: Period; limit: number; from: 'newest' | 'oldest' },
  pick: (item: Item) => Item | undefined
): Item[] {
  const found: Item[] = [];
  const order = <T>(parts: readonly T[]) =>
    from === 'newest' ? parts.slice().reverse() : parts;

  const visit = (node: Timeline<Item>) => {
    if (
      found.length >= limit ||
      node.lastDay < period.from ||
      node.firstDay > period.to
    ) {
      return;
    }

    order(node.children).forEach(visit);

    for (const item of order(node.items)) {
      const picked = isInPeriod(item.day, period) && pick(item);

      if (picked) {
        found.push(picked);
      }
    }
  };

  visit(timeline);

  return found.slice(0, limit);
}
