import type { Face } from '@shooting/domain/disciplines/faces';
import { LIMITS } from '@shooting/domain/limits';
import { scanInSteps, type ScanResult } from '@shooting/scan/scan-picture';
import { decodePhoto } from '@/features/scan/photo-pixels.service';
import {
  letScreenDraw,
  runInSlices,
  type SliceOptions
} from '@/lib/run-in-slices';
import type { Photo } from '@/platform/photos';
import { loadSkia } from '@/platform/skia';

export type ScanOutcome =
  ScanResult | { refusal: 'too-large' | 'unreadable'; target: null };

interface Options extends SliceOptions<number> {
  face: Face;
  gaugeMm: number;
  shotCount: number;
}

/** Null when it was cancelled. */
export async function scanPhoto(
  photo: Photo,
  { face, gaugeMm, shotCount, ...slicing }: Options
): Promise<ScanOutcome | null> {
  if (photo.width * photo.height > LIMITS.photoPixels) {
    return { refusal: 'too-large', target: null };
  }

  await loadSkia();
  await letScreenDraw();
  const picture = decodePhoto(photo.base64);

  if (!picture) {
    return { refusal: 'unreadable', target: null };
  }

  return runInSlices(scanInSteps(picture, face, gaugeMm, shotCount), slicing);
}
