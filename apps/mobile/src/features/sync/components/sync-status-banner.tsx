import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { ConnectionNotice } from '@/features/sync/components/connection-notice';
import { useSyncStatus } from '@/features/sync/hooks/use-sync-status';
import { useAppNavigation } from '@/lib/use-app-navigation';

/** Nothing while all is well. */
export function SyncStatusBanner() {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const { conflicts, refusedCount } = useSyncStatus();
  const open = () => navigation.navigate('SyncStatus');
  const review = [{ label: t('review'), onPress: open }];

  return (
    <>
      <ConnectionNotice onDetails={open} />
      {conflicts.length > 0 && (
        <Notice
          tone="warning"
          message={t('conflict.notice', { count: conflicts.length })}
          actions={review}
        />
      )}
      {refusedCount > 0 && (
        <Notice
          tone="danger"
          message={t('refused.notice', { count: refusedCount })}
          actions={review}
        />
      )}
    </>
  );
}
