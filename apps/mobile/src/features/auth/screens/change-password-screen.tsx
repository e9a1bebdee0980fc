import { useTranslation } from 'react-i18next';
import { FormFooter } from '@/components/ui/form-footer';
import { PasswordField } from '@/components/ui/password-field';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { NewPasswordField } from '@/features/auth/components/credential-fields';
import { useChangePasswordForm } from '@/features/auth/hooks/use-change-password-form';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function ChangePasswordScreen() {
  const { t } = useTranslation('auth');
  const { goBack } = useAppNavigation();
  const form = useChangePasswordForm(goBack);

  return (
    <Screen
      className="gap-4"
      footer={
        <FormFooter busy={form.busy} onCancel={goBack} onSave={form.submit} />
      }
    >
      <Text tone="soft">{t('change.intro')}</Text>
      <PasswordField
        label={t('currentPassword')}
        {...form.field('currentPassword')}
      />
      <NewPasswordField
        label={t('newPassword')}
        onSubmitEditing={form.submit}
        {...form.field('newPassword')}
      />
    </Screen>
  );
}
