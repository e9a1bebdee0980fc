import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useInstallation } from '@/features/install/hooks/use-installation';
import { useIsWorkAtRisk } from '@/features/install/hooks/use-unsent-work';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function StorageNotice() {
  const { t } = useTranslation('install');
  const navigation = useAppNavigation();
  const { method } = useInstallation();
  const isAtRisk = useIsWorkAtRisk();

  return isAtRisk ? (
    <Notice
      tone="warning"
      title={t('storage.title')}
      message={t('storage.body')}
      {...(method !== 'installed' && {
        message: `${t('storage.body')} ${t('storage.advice')}`,
        actions: [
          {
            label: t('showSteps'),
            onPress: () => navigation.navigate('Install')
          }
        ]
      })}
    />
  ) : null;
}
