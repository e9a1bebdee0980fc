import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import {
  EmailField,
  NewPasswordField
} from '@/features/auth/components/credential-fields';
import { useSignUpForm } from '@/features/auth/hooks/use-credential-forms';

export function SignUpScreen() {
  const { t } = useTranslation('auth');
  const form = useSignUpForm();

  return (
    <Screen className="max-w-form gap-4">
      <Text tone="soft">{t('signUp.intro')}</Text>
      <EmailField {...form.field('email')} />
      <NewPasswordField
        label={t('password')}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Button
        size="large"
        label={t('signUp.submit')}
        busy={form.busy}
        className="mt-2"
        onPress={form.submit}
      />
    </Screen>
  );
}
