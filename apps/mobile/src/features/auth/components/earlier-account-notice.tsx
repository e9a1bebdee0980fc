import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { PasswordField } from '@/components/ui/password-field';
import { useEarlierAccount } from '@/features/auth/hooks/use-earlier-account';

export function EarlierAccountNotice() {
  const { t } = useTranslation('auth');
  const earlier = useEarlierAccount();

  return (
    earlier && (
      <Notice
        tone="warning"
        title={t('earlier.title')}
        message={t('earlier.message')}
        actions={[
          {
            label: t(earlier.form.busy ? 'earlier.adding' : 'earlier.add'),
            onPress: earlier.form.submit
          },
          { label: t('action.delete'), onPress: earlier.discard }
        ]}
      >
        {earlier.needsPassword && (
          <View className="mt-2">
            <PasswordField
              label={t('earlier.password')}
              onSubmitEditing={earlier.form.submit}
              {...earlier.form.field('password')}
            />
          </View>
        )}
      </Notice>
    )
  );
}
