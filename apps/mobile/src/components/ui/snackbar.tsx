import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SwipeAway } from '@/components/styled/swipe-away';
import { Button, CloseButton } from '@/components/ui/button';
import { FloatingCard } from '@/components/ui/floating-card';
import { IconTile } from '@/components/ui/icon-tile';
import { STATUS_ICONS } from '@/components/ui/notice';
import {
  hideSnack,
  useFooterHeight,
  useSnack,
  type Snack
} from '@/components/ui/snackbar.store';
import { Text } from '@/components/ui/text';
import { useReloadHold } from '@/lib/reload-holds';
import { useCrowded } from '@/theme/use-crowded';

const BRIEF_MS = 4000;
const LONG_MS = 10_000;
const ABOVE_TAB_BAR = 78;
const ABOVE_FOOTER = 12;
/** A longer label would squeeze the message, so it goes below it. */
const MAX_LABEL_BESIDE = 12;

function SnackCard({ message, tone = 'success', action }: Snack) {
  const { t } = useTranslation();
  const actionGoesBelow =
    useCrowded() || (action?.label.length ?? 0) > MAX_LABEL_BESIDE;
  const button = action && (
    <Button
      variant="ghost"
      label={action.label}
      className={actionGoesBelow ? '-mt-2 self-end' : 'pr-0 pl-3'}
      onPress={() => {
        hideSnack();
        action.onPress();
      }}
    />
  );

  return (
    <FloatingCard testID="snackbar">
      <View className="min-h-14 flex-row items-center pl-3">
        <IconTile icon={STATUS_ICONS[tone]} tone={tone} size={32} />
        <Text variant="small" weight="medium" className="flex-1 py-3 pl-3">
          {message}
        </Text>
        {!actionGoesBelow && button}
        <CloseButton label={t('action.dismiss')} onPress={hideSnack} />
      </View>
      {actionGoesBelow && button}
    </FloatingCard>
  );
}

interface Props {
  /** Passed in, so that a page without gestures need not download their library. */
  swipeable?: typeof SwipeAway;
}

export function Snackbar({ swipeable: Swipeable }: Props) {
  const snack = useSnack();
  const footerHeight = useFooterHeight();
  const { bottom } = useSafeAreaInsets();

  useReloadHold(snack?.action !== undefined);

  useEffect(() => {
    if (!snack) {
      return;
    }

    AccessibilityInfo.announceForAccessibility(snack.message);
    const needsTime = snack.action !== undefined || snack.tone === 'danger';
    const timer = setTimeout(hideSnack, needsTime ? LONG_MS : BRIEF_MS);

    return () => clearTimeout(timer);
  }, [snack]);

  return (
    <View
      role="status"
      pointerEvents="box-none"
      className="absolute right-0 left-0 items-center px-4"
      style={{
        bottom: Math.max(bottom + ABOVE_TAB_BAR, footerHeight + ABOVE_FOOTER)
      }}
    >
      {snack && (
        <View className="w-full max-w-form">
          {Swipeable ? (
            <Swipeable key={snack.message} onSwiped={hideSnack}>
              <SnackCard {...snack} />
            </Swipeable>
          ) : (
            <SnackCard {...snack} />
          )}
        </View>
      )}
    </View>
  );
}
