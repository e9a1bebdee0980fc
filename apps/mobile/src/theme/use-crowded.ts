import { useWindowDimensions } from 'react-native';

/** The narrowest screen, in points of normal text, on which things fit side by side. */
const MIN_ROOM = 290;

/** True when large text on a narrow screen calls for stacking what is usually in a row. */
export function useCrowded(): boolean {
  const { width, fontScale } = useWindowDimensions();

  return width / Math.min(fontScale, 2) < MIN_ROOM;
}
