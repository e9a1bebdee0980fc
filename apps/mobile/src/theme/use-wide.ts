import { useWindowDimensions } from 'react-native';

const NARROWEST_TABLET = 600;

/** True on a tablet, where the content is a column in the middle of the screen. */
export function useWide(): boolean {
  return useWindowDimensions().width >= NARROWEST_TABLET;
}
