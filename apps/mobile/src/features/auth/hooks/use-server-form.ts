import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@/components/ui/confirm.store';
import { useForm } from '@/lib/forms/use-form';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { build } from '@/store/server';
import { formatHost, parseServerAddress } from '@/store/server-address';
import { checkServer, switchServer } from '@/store/server.actions';

export function useServerForm(suggested: string) {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();

  return useForm({
    guard: false,
    initial: { address: formatHost(suggested) },
    check(draft) {
      const parsed = parseServerAddress(draft.address, build);

      return 'problem' in parsed
        ? { errors: { address: t(`server.problem.${parsed.problem}`) } }
        : { value: parsed.address };
    },
    async onSubmit(address: string, refuse) {
      if (!(await checkServer(address))) {
        return refuse({ address: t('server.problem.noAnswer') });
      }

      const isConfirmed =
        navigation.isFocused() &&
        (await askToConfirm({
          title: t('server.confirm.title', { host: formatHost(address) }),
          message: t('server.confirm.message'),
          confirmLabel: t('server.confirm.action')
        }));

      if (isConfirmed) {
        navigation.reset({ routes: [{ name: 'SignIn' }] });
        await switchServer(address);
      }
    }
  });
}
