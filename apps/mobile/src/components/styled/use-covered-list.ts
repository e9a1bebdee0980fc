import type { FlashListProps } from '@shopify/flash-list';

/** Props to lay over a list's own, for when its screen is covered. A phone needs none. */
export function useCoveredList<Item>(): Partial<FlashListProps<Item>> {
  return {};
}
