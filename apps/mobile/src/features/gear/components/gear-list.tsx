import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { VirtualList } from '@/components/styled/virtual-list';
import { LoadingView, EmptyView } from '@/components/ui/states';
import { useIsDownloading } from '@/features/gear/hooks/use-gear-record';

interface Props<Item> {
  items: readonly Item[];
  header?: ReactNode;
  empty: ComponentProps<typeof EmptyView>;
  children: (item: Item) => ReactElement;
}

/** A screen's one long list, with its empty state. */
export function GearList<Item extends { id: string }>({
  items,
  header,
  empty,
  children
}: Props<Item>) {
  const isDownloading = useIsDownloading();

  return (
    <VirtualList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => children(item)}
      ListHeaderComponent={<View className="gap-4 pt-4">{header}</View>}
      ListEmptyComponent={
        isDownloading ? <LoadingView /> : <EmptyView {...empty} />
      }
    />
  );
}
