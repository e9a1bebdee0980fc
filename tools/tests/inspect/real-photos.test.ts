import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import { pairNearest } from '@shooting/testing/target-photo/pair-nearest';
import sharp from 'sharp';
import { inspectPhoto } from '../../src/inspect/photo';
import {
  getBlackRadiusPx,
  readPhotoHalves,
  type LabelledPhoto
} from './labelled-photos';
import { PHOTO_COPIES } from './photo-copies';

const REAL_DATA_DIR = process.env.REAL_DATA_DIR;
const PHOTOS = join(REAL_DATA_DIR ?? '', 'photos');
const folder = mkdtempSync(join(tmpdir(), 'real-photos-'));
/** About half a ring. */
const REACH_IN_BLACK_RADII = 0.14;
/** Glare washes some holes out, so this floor is below the goals. */
const RECALL_UNDER_GLARE = 0.7;

const SETS: {
  name: string;
  precision: number;
  recall: number;
  ring?: number;
  faces: Record<string, string>;
}[] = [
  {
    name: 'ISSF pellet cards',
    precision: 0.97,
    recall: 0.95,
    ring: 0.9,
    faces: {
      'issf-10m-air-pistol': '10m-air-pistol',
      'issf-10m-air-rifle': '10m-air-rifle'
    }
  },
  {
    name: 'club sheets',
    precision: 0.93,
    recall: 0.9,
    faces: {
      'issf-10m-air-pistol-card-firearm-holes': '10m-air-pistol',
      'club-air-pistol-layout': '10m-air-pistol',
      'club-equal-rings': '25m-precision'
    }
  }
];

async function compare(
  photo: LabelledPhoto,
  face: string,
  copyName: string,
  random: () => number
) {
  const path = join(folder, 'copy');
  const copy = await PHOTO_COPIES[copyName]!(
    sharp(join(PHOTOS, photo.file)),
    photo,
    (low, high) => low + (high - low) * random()
  );
  await copy.picture.toFile(path);

  const { hits } = await inspectPhoto(path, { face });
  const reach = REACH_IN_BLACK_RADII * getBlackRadiusPx(photo);
  const pairs = pairNearest(hits, photo.holes, reach, ({ xPx, yPx }, hole) => {
    const [x, y] = copy.toOriginal?.(xPx, yPx) ?? [xPx, yPx];

    return Math.hypot(x - hole.x, y - hole.y);
  });
  // A hole outside the rings or the frame counts neither way.
  const holes = photo.holes.filter(
    hole => hole.zone !== 'outside' && copy.shows?.(hole.x, hole.y) !== false
  );
  const scoring = pairs.filter(({ hole }) => holes.includes(hole));

  return {
    holes: holes.length,
    found: scoring.length,
    extra: hits.length - pairs.length,
    onUnshot: photo.holes.length === 0 ? hits.length : 0,
    rightRing: scoring.filter(
      ({ hit, hole }) =>
        Math.abs(Math.floor(hit.value) - hole.ring) <= Number(hole.nearLine)
    ).length
  };
}

type Counts = Awaited<ReturnType<typeof compare>>;

const sum = (results: Counts[], key: keyof Counts) =>
  results.reduce((total, result) => total + result[key], 0);

after(() => rmSync(folder, { recursive: true }));

for (const set of SETS) {
  for (const copyName of Object.keys(PHOTO_COPIES)) {
    test(
      `real ${set.name}, ${copyName}`,
      { skip: !REAL_DATA_DIR && 'REAL_DATA_DIR is not set' },
      async context => {
        const { next } = seededRandom(1);
        const all: Counts[] = [];

        for (const [half, photos] of Object.entries(readPhotoHalves(PHOTOS))) {
          const results: Counts[] = [];

          for (const photo of photos.filter(({ face }) => face in set.faces)) {
            results.push(
              await compare(photo, set.faces[photo.face]!, copyName, next)
            );
          }

          context.diagnostic(
            `${half}, ${results.length} photos: ${sum(results, 'found')} of ${sum(results, 'holes')} found, ${sum(results, 'extra')} false`
          );
          all.push(...results);
        }

        const found = sum(all, 'found');
        const recall = /sheen|glare/.test(copyName)
          ? RECALL_UNDER_GLARE
          : set.recall;

        assert.equal(sum(all, 'onUnshot'), 0, 'hits on an unshot card');
        assert.ok(
          found / (found + sum(all, 'extra')) >= set.precision,
          'precision'
        );
        assert.ok(found / sum(all, 'holes') >= recall, 'recall');
        assert.ok(sum(all, 'rightRing') / found >= (set.ring ?? 0), 'ring');
      }
    );
  }
}
