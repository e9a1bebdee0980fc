import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useScoreboardLinks } from '@/features/scoreboard/hooks/use-scoreboard-links';

export function OfflineNotice() {
  const { t } = useTranslation('scoreboard');
  const { isOffline, refresh } = useScoreboardLinks();

  return isOffline ? (
    <Notice
      tone="neutral"
      icon={WifiOff}
      title={t('offline.title')}
      message={t('offline.message')}
      actions={[{ label: t('action.retry'), onPress: () => void refresh() }]}
    />
  ) : null;
}
