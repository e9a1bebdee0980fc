import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Notice, NoticeLink } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useSyncStatus } from '@/features/sync/hooks/use-sync-status';
import { useFormat } from '@/lib/format/use-format';

/** Shows only while the sync is failing or a long download runs. */
export function ConnectionNotice({ onDetails }: { onDetails?: () => void }) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { failure, progress, unsent } = useSyncStatus();

  if (failure === 'storage') {
    return <Notice tone="danger" message={t('state.storage')} />;
  }

  if (failure && failure !== 'offline') {
    return <Notice tone="warning" message={t(`state.${failure}`)} />;
  }

  if (failure && onDetails) {
    return (
      <NoticeLink
        icon={CloudOff}
        message={t('state.offline')}
        onPress={onDetails}
      />
    );
  }

  if (failure && unsent.length === 0) {
    return <Notice icon={CloudOff} message={t('state.offline')} />;
  }

  if (failure) {
    return (
      <Notice
        icon={CloudOff}
        title={t('state.offline')}
        message={t('unsent', { count: unsent.length })}
      />
    );
  }

  if (!progress) {
    return null;
  }

  const all = progress.downloaded + progress.remaining;

  return (
    <Notice
      icon={CloudDownload}
      title={t('state.restoring')}
      message={t('state.restored', {
        done: format.number(progress.downloaded),
        all: format.number(all)
      })}
    >
      <ProgressBar
        className="mt-1"
        tone="info"
        label={t('state.restoring')}
        share={progress.downloaded / all}
      />
    </Notice>
  );
}
