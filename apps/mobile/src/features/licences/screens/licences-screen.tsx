import BellOff from 'lucide-react-native/icons/bell-off';
import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { LoadingView, EmptyView } from '@/components/ui/states';
import { LicenceCard, useLicences } from '@/features/gear';
import { ReminderNotices } from '@/features/licences/components/reminder-notices';
import { useInAppReminders } from '@/features/licences/hooks/use-reminders';
import { useIsDownloading } from '@/lib/records/use-is-downloading';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function LicencesScreen() {
  const { t } = useTranslation('licences');
  const navigation = useAppNavigation();
  const licences = useLicences();
  const isDownloading = useIsDownloading();
  const { reminders, dismiss, turnOn } = useInAppReminders();
  const add = {
    label: t('add'),
    icon: Plus,
    onPress: () => navigation.navigate('LicenceForm')
  };

  if (licences.length === 0) {
    return (
      <Screen>
        {isDownloading ? (
          <LoadingView />
        ) : (
          <EmptyView
            icon={IdCard}
            title={t('emptyTitle')}
            message={t('emptyBody')}
            action={add}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen className="gap-4" footer={<Button {...add} />}>
      <ReminderNotices reminders={reminders} onDismiss={dismiss} />
      {licences.map(licence => (
        <LicenceCard key={licence.id} licence={licence} />
      ))}
      {turnOn && (
        <Notice
          icon={BellOff}
          message={t('reminder.off')}
          actions={[{ label: t('reminder.turnOn'), onPress: turnOn }]}
        />
      )}
    </Screen>
  );
}
