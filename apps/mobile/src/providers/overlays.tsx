import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SwipeAway } from '@/components/styled/swipe-away';
import { ConfirmHost } from '@/components/ui/confirm-host';
import { Snackbar } from '@/components/ui/snackbar';

/** Sheets, questions and the snackbar, over the screens. */
export function Overlays({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <BottomSheetModalProvider>
        {children}
        <ConfirmHost />
      </BottomSheetModalProvider>
      <Snackbar swipeable={SwipeAway} />
    </GestureHandlerRootView>
  );
}
