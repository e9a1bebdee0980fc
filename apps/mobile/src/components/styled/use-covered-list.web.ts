import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

/**
 * In a browser a covered screen measures zero, so a list would mount thousands of rows to fill
 * itself and lose its place. It is emptied instead, and scrolled back on return.
 */
export function useCoveredList<Item>() {
  const list = useRef<FlashListRef<Item>>(null);
  const isFocused = useIsFocused();
  const firstVisible = useRef(0);

  useEffect(() => {
    const index = firstVisible.current;

    if (isFocused && index > 0) {
      const frame = requestAnimationFrame(
        () => void list.current?.scrollToIndex({ index, animated: false })
      );

      return () => cancelAnimationFrame(frame);
    }
  }, [isFocused]);

  return isFocused
    ? {
        ref: list,
        onScroll: () => {
          firstVisible.current = list.current?.getFirstVisibleIndex() ?? 0;
        }
      }
    : { ref: list, data: [], ListEmptyComponent: null };
}
