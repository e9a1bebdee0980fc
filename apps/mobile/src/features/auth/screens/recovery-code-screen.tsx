import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { PasswordField } from '@/components/ui/password-field';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useRecoveryCode } from '@/features/auth/hooks/use-recovery-code';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function RecoveryCodeScreen() {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const { code, form, saveCopy } = useRecoveryCode();

  return (
    <Screen className="gap-4">
      <Text tone="soft">{t('recovery.intro')}</Text>
      {code === undefined ? (
        <>
          <Text tone="soft">{t('recovery.replaces')}</Text>
          <PasswordField
            label={t('currentPassword')}
            onSubmitEditing={form.submit}
            {...form.field('password')}
          />
          <Button
            label={t('recovery.make')}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      ) : (
        <>
          <Card className="py-6">
            <Text
              selectable
              variant="subhead"
              weight="bold"
              testID="recovery-code"
              className="text-center"
            >
              {code}
            </Text>
          </Card>
          <Notice tone="warning" message={t('recovery.shownOnce')} />
          <Button
            variant="secondary"
            icon={Download}
            label={t('recovery.saveCopy')}
            onPress={saveCopy}
          />
          <Button
            label={t('action.done')}
            onPress={() => navigation.goBack()}
          />
        </>
      )}
    </Screen>
  );
}
