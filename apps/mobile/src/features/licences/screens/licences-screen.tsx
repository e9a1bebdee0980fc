import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileDown from 'lucide-react-native/icons/file-down';
import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FoldedRows } from '@/components/ui/folded-rows';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { LoadingView, EmptyView } from '@/components/ui/states';
import {
  DocumentRow,
  LicenceCard,
  useDocuments,
  useLicences
} from '@/features/gear';
import { ReminderNotices } from '@/features/licences/components/reminder-notices';
import { useCalendarExport } from '@/features/licences/hooks/use-calendar-export';
import { useDossier } from '@/features/licences/hooks/use-dossier';
import { useInAppReminders } from '@/features/licences/hooks/use-reminders';
import { useAttempt } from '@/lib/actions';
import { useIsDownloading } from '@/lib/records/use-is-downloading';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function LicencesScreen() {
  const { t } = useTranslation('licences');
  const navigation = useAppNavigation();
  const licences = useLicences();
  const documents = useDocuments();
  const isDownloading = useIsDownloading();
  const { reminders, dismiss, turnOn } = useInAppReminders();
  const shareCalendar = useCalendarExport();
  const shareDossier = useDossier();
  const { run, busy } = useAttempt();
  const hasLicence = licences.length > 0;
  const add = {
    label: t('add'),
    icon: Plus,
    onPress: () => navigation.navigate('LicenceForm')
  };

  if (!hasLicence && isDownloading) {
    return (
      <Screen>
        <LoadingView />
      </Screen>
    );
  }

  return (
    <Screen
      className="gap-4"
      footer={hasLicence ? <Button {...add} /> : undefined}
    >
      <ReminderNotices reminders={reminders} onDismiss={dismiss} />
      {licences.map(licence => (
        <LicenceCard key={licence.id} licence={licence} />
      ))}
      {!hasLicence && (
        <EmptyView
          framed
          icon={IdCard}
          title={t('emptyTitle')}
          message={t('emptyBody')}
          action={add}
        />
      )}
      <Section
        title={t('document.title')}
        testID="documents"
        className="mt-2"
        action={{
          label: t('document.add'),
          onPress: () => navigation.navigate('DocumentForm')
        }}
      >
        <FoldedRows items={documents} empty={t('document.empty')}>
          {document => <DocumentRow key={document.id} document={document} />}
        </FoldedRows>
      </Section>
      {turnOn && shareCalendar && (
        <Notice
          icon={BellOff}
          message={t('reminder.off')}
          actions={[{ label: t('reminder.turnOn'), onPress: turnOn }]}
        />
      )}
      {(shareCalendar ?? hasLicence) && (
        <Section title={t('action.share')} className="mt-2">
          <RowGroup>
            {shareCalendar && (
              <ListRow
                icon={CalendarPlus}
                title={t('calendarFile.action')}
                detail={t('calendarFile.hint')}
                disabled={busy}
                onPress={() => run(shareCalendar)}
              />
            )}
            {hasLicence && (
              <ListRow
                icon={FileDown}
                title={t('dossier.action')}
                detail={t('dossier.hint')}
                disabled={busy}
                onPress={() => run(shareDossier)}
              />
            )}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
