import type { CanvasRef } from '@shopify/react-native-skia';
import type { View } from 'react-native';

/** A view on the screen, and the Skia canvas inside it. */
export interface PictureSource {
  view: View;
  canvas: CanvasRef;
}
