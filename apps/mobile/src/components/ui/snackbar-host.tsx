import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { STATUS_ICONS } from '@/components/ui/notice';
import {
  hideSnack,
  useSnack,
  type Snack
} from '@/components/ui/snackbar.store';
import { Text } from '@/components/ui/text';

const BRIEF_MS = 4000;
const LONG_MS = 12_000;
/** Clears the tab bar and a form's footer. */
const LIFT = 88;

function SnackCard({ message, tone = 'success', action }: Snack) {
  const { t } = useTranslation();

  return (
    <View
      testID="snackbar"
      className="min-h-14 w-full max-w-form flex-row items-center rounded-lg border border-line bg-raised pl-3"
      style={{ boxShadow: '0 4px 16px #00000033' }}
    >
      <IconTile icon={STATUS_ICONS[tone]} tone={tone} size={32} />
      <Text variant="small" weight="medium" className="flex-1 py-3 pl-3">
        {message}
      </Text>
      {action && (
        <Button
          variant="ghost"
          label={action.label}
          className="max-w-[45%] pr-0 pl-3"
          onPress={() => {
            hideSnack();
            action.onPress();
          }}
        />
      )}
      <IconButton
        icon={X}
        label={t('action.dismiss')}
        tone="soft"
        onPress={hideSnack}
      />
    </View>
  );
}

export function SnackbarHost() {
  const snack = useSnack();
  const { bottom } = useSafeAreaInsets();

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
      style={{ bottom: bottom + LIFT }}
    >
      {snack && <SnackCard {...snack} />}
    </View>
  );
}
