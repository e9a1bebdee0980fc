import type { Reminder } from '@shooting/domain/licences/reminders';
import Bell from 'lucide-react-native/icons/bell';
import { Notice } from '@/components/ui/notice';
import { useLicenceText } from '@/features/gear';
import { useAppNavigation } from '@/lib/use-app-navigation';

interface Props {
  reminders: readonly Reminder[];
  onDismiss: (key: string) => void;
}

export function ReminderNotices({ reminders, onDismiss }: Props) {
  const { t, format } = useLicenceText();
  const navigation = useAppNavigation();

  return reminders.map(({ key, licence }) => (
    <Notice
      key={key}
      tone="warning"
      icon={Bell}
      title={t('reminder.heading')}
      message={t('reminder.body', {
        class: licence.class,
        date: format.day(licence.expiryDate)
      })}
      actions={[
        {
          label: t('renew'),
          onPress: () =>
            navigation.navigate('LicenceRenewal', { id: licence.id })
        },
        { label: t('action.dismiss'), onPress: () => onDismiss(key) }
      ]}
    />
  ));
}
