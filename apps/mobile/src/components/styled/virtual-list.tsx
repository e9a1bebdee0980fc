import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCoveredList } from '@/components/styled/use-covered-list';

interface Props<Item> extends FlashListProps<Item> {
  /** The page's content above the rows; its children are 16 apart. */
  header?: ReactNode;
}

/** The one scroller of a `<Screen scroll={false}>`, with the page's gutters. */
export function VirtualList<Item>({ header, ...rest }: Props<Item>) {
  const covered = useCoveredList<Item>();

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
      {...covered}
    />
  );
}
