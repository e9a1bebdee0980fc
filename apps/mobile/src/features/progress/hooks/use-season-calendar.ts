import type { SeasonCalendar } from '@shooting/domain/progress/periods';
import { attempt } from '@/lib/actions';
import { useToday } from '@/lib/use-today';
import { saveSetting, useUserSettings } from '@/store/settings';
import { useUserStore } from '@/store/use-account';

export function useSeasonCalendar(): SeasonCalendar {
  return {
    today: useToday(),
    seasonStartMonth: useUserSettings().seasonStartMonth
  };
}

export function useSaveSeasonStart() {
  const store = useUserStore();

  return (month: number) =>
    void attempt(() => saveSetting(store, 'seasonStartMonth', month));
}
