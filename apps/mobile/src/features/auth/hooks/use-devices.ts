import { deviceListSchema } from '@shooting/sync/protocol/accounts';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/components/ui/confirm.store';
import { showSnack } from '@/components/ui/snackbar.store';
import { onRefusal } from '@/features/auth/credentials.utils';
import { attempt } from '@/lib/actions';
import { useApi } from '@/store/use-account';

const PATH = '/account/devices';

export function useDevices() {
  const { t } = useTranslation('auth');
  const api = useApi();
  const { data, isError, refetch } = useQuery({
    queryKey: ['devices'],
    queryFn: () =>
      api.call({ method: 'GET', path: PATH, answer: deviceListSchema }),
    retry: false
  });

  async function signDeviceOut(id: string, name: string) {
    const isConfirmed = await askToConfirm({
      title: t('devices.confirmTitle', { name }),
      message: t('devices.confirmMessage'),
      confirmLabel: t('devices.signOut'),
      destructive: true
    });

    if (isConfirmed) {
      await attempt(async () => {
        await api
          .call({ method: 'DELETE', path: `${PATH}/${id}` })
          .catch(onRefusal('not_found', () => undefined));
        showSnack({ message: t('devices.done', { name }) });
        await refetch();
      });
    }
  }

  return {
    devices: data?.devices,
    isError,
    retry: () => void refetch(),
    signDeviceOut
  };
}
