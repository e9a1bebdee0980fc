import { useEffect } from 'react';
import { createStore } from 'zustand';

/** How many things a reload of this page would interrupt. A new release waits for none. */
export const reloadHolds = createStore(() => 0);

/** Call the result to let go. */
export function holdReload(): () => void {
  reloadHolds.setState(count => count + 1);

  return () => reloadHolds.setState(count => count - 1);
}

export function useReloadHold(isHeld = true): void {
  useEffect(() => (isHeld ? holdReload() : undefined), [isHeld]);
}
