import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useInstallation } from '@/features/install/hooks/use-installation';

export function UpdateNotice() {
  const { t } = useTranslation('install');
  const { hasUpdate, update } = useInstallation();

  return hasUpdate ? (
    <Notice
      icon={CircleArrowUp}
      message={t('update.ready')}
      actions={[{ label: t('update.apply'), onPress: update }]}
    />
  ) : null;
}
