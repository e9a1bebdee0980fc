import { RESTORE_DAYS } from '@shooting/domain/sessions/deleted-sessions';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { VirtualList } from '@/components/styled/virtual-list';
import { HeaderMenu } from '@/components/ui/action-sheet';
import { Screen } from '@/components/ui/screen';
import { EmptyView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { DeletedRow } from '@/features/deleted/components/deleted-row';
import { useDeletedSessions } from '@/features/deleted/hooks/use-deleted-sessions';

export function DeletedSessionsScreen() {
  const { t } = useTranslation('sync');
  const { items, restore, deleteForGood } = useDeletedSessions();
  const message = t('bin.message', { days: RESTORE_DAYS });

  if (items.length === 0) {
    return (
      <Screen>
        <EmptyView
          icon={ArchiveRestore}
          title={t('bin.emptyTitle')}
          message={message}
        />
      </Screen>
    );
  }

  return (
    <Screen scroll={false}>
      <HeaderMenu
        title={t('route.deleted')}
        actions={[
          {
            label: t('bin.allForGood'),
            icon: Trash,
            destructive: true,
            onPress: () => void deleteForGood(items)
          }
        ]}
      />
      <VirtualList
        header={<Text tone="muted">{message}</Text>}
        data={items}
        keyExtractor={({ session }) => session.id}
        renderItem={({ item }) => (
          <DeletedRow
            item={item}
            onRestore={() => void restore(item)}
            onDelete={() => void deleteForGood([item])}
          />
        )}
      />
    </Screen>
  );
}
