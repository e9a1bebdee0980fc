import {
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps
} from '@gorhom/bottom-sheet';
import {
  NavigationContext,
  NavigationRouteContext,
  PreventRemoveContext
} from '@react-navigation/native';
import { use, useEffect, useRef, type ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View
} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setSnackAside } from '@/components/ui/snackbar.store';
import { classes } from '@/lib/classes';
import { isSecondTap } from '@/lib/double-tap';
import { useReloadHold } from '@/lib/reload-holds';
import { useBackRequest } from '@/platform/back-request';
import { MOTION, useCalmMotion } from '@/theme/motion';
import { useColors } from '@/theme/use-theme';
import { useWide } from '@/theme/use-wide';

const WIDEST = 560;
/** On a tablet a sheet floats this far above the edge. */
const LIFT = 24;
const EASING = Easing.bezier(...MOTION.curve);

function Backdrop({
  animatedIndex,
  onPress
}: BottomSheetBackdropProps & { onPress: () => void }) {
  const colors = useColors();
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 0.75], 'clamp')
  }));

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }, fade]}
    >
      <Pressable
        tabIndex={-1}
        className="flex-1"
        onPress={event => isSecondTap(event) || onPress()}
      />
    </Animated.View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  const wide = useWide();

  return (
    <View
      style={[style, { pointerEvents: 'none' }]}
      className={classes(
        'border border-line bg-card',
        wide ? 'rounded-xl' : 'rounded-t-xl border-b-0'
      )}
    />
  );
}

function Handle() {
  return <View className="mt-3 h-1.5 w-12 self-center rounded-full bg-line" />;
}

interface Props {
  /** Nine tenths of the screen, in place of the content's own height. */
  tall: boolean;
  canSwipeAway: boolean;
  /** The backdrop, the back button or Escape. */
  onCloseRequest: () => void;
  onSwipedAway: () => void;
  children: ReactNode;
}

/** Slides in when mounted and out when unmounted. */
export function SheetModal({
  tall,
  canSwipeAway,
  onCloseRequest,
  onSwipedAway,
  children
}: Props) {
  const modal = useRef<BottomSheetModal>(null);
  const mounted = useRef(false);
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const wide = useWide();
  const calm = useCalmMotion();

  // The content is drawn in a portal, which would lose its screen's navigation.
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const preventRemove = use(PreventRemoveContext);

  useBackRequest(onCloseRequest);
  useReloadHold();

  useEffect(() => {
    const sheet = modal.current;

    mounted.current = true;
    Keyboard.dismiss();

    // It would lie over the sheet and take a tap meant for it.
    const bringSnackBack = setSnackAside();

    sheet?.present();

    return () => {
      mounted.current = false;
      // Unmounted before it starts to slide in, the library leaves it on screen for good.
      sheet?.dismiss();
      bringSnackBack();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      detached={wide}
      bottomInset={wide ? LIFT : 0}
      topInset={top + 24}
      style={{ marginHorizontal: wide ? (width - WIDEST) / 2 : 0 }}
      enableDynamicSizing={!tall}
      snapPoints={tall ? ['90%'] : undefined}
      keyboardBehavior={tall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={canSwipeAway}
      animationConfigs={{ duration: calm ? 1 : 240, easing: EASING }}
      backgroundComponent={Background}
      handleComponent={Handle}
      backdropComponent={props => (
        <Backdrop {...props} onPress={onCloseRequest} />
      )}
      onDismiss={() => mounted.current && onSwipedAway()}
    >
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <PreventRemoveContext value={preventRemove}>
            {children}
          </PreventRemoveContext>
        </NavigationRouteContext>
      </NavigationContext>
    </BottomSheetModal>
  );
}
