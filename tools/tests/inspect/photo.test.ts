import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { FACES } from '@shooting/domain/disciplines/faces';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import { drawCard } from '@shooting/testing/target-photo/draw-card';
import sharp, { type Sharp } from 'sharp';
import { inspectPhoto } from '../../src/inspect/photo';

const folder = mkdtempSync(join(tmpdir(), 'inspect-photo-'));
const face = '10m-air-pistol';
const SIZE = { width: 600, height: 700 };
/** The rings take 510 of the 600 pixels. */
const PX_PER_MM = 510 / 155.5;
const { data } = drawCard(
  {
    face: FACES[face],
    holes: [{ xMm: 12, yMm: 16 }],
    holeDiameterMm: 4.5,
    ...SIZE
  },
  seededRandom(1).next
);
const card = () => sharp(data, { raw: { ...SIZE, channels: 4 } });

async function inspect(picture: Sharp | string, options = { face }) {
  const path = join(folder, 'photo');
  writeFileSync(
    path,
    typeof picture === 'string' ? picture : await picture.toBuffer()
  );

  return inspectPhoto(path, options);
}

after(() => rmSync(folder, { recursive: true }));

for (const [name, picture, scale] of [
  ['a JPEG', card().jpeg(), 1],
  ['a grey PNG', card().removeAlpha().toColourspace('b-w').png(), 1],
  ['a 16-bit PNG', card().toColourspace('rgb16').png(), 1],
  [
    'a photo stored on its side',
    card().rotate(-90).jpeg().withMetadata({ orientation: 6 }),
    1
  ],
  ['a large photo', card().resize(3000).jpeg(), 5]
] as const) {
  test(`${name} gives millimetres with y up, and pixels of the upright picture`, async () => {
    const { hits } = await inspect(picture, { face: ' 10M-Air-Pistol' });
    const [hit] = hits;

    assert.ok(hit && hits.length === 1);
    assert.ok(Math.hypot(hit.xMm - 12, hit.yMm - 16) < 0.5);
    assert.ok(
      Math.hypot(
        hit.xPx / scale - 300 - 12 * PX_PER_MM,
        hit.yPx / scale - 350 + 16 * PX_PER_MM
      ) < 1.5
    );
    assert.equal(Math.floor(hit.value), 8);
  });
}

test('a refused photo has no hits and a reason', async () => {
  assert.deepEqual(await inspect(card().blur(60).png()), {
    hits: [],
    reason: 'No target of this face found'
  });
});

test('bad input is an error that names its cause', async () => {
  const huge = sharp({
    create: { width: 8001, height: 8000, channels: 3, background: 'white' }
  });

  await assert.rejects(inspect('not a picture'), /Not a readable picture/);
  await assert.rejects(inspect(''), /empty/);
  await assert.rejects(
    inspect(card().png(), { face: 'f-class' }),
    /--face must be one of/
  );
  await assert.rejects(
    inspect(huge.jpeg({ optimiseCoding: false })),
    /64 megapixels/
  );
});
