import {
  FlashList,
  type FlashListProps,
  type FlashListRef
} from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

interface Props<Item> extends FlashListProps<Item> {
  /** The page's content above the rows; its children are 16 apart. */
  header?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** The one scroller of a `<Screen scroll={false}>`, with the page's gutters. */
export function VirtualList<Item>({ header, ...rest }: Props<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // Otherwise a row added at the top stays hidden above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
      ListHeaderComponent={
        header ? <View className="gap-4 pt-6 pb-2">{header}</View> : null
      }
      {...rest}
    />
  );
}
