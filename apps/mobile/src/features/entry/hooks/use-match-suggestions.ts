import { suggestMatchValues } from '@shooting/domain/sessions/find-sessions';
import { useSessionSummaries } from '@/store/use-records';

export function useMatchSuggestions(
  field: 'matchName' | 'venue',
  typed: string
): string[] {
  return suggestMatchValues(useSessionSummaries(), field, typed);
}
