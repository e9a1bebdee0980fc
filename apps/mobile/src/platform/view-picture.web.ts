import type { PictureSource } from '@/platform/view-picture.types';

/** The canvas alone, as a PNG: a copy of the page would show a WebGL canvas as blank. */
export async function captureView({
  canvas
}: PictureSource): Promise<Uint8Array> {
  const image = canvas.makeImageSnapshot();

  try {
    return image.encodeToBytes();
  } finally {
    image.dispose();
  }
}
