import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useServerForm } from '@/features/auth/hooks/use-server-form';

export function ServerForm({ suggested = '' }: { suggested?: string }) {
  const { t } = useTranslation('auth');
  const form = useServerForm(suggested);

  return (
    <View className="gap-6">
      <TextField
        label={t('server.address')}
        hint={t('server.hint')}
        placeholder="club.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('address')}
      />
      <Button
        size="large"
        label={t('server.submit')}
        busy={form.busy}
        onPress={form.submit}
      />
    </View>
  );
}
