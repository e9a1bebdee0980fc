import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { VirtualList } from '@/components/styled/virtual-list';
import { Section } from '@/components/ui/section';
import { LoadingView, EmptyView } from '@/components/ui/states';
import { useIsDownloading } from '@/lib/records/use-is-downloading';

/** Opening costs what its rows cost: a screenful goes in one layout pass, with few drawn beyond it. */
const FIRST_ROWS = { initialDrawBatchSize: 10 };
const DRAW_DISTANCE = 125;

interface Props<Item> {
  items: readonly Item[];
  header?: ReactNode;
  /** Sets the rows apart from the header. */
  title?: string;
  empty: ComponentProps<typeof EmptyView>;
  children: (item: Item) => ReactElement;
}

/** A screen's one long list, with its empty state. */
export function RecordList<Item extends { id: string }>({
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
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_ROWS}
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
