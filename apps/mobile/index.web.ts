import './global.css';
import { registerRootComponent } from 'expo';
import { App } from '@/app';
import { installation } from '@/platform/installation';

// Skia keeps whatever this global holds when it is first imported. `loadSkia` fills it later.
Object.assign(globalThis, { CanvasKit: {} });

void installation
  .start()
  .catch(console.warn)
  .then(() => registerRootComponent(App));
