import { boxMean, summedArea } from '../maths/summed-area';
import { distance, logBrightness, type Picture, type Point } from '../picture';
import { hasBlackCentre, type FaceLayout } from './face-layout';

/** A rough guess at the rim, in pixels. */
export interface Seed extends Point {
  radius: number;
  strength: number;
}

const SEED_COUNT = 4;
/** The rings' diameter as a share of the picture's short side. */
const MIN_TARGET = 0.16;
const MAX_TARGET = 1.7;
const COMPASS = Array.from({ length: 8 }, (_, i) => ({
  x: Math.cos((i * Math.PI) / 4),
  y: Math.sin((i * Math.PI) / 4)
}));

function thumbnail(picture: Picture, shortSide: number) {
  const { width: fullWidth, height: fullHeight } = picture;
  const step = Math.max(
    Math.min(fullWidth, fullHeight) / shortSide,
    Math.max(fullWidth, fullHeight) / (3 * shortSide)
  );
  const width = Math.floor(fullWidth / step);
  const height = Math.floor(fullHeight / step);
  const values = new Float32Array(width * height);

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      values[y * width + x] =
        (logBrightness(picture, (x + 0.25) * step, (y + 0.25) * step) +
          logBrightness(picture, (x + 0.75) * step, (y + 0.75) * step)) /
        2;
    }
  }

  return { values, width, height, step };
}

function strongestApart(seeds: Seed[]): Seed[] {
  const kept: Seed[] = [];

  for (const seed of seeds.sort((a, b) => b.strength - a.strength)) {
    const repeats = kept.some(
      other =>
        distance(seed, other) < 0.5 * other.radius &&
        Math.abs(Math.log(seed.radius / other.radius)) < 0.4
    );

    if (!repeats && kept.push(seed) === SEED_COUNT) {
      break;
    }
  }

  return kept;
}

/** Places that are darker than their surroundings in every direction, which a shadow is not. */
function darkDiscSeeds(picture: Picture, layout: FaceLayout): Seed[] {
  const { values, width, height, step } = thumbnail(picture, 110);
  const area = summedArea(values, width, height);
  const halfSide = Math.min(width, height) / 2;
  const rimShare = layout.rimRadius / layout.outerRadius;
  const largest = halfSide * Math.min(1.1, MAX_TARGET * rimShare);
  const smallest = Math.max(4, halfSide * MIN_TARGET * rimShare);
  const seeds: Seed[] = [];

  for (let radius = smallest; radius < largest; radius *= 1.22) {
    const stride = Math.max(2, Math.round(radius / 3.5));
    const reach = Math.min(2, Math.round(radius / 8));
    const margin = Math.ceil(radius);
    const probes = COMPASS.map(({ x, y }) => ({
      innerX: Math.round(x * radius * 0.68),
      innerY: Math.round(y * radius * 0.68),
      outerX: Math.round(x * radius * 1.28),
      outerY: Math.round(y * radius * 1.28)
    }));

    for (let y = margin; y <= height - margin; y += stride) {
      for (let x = margin; x <= width - margin; x += stride) {
        let strength = 0;
        let failures = 0;

        for (let i = 0; i < probes.length && failures < 3; i++) {
          const { innerX, innerY, outerX, outerY } = probes[i]!;
          const rise =
            boxMean(area, x + outerX, y + outerY, reach) -
            boxMean(area, x + innerX, y + innerY, reach);

          // A probe off the picture gives NaN, which counts neither way.
          if (rise > 0.15) {
            strength += Math.sqrt(rise);
          } else if (rise <= 0.15) {
            failures++;
          }
        }

        if (failures < 3 && strength > 0) {
          seeds.push({
            x: (x + 0.5) * step,
            y: (y + 0.5) * step,
            radius: radius * step,
            // Of several bulls on a card, the one in the middle is meant.
            strength:
              (strength * radius ** 0.25) /
              (1 + (0.2 * Math.hypot(x - width / 2, y - height / 2)) / halfSide)
          });
        }
      }
    }
  }

  return strongestApart(seeds);
}

/** Every edge votes along its normal; the normals of concentric rings meet at their centre. */
function ringCentreSeeds(picture: Picture): Seed[] {
  const { values, width, height, step } = thumbnail(picture, 220);
  const votes = new Float32Array(width * height);
  const reach = Math.min(width, height) / 2;

  for (let y = 1; y < height - 1; y++) {
    for (let x = 1, at = y * width + 1; x < width - 1; x++, at++) {
      const falling = values[at + width + 1]! - values[at - width - 1]!;
      const rising = values[at - width + 1]! - values[at + width - 1]!;
      const dx = 2 * (values[at + 1]! - values[at - 1]!) + falling + rising;
      const dy =
        2 * (values[at + width]! - values[at - width]!) + falling - rising;
      const squared = dx * dx + dy * dy;

      if (squared < 0.16 || (x + y) % 2 === 1) {
        continue;
      }

      const length = Math.sqrt(squared);

      for (let along = -reach; along < reach; along += 3) {
        const voteX = (x + (along * dx) / length) | 0;
        const voteY = (y + (along * dy) / length) | 0;

        if (voteX >= 0 && voteY >= 0 && voteX < width && voteY < height) {
          votes[voteY * width + voteX]!++;
        }
      }
    }
  }

  const area = summedArea(votes, width, height);
  const seeds: Seed[] = [];

  // A card has many bulls: only the one in the middle of the picture is meant.
  for (let y = height >> 2; y < height * 0.75; y += 2) {
    for (let x = width >> 2; x < width * 0.75; x += 2) {
      seeds.push({
        x: (x + 0.5) * step,
        y: (y + 0.5) * step,
        radius: reach * step * 0.3,
        strength: boxMean(area, x, y, 4) + 2 * boxMean(area, x, y, 10) || 0
      });
    }
  }

  return strongestApart(seeds).map(seed => ({
    ...seed,
    radius: reach * step * 0.7
  }));
}

/** Where the target may be, likeliest first. */
export function findSeeds(picture: Picture, layout: FaceLayout): Seed[] {
  return hasBlackCentre(layout)
    ? darkDiscSeeds(picture, layout)
    : ringCentreSeeds(picture);
}
