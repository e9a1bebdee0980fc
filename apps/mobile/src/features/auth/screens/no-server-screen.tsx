import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { ErrorView } from '@/components/ui/states';

export function NoServerScreen() {
  const { t } = useTranslation('auth');

  return (
    <Screen>
      <ErrorView title={t('noServer.title')} message={t('noServer.message')} />
    </Screen>
  );
}
