import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { VirtualList } from '@/components/styled/virtual-list';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyView } from '@/components/ui/states';
import { ConflictCard } from '@/features/sync/components/conflict-card';
import { ConnectionNotice } from '@/features/sync/components/connection-notice';
import { UnsentRow } from '@/features/sync/components/unsent-row';
import { useSyncStatus } from '@/features/sync/hooks/use-sync-status';
import { useAttempt } from '@/lib/actions';
import { useFormat } from '@/lib/format/use-format';

export function SyncStatusScreen() {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { conflicts, unsent, lastSyncAt, failure, progress, syncNow } =
    useSyncStatus();
  const { run, busy } = useAttempt();

  return (
    <Screen
      scroll={false}
      footer={
        <Button
          label={t('syncNow')}
          icon={RefreshCw}
          busy={busy}
          onPress={() => run(syncNow)}
        />
      }
    >
      <VirtualList
        data={[...conflicts, ...unsent]}
        header={(failure ?? progress) && <ConnectionNotice />}
        keyExtractor={item =>
          'conflictId' in item ? item.conflictId : item.kind + item.id
        }
        getItemType={item => ('conflictId' in item ? 'conflict' : 'unsent')}
        renderItem={({ item }) =>
          'conflictId' in item ? (
            <ConflictCard conflict={item} />
          ) : (
            <UnsentRow queued={item} />
          )
        }
        ListEmptyComponent={
          <EmptyView
            icon={CloudCheck}
            tone="success"
            title={t('state.upToDate')}
            message={
              lastSyncAt === null
                ? undefined
                : t('state.lastSync', { when: format.dateTime(lastSyncAt) })
            }
          />
        }
      />
    </Screen>
  );
}
