import { onceSuccessful } from '@/lib/once-successful';
import type { loadSkia as loadOnPhone } from '@/platform/skia';

/** CanvasKit could fetch it itself, but a failure there is an uncaught error. */
async function fetchWasm(): Promise<Blob> {
  const response = await fetch(
    `${process.env.EXPO_BASE_URL ?? ''}/canvaskit.wasm`
  );

  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}.`);
  }

  return response.blob();
}

/** Skia's own `LoadSkiaWeb` keeps a failed download for good. */
export const loadSkia: typeof loadOnPhone = onceSuccessful(async () => {
  const [{ default: start }, wasm] = await Promise.all([
    import('canvaskit-wasm/bin/full/canvaskit'),
    fetchWasm()
  ]);
  const url = URL.createObjectURL(wasm);
  const canvasKit = await start({ locateFile: () => url }).finally(() =>
    URL.revokeObjectURL(url)
  );

  // Fills the empty object that index.web.ts gave Skia.
  Object.setPrototypeOf(Reflect.get(globalThis, 'CanvasKit'), canvasKit);
});
