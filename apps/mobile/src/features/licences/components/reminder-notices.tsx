import type { Deadline } from '@shooting/domain/licences/deadlines';
import type { Reminder } from '@shooting/domain/licences/reminders';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { describeDeadline } from '@/features/licences/deadline.utils';
import { useAppNavigation } from '@/lib/use-app-navigation';

interface Props {
  reminders: readonly Reminder[];
  onDismiss: (key: string) => void;
}

export function ReminderNotices({ reminders, onDismiss }: Props) {
  const { t } = useTranslation('licences');
  const navigation = useAppNavigation();

  const open = (deadline: Deadline) =>
    deadline.kind === 'document'
      ? navigation.navigate('DocumentForm', { id: deadline.id })
      : navigation.navigate(
          deadline.kind === 'licence' ? 'LicenceRenewal' : 'LicenceDetail',
          { id: deadline.licence.id }
        );

  return reminders.map(({ key, deadline }) => {
    const { title, body } = describeDeadline(deadline);

    return (
      <Notice
        key={key}
        tone="warning"
        icon={Bell}
        title={title}
        message={body}
        actions={[
          {
            label: t(deadline.kind === 'licence' ? 'renew' : 'allowance.view'),
            onPress: () => open(deadline)
          },
          { label: t('action.dismiss'), onPress: () => onDismiss(key) }
        ]}
      />
    );
  });
}
