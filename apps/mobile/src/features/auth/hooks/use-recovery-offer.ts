import {
  RECOVERY_OFFER,
  type RecoveryOffer
} from '@/features/auth/recovery-offer.repository';
import { attempt } from '@/lib/actions';
import { useAccount } from '@/store/use-account';
import { useLocalValue } from '@/store/use-records';

export function useRecoveryOffer() {
  const { user } = useAccount();
  const [offer, setOffer] = useLocalValue<RecoveryOffer>(RECOVERY_OFFER);

  return {
    isDue:
      offer === 'code-voided' ||
      (offer !== true && user.hasRecoveryCode !== true),
    wasCodeUsed: offer === 'code-used',
    settle: () => attempt(() => setOffer(true))
  };
}
