import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN_CATALOGUE } from '@shooting/domain/disciplines/catalogue';
import { getFace, type FaceCode } from '@shooting/domain/disciplines/faces';
import { findOtherFace } from '../src/other-face';
import type { Picture } from '../src/picture';
import { scanPicture } from '../src/scan-picture';
import { drawAndScan } from './scan-support';

function drawShotCard(code: FaceCode, holeDiameterMm: number, scale: number) {
  const holes = [
    [8, 7],
    [-12, -11],
    [14, -12],
    [-30, 28]
  ].map(([x = 0, y = 0]) => ({ xMm: x * scale, yMm: y * scale }));

  return drawAndScan(code, { holes, holeDiameterMm }).picture;
}

function suggest(picture: Picture, code: FaceCode, gaugeMm: number) {
  const face = getFace(code);
  const { target } = scanPicture(picture, face, gaugeMm, 4);
  assert.ok(target);

  return findOtherFace(
    { face, gaugeMm },
    target.roundHoleMm,
    BUILT_IN_CATALOGUE.all
  );
}

test('an air pistol card that is scanned as a 25 m one is questioned', () => {
  const card = drawShotCard('10m-air-pistol', 4.5, 1);

  assert.equal(
    suggest(card, '25m-precision', 5.6)?.discipline.code,
    '10m-air-pistol'
  );
  assert.equal(suggest(card, '10m-air-pistol', 4.5), undefined);
});

test('a 25 m card that is scanned as an air pistol one is questioned, in either calibre', () => {
  for (const calibre of [5.6, 9]) {
    const card = drawShotCard('25m-precision', calibre, 3.3);

    assert.equal(
      suggest(card, '10m-air-pistol', 4.5)?.face.code,
      '25m-precision',
      `${calibre} mm`
    );
    assert.equal(suggest(card, '25m-precision', 5.6), undefined);
  }
});

test('an unshot card raises no question', () => {
  const { picture } = drawAndScan('10m-air-pistol', {
    holes: [],
    holeDiameterMm: 4.5,
    blur: 1
  });

  assert.equal(suggest(picture, '10m-air-pistol', 4.5), undefined);
});
