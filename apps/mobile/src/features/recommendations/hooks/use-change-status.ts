import type { Recommendation } from '@shooting/domain/recommendations/recommend';
import { useTranslation } from 'react-i18next';
import { saveStatus } from '@/features/recommendations/recommendation.repository';
import { attempt, offerUndo } from '@/lib/actions';
import { useUserStore } from '@/store/use-account';

export function useChangeStatus() {
  const { t } = useTranslation('recommendations');
  const store = useUserStore();

  return (
    item: Recommendation,
    status: Recommendation['status'],
    sessionId?: string
  ) =>
    void attempt(async () =>
      offerUndo(
        t(`changed.${status}`),
        await saveStatus(store, item, status, sessionId)
      )
    );
}
