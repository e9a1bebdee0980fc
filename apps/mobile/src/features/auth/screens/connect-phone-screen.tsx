import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { QrCode } from '@/features/auth/components/qr-code';
import { useServer } from '@/features/auth/hooks/use-server';
import { useAppNavigation } from '@/lib/use-app-navigation';

/** Hands this server's address to a phone. A link that arrives while signed in ends here too. */
export function ConnectPhoneScreen({ address }: { address?: string }) {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const { canChoose, host, isSecure, appLink, pageLink, findOtherHost } =
    useServer();
  const otherHost = canChoose && findOtherHost(address);

  return (
    <Screen className="max-w-form gap-4">
      {otherHost && (
        <Notice
          tone="warning"
          message={t('connect.otherServer', { otherHost, host })}
        />
      )}
      {isSecure ? (
        <>
          <Text tone="soft">{t('connect.intro')}</Text>
          <Card className="items-center gap-1">
            <QrCode text={pageLink} label={t('connect.code', { host })} />
            <Text variant="label" tone="muted" className="mt-3">
              {t('server.address')}
            </Text>
            <Text selectable variant="subhead" className="text-center">
              {host}
            </Text>
          </Card>
        </>
      ) : (
        <Notice tone="warning" message={t('connect.insecure')} />
      )}
      {!canChoose && (
        <>
          {isSecure && (
            <Button
              size="large"
              role="link"
              icon={Smartphone}
              label={t('connect.openApp')}
              // react-native-web draws a real link for `href`, which React Native's types lack.
              {...{ href: appLink }}
            />
          )}
          <Button
            variant="secondary"
            label={t('connect.stay')}
            onPress={() => navigation.goBack()}
          />
        </>
      )}
    </Screen>
  );
}
