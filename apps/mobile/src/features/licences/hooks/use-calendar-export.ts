import { useTranslation } from 'react-i18next';
import { describeDeadline } from '@/features/licences/deadline.utils';
import { useDeadlines } from '@/features/licences/hooks/use-deadlines';
import { useToday } from '@/lib/use-today';
import { shareFile } from '@/platform/sharing';
import { useUserSettings } from '@/store/settings';

const loadWriter = () => import('@shooting/domain/licences/calendar-file');

/** Shares every coming deadline as one calendar file. Undefined when there is none. */
export function useCalendarExport() {
  const { t } = useTranslation('licences');
  const today = useToday();
  const leadDays = useUserSettings().reminderLeadDays;
  const coming = useDeadlines().filter(({ expiryDate }) => expiryDate >= today);

  async function share() {
    const { writeCalendarFile } = await loadWriter();
    const events = coming.map(deadline => ({
      id: deadline.id,
      date: deadline.expiryDate,
      title: describeDeadline(deadline).body
    }));

    await shareFile({
      name: `${t('calendarFile.name')}.ics`,
      mimeType: 'text/calendar',
      content: writeCalendarFile(events, leadDays, Date.now())
    });
  }

  return coming.length > 0 ? share : undefined;
}
