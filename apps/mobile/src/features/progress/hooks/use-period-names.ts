import {
  readDatesChoice,
  readSeasonChoice,
  RECENT_PERIODS
} from '@shooting/domain/progress/periods';
import { useTranslation } from 'react-i18next';
import { useSeasonCalendar } from '@/features/progress/hooks/use-season-calendar';
import { useFormat } from '@/lib/format/use-format';

export function usePeriodNames() {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const { seasonStartMonth } = useSeasonCalendar();

  const years = (year: number) =>
    seasonStartMonth === 1
      ? String(year)
      : `${year}–${String(year + 1).slice(2)}`;

  function period(choice: string | undefined): string {
    const year = readSeasonChoice(choice);
    const dates = readDatesChoice(choice);

    if (year) {
      return t('period.season', { year: years(year) });
    }

    return dates
      ? `${format.day(dates.from)} – ${format.day(dates.to)}`
      : t(`period.${RECENT_PERIODS.find(each => each === choice) ?? 'all'}`);
  }

  return { years, period };
}
