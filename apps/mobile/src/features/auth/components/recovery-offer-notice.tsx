import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useRecoveryOffer } from '@/features/auth/hooks/use-recovery-offer';
import { useAppNavigation } from '@/lib/use-app-navigation';

/** Shows until a code is made or the offer is turned down. */
export function RecoveryOfferNotice() {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const { isDue, wasCodeUsed, settle } = useRecoveryOffer();

  return isDue ? (
    <Notice
      icon={LifeBuoy}
      title={wasCodeUsed ? t('recovery.used') : undefined}
      message={t('recovery.offer')}
      actions={[
        {
          label: t('recovery.make'),
          onPress: () => navigation.navigate('RecoveryCode')
        },
        { label: t('recovery.decline'), onPress: settle }
      ]}
    />
  ) : null;
}
