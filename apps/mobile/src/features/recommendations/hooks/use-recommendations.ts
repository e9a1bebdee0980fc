import { recommend } from '@shooting/domain/recommendations/recommend';
import { useToday } from '@/lib/use-today';
import { useCatalogue } from '@/store/catalogue';
import { useUserSettings } from '@/store/settings';
import { useRecords, useSessionSummaries } from '@/store/use-records';

export function useRecommendations() {
  const sessions = useSessionSummaries();
  const catalogue = useCatalogue();
  const stored = useRecords('recommendations');
  const { mainDiscipline } = useUserSettings();
  const today = useToday();

  return recommend({ sessions, stored, mainDiscipline, catalogue, today });
}
