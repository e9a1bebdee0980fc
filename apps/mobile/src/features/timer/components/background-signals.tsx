import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useTimerPermission } from '@/features/timer/hooks/use-timer-permission';

export function BackgroundPermissionNotice() {
  const { t } = useTranslation('timer');
  const { missing, openSetting } = useTimerPermission();

  return (
    missing && (
      <Notice
        tone={missing === 'exactAlarms' ? 'warning' : 'info'}
        icon={BellOff}
        message={t(`background.${missing}.message`)}
        actions={[
          { label: t(`background.${missing}.action`), onPress: openSetting }
        ]}
      />
    )
  );
}

export function BackgroundLimitsNote() {
  const { t } = useTranslation('timer');

  return (
    <Text variant="small" tone="muted">
      {Platform.OS === 'ios' || Platform.OS === 'android'
        ? `${t('background.phasesOnly')} ${t(`background.${Platform.OS}`)}`
        : t('background.web')}
    </Text>
  );
}
