import { useAccount } from '@/store/use-account';
import { useOutbox } from '@/store/use-sync';

export function useMoreScreen() {
  const { unsent, conflicts } = useOutbox();

  return {
    email: useAccount().user.email,
    waitingCount: unsent.length + conflicts.length
  };
}
