import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useScreenInsets } from '@/components/ui/screen.context';
import { useFooterHeight } from '@/components/ui/snackbar.store';

/** Tells the snackbar its height, so that no message covers a keypad or a timer's buttons. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const { bottom } = useScreenInsets();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      useFooterHeight.setState(height, true);

      return () => useFooterHeight.setState(0, true);
    }, [height])
  );

  return (
    <View
      className="border-t border-line bg-card"
      style={{ paddingBottom: bottom }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View className="w-full max-w-page gap-3 self-center px-4 py-3">
        {children}
      </View>
    </View>
  );
}
