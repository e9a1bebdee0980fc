import AppWindow from 'lucide-react-native/icons/app-window';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { EmptyView, ErrorView } from '@/components/ui/states';

interface Props {
  reason: 'displaced' | 'failed';
  onRetry: () => void;
}

export function StoreUnavailableScreen({ reason, onRetry }: Props) {
  const { t } = useTranslation('auth');
  const texts = {
    title: t(`${reason}.title`),
    message: t(`${reason}.message`)
  };

  return (
    <Screen>
      {reason === 'failed' ? (
        <ErrorView {...texts} onRetry={onRetry} />
      ) : (
        <EmptyView
          {...texts}
          icon={AppWindow}
          action={{ label: t('displaced.useHere'), onPress: onRetry }}
        />
      )}
    </Screen>
  );
}
