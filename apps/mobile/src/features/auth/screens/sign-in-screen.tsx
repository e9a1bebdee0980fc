import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { PasswordField } from '@/components/ui/password-field';
import { Screen, ScreenTitle } from '@/components/ui/screen';
import { AppMark } from '@/features/auth/components/app-mark';
import { EmailField } from '@/features/auth/components/credential-fields';
import { ServerForm } from '@/features/auth/components/server-form';
import { ServerRow } from '@/features/auth/components/server-row';
import { useSignInForm } from '@/features/auth/hooks/use-credential-forms';
import { useServer } from '@/features/auth/hooks/use-server';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const { form, endedBecause } = useSignInForm();
  const { canChoose, host } = useServer();

  if (!host) {
    return (
      <Screen className="max-w-form justify-center">
        <AppMark />
        <ScreenTitle title={t('appName')} subtitle={t('server.intro')} />
        <ServerForm />
      </Screen>
    );
  }

  return (
    <Screen className="max-w-form justify-center">
      <AppMark />
      <ScreenTitle title={t('appName')} subtitle={t('signIn.tagline')} />
      {endedBecause && <Notice message={t(`signIn.${endedBecause}`)} />}
      <View className="gap-4">
        {canChoose && <ServerRow />}
        <EmailField {...form.field('email')} />
        <PasswordField
          label={t('password')}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
      </View>
      <View className="gap-3">
        <Button
          size="large"
          label={t('signIn.submit')}
          busy={form.busy}
          onPress={form.submit}
        />
        <Button
          variant="secondary"
          label={t('signUp.title')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          variant="ghost"
          label={t('signIn.forgotten')}
          onPress={() => navigation.navigate('ResetPassword')}
        />
        {!canChoose && (
          <Button
            variant="ghost"
            label={t('connect.title')}
            onPress={() => navigation.navigate('ChooseServer')}
          />
        )}
      </View>
    </Screen>
  );
}
