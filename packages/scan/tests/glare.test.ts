import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FACES } from '@shooting/domain/disciplines/faces';
import type { Position } from '@shooting/domain/scoring/score-position';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import {
  drawCard,
  type CardScene
} from '@shooting/testing/target-photo/draw-card';
import type { Picture } from '../src/picture';
import { scanPicture } from '../src/scan-picture';
import { pairedGaps } from './scan-support';

const FACE = FACES['10m-air-pistol'];
const SIDE = 700;
const HOLES = [
  { xMm: 12, yMm: 12 },
  { xMm: -41, yMm: 18 }
];

/** In pixels from the picture's centre, where the first hole lies at 46, -46. */
interface Glare {
  x: number;
  y: number;
  width: number;
  height: number;
  strength: number;
}

const draw = (holes: Position[], backing: CardScene['backing']) =>
  drawCard(
    {
      face: FACE,
      holes,
      holeDiameterMm: 4.5,
      backing,
      width: SIDE,
      height: SIDE
    },
    seededRandom(7).next
  );

function assertFinds(picture: Picture, glare: Glare, holes: Position[]) {
  const data = picture.data.map((value, index) => {
    const x = (((index >> 2) % SIDE) - SIDE / 2 - glare.x) / glare.width;
    const y = ((index >> 2) / SIDE - SIDE / 2 - glare.y) / glare.height;

    return (
      value + (255 - value) * glare.strength * Math.exp(-(x * x + y * y) / 2)
    );
  });
  const { target } = scanPicture({ ...picture, data }, FACE, 4.5);

  assert.ok(target);
  assert.deepEqual(
    [target.hits.length, pairedGaps(target.hits, holes, 1).length],
    [holes.length, holes.length],
    JSON.stringify(glare)
  );
}

test('glare on the black is no hit, on a shot card or an unshot one', () => {
  for (const holes of [HOLES, []]) {
    const picture = draw(holes, 'light');

    for (const shape of [
      { width: 12, height: 6, strength: 0.1 },
      { width: 12, height: 12, strength: 0.55 },
      { width: 22, height: 22, strength: 0.55 },
      { width: 60, height: 60, strength: 0.55 }
    ]) {
      assertFinds(picture, { x: 46, y: 48, ...shape }, holes);
    }
  }
});

test('glare that touches a bright hole adds no hit to it', () => {
  assertFinds(
    draw(HOLES, 'light'),
    { x: 57, y: -46, width: 8, height: 8, strength: 0.12 },
    HOLES
  );
});

test('a dark hole under glare is found', () => {
  assertFinds(
    draw(HOLES, 'dark'),
    { x: 52, y: -40, width: 30, height: 30, strength: 0.3 },
    HOLES
  );
});
