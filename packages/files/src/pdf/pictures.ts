import { maxBy } from 'es-toolkit/array';
import { meanBy, median } from 'es-toolkit/math';
import { isInBox, type Circle, type PdfPage, type Word } from './pdf-page';

/** A drawn target. Lengths are in steps: the difference in diameter between two neighbouring rings. */
export interface Picture {
  /** The diameter of one of its rings. */
  ringDiameter: number;
  holeDiameter: number;
  /** From the centre, in firing order. */
  holes: { x: number; y: number }[];
  /** On the page: the outermost ring, numbered as the first that was painted. */
  outline: Circle;
}

interface Rings {
  circles: Circle[];
  step: number;
  ringDiameter: number;
  outline: Circle;
}

const MIN_RINGS = 3;
const MAX_CIRCLES_ON_A_CENTRE = 200;
/** In points. */
const SAME = 0.6;

function isSameSize(a: Circle, b: Circle): boolean {
  return Math.abs(a.diameter - b.diameter) < SAME;
}

function cluster(
  circles: readonly Circle[],
  isSame: (a: Circle, b: Circle) => boolean
) {
  const groups: [Circle, ...Circle[]][] = [];

  for (const circle of circles) {
    const group = groups.find(each => isSame(each[0], circle));

    if (group) {
      group.push(circle);
    } else {
      groups.push([circle]);
    }
  }

  return groups;
}

/** The evenly spaced ones among circles on one centre. An inner ten, the black or a central hole is not. */
function findRings(concentric: Circle[]): Rings | [] {
  const sizes = cluster(
    concentric.slice(0, MAX_CIRCLES_ON_A_CENTRE),
    isSameSize
  )
    .map(([circle]) => circle)
    .sort((a, b) => b.diameter - a.diameter);

  if (sizes.length < MIN_RINGS) {
    return [];
  }

  const gaps = sizes
    .slice(1)
    .map((each, at) => (sizes[at]?.diameter ?? 0) - each.diameter);
  const listEven = (from: Circle, gap: number) =>
    sizes.filter(({ diameter }) => {
      const steps = (from.diameter - diameter) / gap;

      return Math.abs(steps - Math.round(steps)) < 0.08;
    });
  // With few rings in view, the odd circles upset the median.
  const gap = sizes.length > 5 ? median(gaps) : (gaps[0] ?? 0);
  const even =
    maxBy(
      sizes.map(from => listEven(from, gap)),
      each => each.length
    ) ?? [];
  const [outer] = even;
  const inner = even.at(-1);

  if (!outer || !inner || even.length < MIN_RINGS) {
    return [];
  }

  const span = outer.diameter - inner.diameter;

  return {
    circles: concentric,
    step: span / Math.round(span / gap),
    ringDiameter: inner.diameter,
    outline: {
      ...outer,
      x: meanBy(even, ({ x }) => x),
      y: meanBy(even, ({ y }) => y),
      order: concentric[0]?.order ?? 0
    }
  };
}

function isOnTarget(
  point: { x: number; y: number },
  outline: Circle,
  margin = 0
) {
  return (
    Math.hypot(point.x - outline.x, point.y - outline.y) <=
    outline.diameter / 2 + margin
  );
}

function toPicture(rings: Rings, painted: Circle[]): Picture {
  const { outline, step } = rings;
  const offCentre = painted.filter(circle => !rings.circles.includes(circle));
  const [usual] =
    maxBy(cluster(offCentre, isSameSize), each => each.length) ?? [];
  const sized = painted.filter(circle => usual && isSameSize(circle, usual));
  // A hole that is filled and then outlined is painted twice.
  const filled = sized.filter(circle => circle.isFilled);
  const holes = filled.length > 0 ? filled : sized;

  return {
    outline,
    ringDiameter: rings.ringDiameter / step,
    holeDiameter: (usual?.diameter ?? 0) / step,
    holes: holes.map(({ x, y }) => ({
      x: (x - outline.x) / step,
      y: (y - outline.y) / step
    }))
  };
}

/** In the order in which they were painted. */
export function findPictures({ circles }: PdfPage): Picture[] {
  const targets = cluster(
    circles,
    (a, b) => Math.abs(a.x - b.x) < SAME && Math.abs(a.y - b.y) < SAME
  ).flatMap(findRings);
  const newestFirst = [...targets].reverse();
  // A zoomed picture's rings run on, unseen, under its neighbours: a hole is on the last one painted there.
  const owners = circles.map(circle =>
    newestFirst.find(
      ({ outline }) =>
        outline.order <= circle.order &&
        isOnTarget(circle, outline, circle.diameter)
    )
  );

  return targets.map(rings =>
    toPicture(
      rings,
      circles.filter((_, at) => owners[at] === rings)
    )
  );
}

/** Without the numbers of rings and holes. */
export function listWordsBeside(
  { words }: PdfPage,
  pictures: readonly Picture[]
): Word[] {
  return words.filter(word => {
    const middle = { x: (word.x + word.right) / 2, y: word.y + word.size / 3 };

    return !pictures.some(
      ({ outline }) =>
        /^\d+$/.test(word.text) &&
        word.order > outline.order &&
        isOnTarget(middle, outline) &&
        isInBox(middle, outline.clip)
    );
  });
}
