import type { Data, Kind } from '@shooting/domain/schemas/kinds';
import type { Conflict } from '@shooting/sync/store/store-format';
import { useTranslation } from 'react-i18next';
import { describeRecord } from '@/features/sync/record-facts.utils';
import { attempt } from '@/lib/actions';
import { useFormat } from '@/lib/format/use-format';
import { useUserStore } from '@/store/use-account';
import { useRecord } from '@/store/use-records';

export function useConflict(conflict: Conflict) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { outbox } = useUserStore();
  const { kind, id, mine } = conflict;
  const kept = useRecord(kind, id);

  return {
    mine: mine.deletedAt
      ? t('deleted')
      : describeRecord(kind, mine.data as Data<Kind>, format),
    kept: kept ? describeRecord(kind, kept, format) : t('deleted'),
    restoreMine: () => attempt(() => outbox.restoreMine(conflict)),
    keepServers: () => attempt(() => outbox.keepServers(conflict))
  };
}
