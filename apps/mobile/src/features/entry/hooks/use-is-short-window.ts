import { useWindowDimensions } from 'react-native';

const TALL_WINDOW = 760;

/** True where the keypad leaves the score sheet little room. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < TALL_WINDOW;
}
