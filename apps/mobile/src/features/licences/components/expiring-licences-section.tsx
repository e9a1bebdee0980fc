import { listLimitStandings } from '@shooting/domain/licences/standings';
import { FoldedRows } from '@/components/ui/folded-rows';
import { Section } from '@/components/ui/section';
import { LicenceRow, useLicences, useLicenceText } from '@/features/gear';
import { ReminderNotices } from '@/features/licences/components/reminder-notices';
import { useInAppReminders } from '@/features/licences/hooks/use-reminders';
import { filterPickable } from '@/lib/lists';

/** Licences that have expired, expire within 30 days or are over a limit. */
export function ExpiringLicencesSection() {
  const { t, index, today, expiry } = useLicenceText();
  const { reminders, dismiss } = useInAppReminders();
  const flagged = filterPickable(useLicences())
    .map(licence => ({
      licence,
      isOverLimit: listLimitStandings(index, licence, today).some(
        ({ applies, remaining }) => applies && remaining < 0
      )
    }))
    .filter(
      ({ licence, isOverLimit }) =>
        isOverLimit || expiry(licence).state !== 'valid'
    );
  // Within 30 days the licence's own row is the reminder.
  const early = reminders.filter(
    ({ licence }) => expiry(licence).state === 'valid'
  );

  return flagged.length + early.length === 0 ? null : (
    <Section title={t('route.licences')} testID="home-licences">
      <ReminderNotices reminders={early} onDismiss={dismiss} />
      {flagged.length > 0 && (
        <FoldedRows items={flagged}>
          {each => <LicenceRow key={each.licence.id} {...each} />}
        </FoldedRows>
      )}
    </Section>
  );
}
