import { attempt } from '@/lib/actions';
import { useAccount } from '@/store/use-account';
import { useLocalValue } from '@/store/use-records';

export function useRecoveryOffer() {
  const { user } = useAccount();
  const [isSettled, setSettled] = useLocalValue<true>('recovery-code-offered');

  return {
    isDue: !isSettled && user.hasRecoveryCode !== true,
    settle: () => attempt(() => setSettled(true))
  };
}
