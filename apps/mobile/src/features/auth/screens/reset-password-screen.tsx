import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import {
  EmailField,
  NewPasswordField
} from '@/features/auth/components/credential-fields';
import { useResetForm } from '@/features/auth/hooks/use-credential-forms';

export function ResetPasswordScreen() {
  const { t } = useTranslation('auth');
  const form = useResetForm();

  return (
    <Screen className="max-w-form gap-4">
      <Text tone="soft">{t('reset.intro')}</Text>
      <EmailField {...form.field('email')} />
      <TextField
        label={t('recoveryCode')}
        hint={t('reset.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...form.field('recoveryCode')}
      />
      <NewPasswordField
        label={t('newPassword')}
        onSubmitEditing={form.submit}
        {...form.field('newPassword')}
      />
      <Button
        size="large"
        label={t('reset.submit')}
        busy={form.busy}
        className="mt-2"
        onPress={form.submit}
      />
    </Screen>
  );
}
