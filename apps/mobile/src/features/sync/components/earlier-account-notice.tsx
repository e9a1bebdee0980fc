import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useEarlierAccount } from '@/features/sync/hooks/use-earlier-account';

export function EarlierAccountNotice() {
  const { t } = useTranslation('sync');
  const earlier = useEarlierAccount();

  return (
    earlier && (
      <Notice
        tone="warning"
        title={t('earlier.title')}
        message={t('earlier.message')}
        actions={[
          { label: t('earlier.bring'), onPress: earlier.bring },
          { label: t('action.delete'), onPress: earlier.discard }
        ]}
      />
    )
  );
}
