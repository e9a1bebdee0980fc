import type { Licence } from '@shooting/domain/gear/gear-records';
import { listExtraLimits } from '@shooting/domain/licences/limits';
import {
  MAX_EXTRA_LIMITS,
  type Limit
} from '@shooting/domain/schemas/licence.schema';
import { useTranslation } from 'react-i18next';
import { ExplainedError } from '@/lib/actions';
import { replaceItem } from '@/lib/lists';
import { useRecordWrites } from '@/lib/records/use-record-writes';

/** Replaces one of a licence's further limits or permits. With no old one it adds, and with no new one it deletes. */
export function useLimitWrites(licence: Licence) {
  const { t } = useTranslation('licences');
  const writes = useRecordWrites('licences');

  return async (old: Limit | undefined, limit?: Limit) => {
    const extraLimits = replaceItem<Limit>(
      listExtraLimits(licence),
      old,
      limit
    );

    if (extraLimits.length > MAX_EXTRA_LIMITS) {
      throw new ExplainedError(t('limit.tooMany', { limit: MAX_EXTRA_LIMITS }));
    }

    await writes.edit(
      licence,
      { extraLimits },
      t(limit ? 'record.saved' : 'record.deleted')
    );
  };
}
