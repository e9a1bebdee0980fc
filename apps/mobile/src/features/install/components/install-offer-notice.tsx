import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useInstallation } from '@/features/install/hooks/use-installation';
import { useAppNavigation } from '@/lib/use-app-navigation';

/** Shows until it is answered. The steps stay under More. */
export function InstallOfferNotice() {
  const { t } = useTranslation('install');
  const navigation = useAppNavigation();
  const { isOfferDue, settleOffer, method, prompt } = useInstallation();
  const canPrompt = method === 'prompt';

  function accept() {
    void settleOffer();

    if (canPrompt) {
      void prompt();
    } else {
      navigation.navigate('Install');
    }
  }

  return isOfferDue ? (
    <Notice
      icon={Smartphone}
      message={t('offer')}
      actions={[
        { label: t(canPrompt ? 'install' : 'showSteps'), onPress: accept },
        { label: t('decline'), onPress: settleOffer }
      ]}
    />
  ) : null;
}
