import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ServerForm } from '@/features/auth/components/server-form';
import { useServer } from '@/features/auth/hooks/use-server';

export function ChooseServerScreen({ address }: { address?: string }) {
  const { t } = useTranslation('auth');
  const { host } = useServer();

  return (
    <Screen className="max-w-form gap-4">
      <Text tone="soft">{t('server.intro')}</Text>
      <ServerForm key={address} suggested={address ?? host} />
    </Screen>
  );
}
