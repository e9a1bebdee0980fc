import { countShots } from '@shooting/domain/sessions/counted-shots';
import { useTranslation } from 'react-i18next';
import { attempt, offerUndo } from '@/lib/actions';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { haptic } from '@/platform/haptics';
import { useUserStore } from '@/store/use-account';
import { useRecord, useSessionSummary } from '@/store/use-records';

export type SessionDetail = NonNullable<ReturnType<typeof useSessionDetail>>;

export function useSessionDetail(id: string) {
  const { t } = useTranslation('sessions');
  const store = useUserStore();
  const navigation = useAppNavigation();
  const session = useRecord('sessions', id);
  const summary = useSessionSummary(id);
  const counted = session && countShots(session);

  const remove = () =>
    attempt(async () => {
      const undo = await store.remove('sessions', id);

      haptic('warning');
      navigation.goBack();
      offerUndo(t('detail.deleted'), undo);
    });

  return summary && counted
    ? {
        summary,
        counted,
        notes: session.notes,
        remove,
        edit: () => navigation.navigate('SessionEdit', { id })
      }
    : null;
}
