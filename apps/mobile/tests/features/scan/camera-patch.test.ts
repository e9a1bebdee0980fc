import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expo } from '../../../package.json';

const readSource = (path: string) =>
  readFileSync(
    join(dirname(require.resolve('expo-camera/package.json')), path),
    'utf8'
  );

test('the camera is built from source that does not turn a photo by the accelerometer', () => {
  expect(expo.autolinking.buildFromSource).toContain('expo-camera');
  expect(readSource('ios/Current/CameraPhotoCapture.swift')).not.toContain(
    'UIDevice.current.orientation'
  );
  expect(
    readSource('android/src/main/java/expo/modules/camera/ExpoCameraView.kt')
  ).not.toMatch(/imageCapture\w*\??\.targetRotation/);
});
