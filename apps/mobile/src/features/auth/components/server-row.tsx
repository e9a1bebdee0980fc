import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { useServer } from '@/features/auth/hooks/use-server';
import { useAppNavigation } from '@/lib/use-app-navigation';

/** Says where the password will go, and leads to changing that. */
export function ServerRow() {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const { host } = useServer();

  return (
    <RowGroup>
      <ListRow
        icon={Server}
        title={host}
        detail={t('server.change')}
        onPress={() => navigation.navigate('ChooseServer')}
      />
    </RowGroup>
  );
}
