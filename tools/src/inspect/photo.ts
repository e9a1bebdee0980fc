import { readFile } from 'node:fs/promises';
import { BUILT_IN } from '@shooting/domain/disciplines/built-in';
import {
  FACE_CODES,
  getFace,
  type FaceCode
} from '@shooting/domain/disciplines/faces';
import { LIMITS } from '@shooting/domain/limits';
import { scorePosition } from '@shooting/domain/scoring/score-position';
import { positionToPixel } from '@shooting/scan/geometry/target-map';
import { getWorkingSize } from '@shooting/scan/picture';
import { scanPicture, type ScanRefusal } from '@shooting/scan/scan-picture';
import sharp from 'sharp';
import type { InspectOptions } from './inspector';

const REASONS: Record<ScanRefusal, string> = {
  'no-target': 'No target of this face found',
  'too-far': 'The target does not fill the guide',
  'cut-off': 'Part of the target is outside the picture',
  'no-hits': 'No hits found, retake'
};

function parseFaceCode(option = ''): FaceCode {
  const code = FACE_CODES.find(known => known === option.trim().toLowerCase());

  if (!code) {
    throw new Error(`--face must be one of: ${FACE_CODES.join(', ')}.`);
  }

  return code;
}

/** The smallest gauge among the disciplines that are shot on a face. */
function findGauge(code: FaceCode): number {
  return Math.min(
    ...Object.values(BUILT_IN)
      .filter(({ stages }) => stages.some(stage => stage.face === code))
      .map(discipline => discipline.gaugeMm)
  );
}

function unreadable(cause: Error): never {
  throw new Error(`Not a readable picture: ${cause.message}`, { cause });
}

async function decode(path: string) {
  const bytes = await readFile(path);

  if (bytes.length === 0) {
    throw new Error('The file is empty.');
  }

  const photo = sharp(bytes, {
    limitInputPixels: false,
    autoOrient: true,
    failOn: 'error'
  });
  const { autoOrient: full } = await photo.metadata().catch(unreadable);

  if (full.width * full.height > LIMITS.photoPixels) {
    throw new Error(
      `A photo is limited to ${LIMITS.photoPixels / 1e6} megapixels.`
    );
  }

  const size = getWorkingSize(full.width, full.height);
  const data = await photo
    .resize({ ...size, fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer()
    .catch(unreadable);

  return { picture: { ...size, data }, scale: full.width / size.width };
}

export async function inspectPhoto(path: string, options: InspectOptions) {
  const code = parseFaceCode(options.face);
  const gaugeMm = findGauge(code);
  const { picture, scale } = await decode(path);
  const { refusal, target } = scanPicture(picture, getFace(code), gaugeMm);

  if (refusal) {
    return { hits: [], reason: REASONS[refusal] };
  }

  const inPhoto = (pixel: number) => Math.round(pixel * scale * 10) / 10;

  return {
    hits: target.hits.map(hit => {
      const { x, y } = positionToPixel(target.map, hit);
      const { value } = scorePosition(getFace(code), gaugeMm, hit);

      return { ...hit, value, xPx: inPhoto(x), yPx: inPhoto(y) };
    })
  };
}
