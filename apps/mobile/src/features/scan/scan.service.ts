import type { Face } from '@shooting/domain/disciplines/faces';
import { LIMITS } from '@shooting/domain/limits';
import { scanInSteps, type ScanResult } from '@shooting/scan/scan-picture';
import { decodePhoto } from '@/features/scan/photo-pixels.service';
import type { Photo } from '@/platform/photos';

export type ScanOutcome =
  ScanResult | { refusal: 'too-large' | 'unreadable'; target: null };

interface Options {
  face: Face;
  gaugeMm: number;
  onProgress: (share: number) => void;
  signal: AbortSignal;
}

/** Work for this long, then let the screen draw and take touches. */
const SLICE_MS = 30;

function pause(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Null when it was cancelled. */
export async function scanPhoto(
  photo: Photo,
  { face, gaugeMm, onProgress, signal }: Options
): Promise<ScanOutcome | null> {
  if (photo.width * photo.height > LIMITS.photoPixels) {
    return { refusal: 'too-large', target: null };
  }

  await pause();
  const picture = decodePhoto(photo.base64);

  if (!picture) {
    return { refusal: 'unreadable', target: null };
  }

  const steps = scanInSteps(picture, face, gaugeMm);
  let sliceEnd = 0;

  while (!signal.aborted) {
    const step = steps.next();

    if (step.done) {
      return step.value;
    }

    if (Date.now() >= sliceEnd) {
      onProgress(step.value);
      await pause();
      sliceEnd = Date.now() + SLICE_MS;
    }
  }

  return null;
}
