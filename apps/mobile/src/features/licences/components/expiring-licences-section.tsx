import { limitStandings } from '@shooting/domain/licences/standings';
import { Section } from '@/components/ui/section';
import { FoldedRows } from '@/features/gear/components/folded-rows';
import { pickable } from '@/features/gear/gear.utils';
import { LicenceRow } from '@/features/licences/components/licence-row';
import { ReminderNotices } from '@/features/licences/components/reminder-notices';
import { useLicenceText } from '@/features/licences/hooks/use-licence-text';
import { useLicences } from '@/features/licences/hooks/use-licences';
import { useInAppReminders } from '@/features/licences/hooks/use-reminders';

/** Licences that have expired, expire within 30 days or are over a limit. */
export function ExpiringLicencesSection() {
  const { t, book, today, expiry } = useLicenceText();
  const { reminders, dismiss } = useInAppReminders();
  const flagged = pickable(useLicences())
    .map(licence => ({
      licence,
      isOverLimit: limitStandings(book, licence, today).some(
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
