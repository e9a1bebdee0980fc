import { carryOver } from '@shooting/sync/store/carry-over';
import { RecordStore } from '@shooting/sync/store/record-store';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/components/ui/confirm.store';
import { useAttempt } from '@/lib/actions';
import { useAccount } from '@/store/use-account';
import {
  findEarlierUserId,
  forgetUser,
  noteUser,
  openUserDevice
} from '@/store/user-devices';

/** Null unless this device holds an account with the same e-mail that the server has lost. */
export function useEarlierAccount() {
  const { t } = useTranslation('sync');
  const { user, store } = useAccount();
  const { run } = useAttempt();
  const { data: earlierId, refetch } = useQuery({
    queryKey: ['earlier-account', user.id],
    queryFn: () => findEarlierUserId(user),
    staleTime: Infinity
  });

  if (!earlierId) {
    return null;
  }

  const dropEarlier = async () => {
    await forgetUser(user);
    await noteUser(user);
    await refetch();
  };

  const bring = async () => {
    const device = await openUserDevice(earlierId, () => undefined);

    await carryOver(
      await RecordStore.open(device, Date.now),
      store,
      user.id
    ).finally(() => device.close());
    await dropEarlier();
  };

  const discard = async () => {
    const question = {
      title: t('earlier.discardTitle'),
      message: t('earlier.discardMessage'),
      confirmLabel: t('action.delete'),
      destructive: true
    };

    if (await askToConfirm(question)) {
      await dropEarlier();
    }
  };

  return { bring: () => run(bring), discard: () => run(discard) };
}
