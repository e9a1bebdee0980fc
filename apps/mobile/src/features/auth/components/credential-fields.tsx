import { PASSWORD_LENGTH } from '@shooting/sync/protocol/accounts';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/ui/password-field';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

export function EmailField(props: Omit<TextFieldProps, 'label'>) {
  const { t } = useTranslation('auth');

  return (
    <TextField
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField(props: TextFieldProps) {
  const { t } = useTranslation('auth');

  return (
    <PasswordField
      autoComplete="new-password"
      enterKeyHint="go"
      hint={t('passwordHint', { least: PASSWORD_LENGTH.min })}
      {...props}
    />
  );
}
