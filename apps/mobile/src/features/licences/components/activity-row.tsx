import { daysBetween } from '@shooting/domain/dates/calendar';
import type { Licence } from '@shooting/domain/gear/gear-records';
import { getActivityDeadline } from '@shooting/domain/licences/deadlines';
import Trophy from 'lucide-react-native/icons/trophy';
import { ExpiryRow, useLicenceText } from '@/features/gear';
import { useLastMatchDay } from '@/features/licences/hooks/use-deadlines';

/** The time since the last match, which keeps an F licence. */
export function ActivityRow({
  licence,
  onPress
}: {
  licence: Licence;
  onPress: () => void;
}) {
  const { t, today, counted } = useLicenceText();
  const lastMatchDay = useLastMatchDay();
  const days = daysBetween(lastMatchDay ?? today, today);
  const deadline = getActivityDeadline(licence, lastMatchDay);
  const since =
    days === 0 ? t('activity.lastToday') : t('activity.last', counted(days));

  return (
    <ExpiryRow
      testID="activity"
      icon={Trophy}
      title={lastMatchDay ? since : t('activity.none')}
      facts={deadline ? [] : [t('activity.unset')]}
      expiryDate={deadline}
      words="activity"
      onPress={onPress}
    />
  );
}
