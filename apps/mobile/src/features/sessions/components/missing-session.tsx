import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { EmptyView, LoadingView } from '@/components/ui/states';
import { useIsDownloading } from '@/lib/records/use-is-downloading';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function MissingSession() {
  const { t } = useTranslation('sessions');
  const navigation = useAppNavigation();
  const isDownloading = useIsDownloading();

  return (
    <Screen>
      {isDownloading ? (
        <LoadingView />
      ) : (
        <EmptyView
          icon={SearchX}
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
          action={{
            label: t('detail.toList'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Sessions' })
          }}
        />
      )}
    </Screen>
  );
}
