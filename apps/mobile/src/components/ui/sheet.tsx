import {
  BottomSheetFlatList,
  BottomSheetScrollView
} from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetModal } from '@/components/styled/sheet-modal';
import { CloseButton } from '@/components/ui/button';
import { confirmDiscard } from '@/components/ui/confirm.store';
import { SheetDraftContext } from '@/components/ui/sheet.context';
import { Text } from '@/components/ui/text';

interface CommonProps {
  open: boolean;
  onClose: () => void;
  title: string;
}

function SheetHeading({ title, onClose }: Omit<CommonProps, 'open'>) {
  return (
    <View className="-mb-2 flex-row items-center gap-3">
      <Text
        variant="subhead"
        weight="semibold"
        headingLevel={2}
        className="flex-1"
      >
        {title}
      </Text>
      <CloseButton className="-mr-3" onPress={onClose} />
    </View>
  );
}

function useContentPadding() {
  return {
    paddingHorizontal: 16,
    paddingBottom: useSafeAreaInsets().bottom + 16
  };
}

interface SheetProps extends CommonProps {
  /** Asks before closing. A `useForm` among the children sets this by itself. */
  hasDraft?: boolean;
  children: ReactNode;
}

function OpenSheet({ title, onClose, hasDraft = false, children }: SheetProps) {
  const [childHasDraft, setChildHasDraft] = useState(false);
  const padding = useContentPadding();
  const guarded = hasDraft || childHasDraft;

  async function requestClose() {
    if (!guarded || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <SheetModal
      tall={false}
      canSwipeAway={!guarded}
      onCloseRequest={requestClose}
      onSwipedAway={onClose}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
      >
        <View role="dialog" aria-modal aria-label={title} className="gap-4">
          <SheetHeading title={title} onClose={requestClose} />
          <SheetDraftContext value={setChildHasDraft}>
            {children}
          </SheetDraftContext>
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

/** As tall as its content, which is mounted afresh at each opening. */
export function Sheet(props: SheetProps) {
  return props.open ? <OpenSheet {...props} /> : null;
}

interface ListSheetProps<Item> extends CommonProps {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Stays above the list: a search field, chips. */
  header?: ReactNode;
  empty?: ReactNode;
}

/** A tall sheet for a list of any length. */
export function ListSheet<Item>({
  open,
  onClose,
  title,
  items,
  getKey,
  renderItem,
  header,
  empty
}: ListSheetProps<Item>) {
  const padding = useContentPadding();

  return open ? (
    <SheetModal
      tall
      canSwipeAway
      onCloseRequest={onClose}
      onSwipedAway={onClose}
    >
      <View role="dialog" aria-modal aria-label={title} className="flex-1">
        <View className="gap-4 px-4 pb-2">
          <SheetHeading title={title} onClose={onClose} />
          {header}
        </View>
        <BottomSheetFlatList
          tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined}
          data={items}
          keyExtractor={getKey}
          renderItem={({ item }: { item: Item }) => <>{renderItem(item)}</>}
          ListEmptyComponent={<>{empty}</>}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={padding}
        />
      </View>
    </SheetModal>
  ) : null;
}
