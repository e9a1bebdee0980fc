import type { ScoreboardLink } from '@shooting/api/scoreboard';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { PasswordField } from '@/components/ui/password-field';
import { TextField } from '@/components/ui/text-field';
import { useLinkForm } from '@/features/scoreboard/hooks/use-link-form';

export function LinkForm({ link }: { link: ScoreboardLink }) {
  const { t } = useTranslation('scoreboard');
  const { form, failure } = useLinkForm(link);
  const names = { provider: link.providerName };

  // Autofill is off: it would offer this app's own password for another service.
  return (
    <View className="gap-4">
      <TextField
        {...form.field('email')}
        label={t('form.email', names)}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <PasswordField
        {...form.field('password')}
        label={t('form.password', names)}
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={() => void form.submit()}
      />
      {failure && <Notice {...failure} tone="danger" />}
      <Button
        size="large"
        icon={Link}
        label={t(link.status === 'expired' ? 'linkAgain' : 'form.submit')}
        busy={form.busy}
        onPress={() => void form.submit()}
      />
      <Notice tone="neutral" icon={Lock} message={t('form.privacy', names)} />
    </View>
  );
}
