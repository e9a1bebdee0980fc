import './global.css';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { App } from '@/app';
import { installation } from '@/platform/installation';
import { FONT_SOURCES } from '@/theme/fonts';

// Skia keeps whatever this global holds when it is first imported. `loadSkia` fills it later.
Object.assign(globalThis, { CanvasKit: {} });

// Started first, so that they download while the app starts.
loadFonts(FONT_SOURCES).catch(console.warn);

void installation
  .start()
  .catch(console.warn)
  .then(() => registerRootComponent(App));
