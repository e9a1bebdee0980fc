import './global.css';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Nothing that imports Skia may run before CanvasKit has loaded.
void LoadSkiaWeb({
  locateFile: file => `${process.env.EXPO_BASE_URL ?? ''}/${file}`
}).then(() => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  registerRootComponent(require('@/app').App);
});
