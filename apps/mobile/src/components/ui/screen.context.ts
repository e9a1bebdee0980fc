import { createContext, use } from 'react';
import type { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Which bars the navigator draws around the screen. */
export const ScreenBarsContext = createContext({ header: false, tabs: false });

/** Scrolls a view of the screen into sight. */
export const RevealContext = createContext<((view: View) => void) | null>(null);

/** Called whenever the screen's content moves. */
export const ScrollListenersContext = createContext<Set<() => void> | null>(
  null
);

/** The safe-area insets that no bar has taken care of. */
export function useScreenInsets() {
  const { header, tabs } = use(ScreenBarsContext);
  const { top, bottom } = useSafeAreaInsets();

  return { top: header ? 0 : top, bottom: tabs ? 0 : bottom };
}
