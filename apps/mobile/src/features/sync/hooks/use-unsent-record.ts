import type { QueuedRecord } from '@shooting/sync/store/local-database';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/components/ui/confirm.store';
import { describeRecord } from '@/features/sync/record-facts.utils';
import { attempt } from '@/lib/actions';
import { useFormat } from '@/lib/format/use-format';
import { useUserStore } from '@/store/use-account';
import { useRecord } from '@/store/use-records';

export function useUnsentRecord(queued: QueuedRecord) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { outbox } = useUserStore();
  const record = useRecord(queued.kind, queued.id);

  async function discard() {
    const isConfirmed = await askToConfirm({
      title: t('refused.discardTitle'),
      message: t('refused.discardMessage'),
      confirmLabel: t('refused.discard'),
      destructive: true
    });

    if (isConfirmed) {
      await attempt(() => outbox.discardRefused(queued));
    }
  }

  return {
    facts: record ? describeRecord(queued.kind, record, format) : t('deleted'),
    retry: () => attempt(() => outbox.retryRefused(queued)),
    discard
  };
}
