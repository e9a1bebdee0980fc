import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { VirtualList } from '@/components/styled/virtual-list';
import { Section } from '@/components/ui/section';
import { LoadingView, EmptyView } from '@/components/ui/states';
import { useIsDownloading } from '@/features/gear/hooks/use-gear-record';

interface Props<Item> {
  items: readonly Item[];
  header?: ReactNode;
  /** Sets the rows apart from the header. */
  title?: string;
  empty: ComponentProps<typeof EmptyView>;
  children: (item: Item) => ReactElement;
}

/** A screen's one long list, with its empty state. */
export function GearList<Item extends { id: string }>({
  items,
  header,
  title,
  empty,
  children
}: Props<Item>) {
  const isDownloading = useIsDownloading();

  return (
    <VirtualList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => children(item)}
      ListHeaderComponent={
        <View className="gap-6 pt-5">
          {header}
          {title !== undefined && items.length > 0 && <Section title={title} />}
        </View>
      }
      ListEmptyComponent={
        isDownloading ? <LoadingView /> : <EmptyView {...empty} />
      }
    />
  );
}
