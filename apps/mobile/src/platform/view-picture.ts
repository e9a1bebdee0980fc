import { File } from 'expo-file-system';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { PictureSource } from '@/platform/view-picture.types';

/** The view as a PNG. */
export async function captureView({
  view
}: PictureSource): Promise<Uint8Array> {
  const path = await captureRef(view, { format: 'png', result: 'tmpfile' });

  try {
    // iOS gives a bare path and Android an address.
    return await new File(path.replace(/^\//, 'file:///')).bytes();
  } finally {
    releaseCapture(path);
  }
}
