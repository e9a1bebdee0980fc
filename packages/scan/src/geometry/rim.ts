import { bestBy } from '../maths/order';
import {
  pointBetween,
  profileAlong,
  type Picture,
  type Point
} from '../picture';
import type { FaceLayout } from './face-layout';
import { fitEllipse, planeRadius, type Perspective } from './perspective';
import {
  lineResponse,
  stepResponse,
  strongestFeature
} from './profile-features';
import type { Seed } from './seeds';

const RAYS = 48;
const ON_RIM = 0.035;
/** An ellipse flatter than this is a view too oblique to score. */
const MAX_AXIS = 1.45;
/** Perspective crowds the rings on the far side and spreads them on the near one. */
const CROWDINGS = [-0.16, -0.08, 0, 0.08, 0.16];

function along(seed: Seed, angle: number, radii: number): Point {
  return {
    x: seed.x + Math.cos(angle) * seed.radius * radii,
    y: seed.y + Math.sin(angle) * seed.radius * radii
  };
}

function edgeOfBlack(picture: Picture, seed: Seed, angle: number) {
  const samples = 80;
  const from = along(seed, angle, 0.45);
  const to = along(seed, angle, 1.65);
  const profile = profileAlong(picture, from, to, samples, seed.radius / 60);
  const { at, strength } = strongestFeature(stepResponse(profile, 4), 0.3);

  return strength > 0.12 ? pointBetween(from, to, at / (samples - 1)) : null;
}

/** With no black to go by, the outer ring is where the whole comb of rings fits best. */
function outerRing(
  picture: Picture,
  layout: FaceLayout,
  seed: Seed,
  angle: number
) {
  const samples = 240;
  const to = along(seed, angle, 1.6);
  const lines = lineResponse(
    profileAlong(picture, seed, to, samples, 1),
    4,
    -1
  );
  const near = lines.map((line, i) =>
    Math.sqrt(Math.max(0, line, lines[i - 1] ?? 0, lines[i + 1] ?? 0) || 0)
  );
  const shares = layout.ringRadii.map(radius => radius / layout.outerRadius);
  const fitAt = (end: number, crowding: number) =>
    shares.reduce(
      (sum, share) =>
        sum + near[Math.round(end * share * (1 + crowding * (1 - share)))]!,
      0
    );
  const comb = lines.map((line, i) =>
    line > 0.03 && i > samples / 8
      ? line + Math.max(...CROWDINGS.map(crowding => fitAt(i, crowding)))
      : 0
  );
  const { at, strength } = strongestFeature(comb, 0);

  return strength > 0 ? pointBetween(seed, to, at / (samples - 1)) : null;
}

function isPlausible(view: Perspective | null): view is Perspective {
  if (!view) {
    return false;
  }

  const [xx, xy, yy] = view.terms;

  return (xx + yy) / 2 + Math.hypot((xx - yy) / 2, xy) < MAX_AXIS;
}

/** The ellipse that most rim points agree on; holes and shadows mislead the others. */
export function fitRim(
  picture: Picture,
  layout: FaceLayout,
  seed: Seed
): Perspective | null {
  const points = Array.from({ length: RAYS }, (_, ray) => {
    const angle = (2 * Math.PI * ray) / RAYS;

    return layout.blackRadius > 0
      ? edgeOfBlack(picture, seed, angle)
      : outerRing(picture, layout, seed, angle);
  }).filter(point => point !== null);
  const agreeing = (view: Perspective) =>
    points.filter(point => Math.abs(planeRadius(view, point) - 1) < ON_RIM);
  const fit = (chosen: Point[]) => fitEllipse(chosen, seed, seed.radius);
  const guesses = points.map((_, first) => {
    const stride = points.length / (5 + (first % 3) * 1.5);

    return fit(
      [0, 1, 2, 3, 4].map(
        i => points[Math.round(first + i * stride) % points.length]!
      )
    );
  });
  const best = bestBy(
    guesses.filter(isPlausible),
    view => agreeing(view).length
  );
  const support = best ? agreeing(best) : [];
  const view = support.length >= RAYS * 0.4 ? fit(support) : null;

  return isPlausible(view) ? view : null;
}
