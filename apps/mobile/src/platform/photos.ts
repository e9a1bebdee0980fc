import type { CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { deletePhotoFiles } from '@/platform/photo-files';

/** An encoded picture that exists only in memory. */
export interface Photo {
  base64: string;
  width: number;
  height: number;
}

type Asset = Omit<Photo, 'base64'> & { uri: string; base64?: string | null };

const OPTIONS = { base64: true, exif: false, quality: 0.92 };

async function leavingNoFile(
  request: () => Promise<Asset | undefined>
): Promise<Photo | null> {
  let asset: Asset | undefined;

  try {
    asset = await request();
  } finally {
    deletePhotoFiles(asset?.uri);
  }

  return asset
    ? {
        width: asset.width,
        height: asset.height,
        // A browser's camera gives a data address.
        base64: (asset.base64 ?? '').replace(/^data:[^,]*,/, '')
      }
    : null;
}

export function takePhoto(camera: CameraView): Promise<Photo | null> {
  return leavingNoFile(() =>
    camera.takePictureAsync({
      ...OPTIONS,
      imageType: 'jpg',
      shutterSound: false
    })
  );
}

/** Null when the user picks nothing. The system's picker needs no permission. */
export function pickPhoto(): Promise<Photo | null> {
  return leavingNoFile(async () => {
    const { assets } = await launchImageLibraryAsync({
      ...OPTIONS,
      mediaTypes: 'images'
    });

    return assets?.[0];
  });
}
