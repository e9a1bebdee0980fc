import type { Deadline } from '@shooting/domain/licences/deadlines';
import { buildQuotaLedger } from '@shooting/domain/licences/quota-ledger';
import { listLimitStandings } from '@shooting/domain/licences/standings';
import Stamp from 'lucide-react-native/icons/stamp';
import { FoldedRows } from '@/components/ui/folded-rows';
import { Section } from '@/components/ui/section';
import {
  DocumentRow,
  ExpiryRow,
  LicenceRow,
  useLicenceText
} from '@/features/gear';
import { ActivityRow } from '@/features/licences/components/activity-row';
import { ReminderNotices } from '@/features/licences/components/reminder-notices';
import { useDeadlines } from '@/features/licences/hooks/use-deadlines';
import { useInAppReminders } from '@/features/licences/hooks/use-reminders';
import { useAppNavigation } from '@/lib/use-app-navigation';

function DeadlineRow({
  deadline,
  alarm
}: {
  deadline: Deadline;
  alarm?: string;
}) {
  const { t, scopeName } = useLicenceText();
  const navigation = useAppNavigation();

  if (deadline.kind === 'document') {
    return <DocumentRow document={deadline.document} />;
  }

  const { licence, expiryDate } = deadline;
  const open = () => navigation.navigate('LicenceDetail', { id: licence.id });

  switch (deadline.kind) {
    case 'licence':
      return <LicenceRow licence={licence} alarm={alarm} />;
    case 'activity':
      return <ActivityRow licence={licence} onPress={open} />;
    case 'permit':
      return (
        <ExpiryRow
          icon={Stamp}
          title={t('permit.full')}
          facts={[scopeName(deadline.permit)]}
          expiryDate={expiryDate}
          onPress={open}
        />
      );
  }
}

/** What has expired or does so within 30 days, and licences that are over a limit. */
export function ExpiringLicencesSection() {
  const { t, index, today, expiry } = useLicenceText();
  const { reminders, dismiss } = useInAppReminders();

  function findAlarm(deadline: Deadline) {
    const exceeded =
      deadline.kind === 'licence' &&
      listLimitStandings(buildQuotaLedger(index, deadline.licence), today).find(
        ({ applies, remaining }) => applies && remaining < 0
      );

    return exceeded
      ? t(
          exceeded.limit.basis === 'stock'
            ? 'allowance.overCap'
            : 'allowance.overLimit'
        )
      : undefined;
  }

  const flagged = useDeadlines()
    .map(deadline => ({ deadline, alarm: findAlarm(deadline) }))
    .filter(
      ({ deadline, alarm }) => alarm ?? expiry(deadline).state !== 'valid'
    );
  // Within 30 days the paper's own row is the reminder.
  const early = reminders.filter(
    ({ deadline }) => expiry(deadline).state === 'valid'
  );

  return flagged.length + early.length === 0 ? null : (
    <Section
      title={t(index.licences.size > 0 ? 'route.licences' : 'document.title')}
      testID="home-licences"
    >
      <ReminderNotices reminders={early} onDismiss={dismiss} />
      {flagged.length > 0 && (
        <FoldedRows items={flagged}>
          {each => <DeadlineRow key={each.deadline.id} {...each} />}
        </FoldedRows>
      )}
    </Section>
  );
}
