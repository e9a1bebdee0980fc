import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { InstallSteps } from '@/features/install/components/install-steps';
import { useInstallation } from '@/features/install/hooks/use-installation';

const OFFLINE_TONES = {
  ready: 'success',
  saving: 'info',
  failed: 'warning',
  unsupported: 'warning'
} as const;

export function InstallScreen() {
  const { t } = useTranslation('install');
  const { method, offlineCopy, prompt, retrySaving } = useInstallation();
  const retry = [{ label: t('action.retry'), onPress: retrySaving }];

  return (
    <Screen>
      <View className="gap-1">
        <Text variant="heading">{t('heading')}</Text>
        <Text tone="muted">{t('intro')}</Text>
      </View>
      {method === 'installed' && (
        <Notice tone="success" message={t('installed')} />
      )}
      {method === 'prompt' && (
        <Button icon={Download} label={t('install')} onPress={prompt} />
      )}
      {(method === 'ios-steps' || method === 'menu-steps') && (
        <InstallSteps method={method} />
      )}
      <Section title={t('offlineTitle')}>
        <Notice
          tone={OFFLINE_TONES[offlineCopy]}
          message={t(`offline.${offlineCopy}`)}
          actions={offlineCopy === 'failed' ? retry : undefined}
        />
      </Section>
    </Screen>
  );
}
