import { File, Paths } from 'expo-file-system';
import { useEffect, useImperativeHandle, type Ref } from 'react';

function newCamera() {
  return {
    isAllowed: true,
    photo: { base64: '', width: 1, height: 1 },
    /** Runs once the file is written and before the photo is handed over. */
    afterWrite: async (): Promise<void> => undefined,
    written: [] as File[]
  };
}

/** Like the real modules, these write a file to the cache even when asked for base64. */
export const camera = newCamera();

export function resetCamera(): void {
  Object.assign(camera, newCamera());
}

export function writeCachedPhoto(folder: string): File {
  const file = new File(Paths.cache, folder, `${camera.written.length}.jpg`);
  file.create({ intermediates: true });
  camera.written.push(file);

  return file;
}

async function capture(folder: string) {
  const { uri } = writeCachedPhoto(folder);
  await camera.afterWrite();

  return { ...camera.photo, uri };
}

function CameraView({
  ref,
  onCameraReady
}: {
  ref: Ref<unknown>;
  onCameraReady: () => void;
}) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: () => capture('Camera')
  }));
  useEffect(() => onCameraReady(), [onCameraReady]);

  return null;
}

const ask = async () => undefined;

const mockCameraModule = {
  CameraView,
  useCameraPermissions: () => [
    {
      granted: camera.isAllowed,
      status: camera.isAllowed ? 'granted' : 'denied',
      canAskAgain: false
    },
    ask,
    ask
  ]
};

const mockPickerModule = {
  launchImageLibraryAsync: async () => ({
    assets: [await capture('ImagePicker')]
  })
};

// Import this file before the app, so that the app gets these.
jest.mock('expo-camera', () => mockCameraModule);
jest.mock('expo-image-picker', () => mockPickerModule);
