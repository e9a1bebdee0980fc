import type { QueuedRecord } from '@shooting/sync/store/local-database';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useUnsentRecord } from '@/features/sync/hooks/use-unsent-record';

const REASONS = ['invalid_record', 'record_too_large', 'account_full'] as const;

export function UnsentRow({ queued }: { queued: QueuedRecord }) {
  const { t } = useTranslation('sync');
  const { facts, retry, discard } = useUnsentRecord(queued);
  const reason = REASONS.find(code => code === queued.problem) ?? 'other';

  return (
    <ListRow title={t(`kind.${queued.kind}`)} detail={facts}>
      {queued.problem ? (
        <Notice
          tone="danger"
          message={t(`refused.reason.${reason}`)}
          actions={[
            { label: t('action.retry'), onPress: retry },
            { label: t('refused.discard'), onPress: discard }
          ]}
        />
      ) : (
        <Badge label={t('unsentTitle')} />
      )}
    </ListRow>
  );
}
