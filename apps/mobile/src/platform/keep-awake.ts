import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { watchForeground } from '@/platform/network';

let holds = 0;

/** A browser may refuse, and then there is nothing to release. */
function hold(): () => void {
  const tag = `hold-${++holds}`;
  const held = activateKeepAwakeAsync(tag);

  held.catch(console.warn);

  return () =>
    void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}

/** Keeps the screen on until the result is called. */
export function keepScreenAwake(): () => void {
  let release = hold();

  // A browser drops the hold whenever its page is hidden.
  const stopWatching = watchForeground(isInFront => {
    if (isInFront) {
      release();
      release = hold();
    }
  });

  return () => {
    stopWatching();
    release();
  };
}
