import { minBy } from 'es-toolkit/array';
import { useGearEvents } from '@/features/gear';
import { useSessionSummaries } from '@/store/use-records';

/** What the firearm of a service or a sight change was used for at the time. */
export function useChangeDiscipline(
  id: string | undefined
): string | undefined {
  const sessions = useSessionSummaries();
  const change = useGearEvents().find(event => event.id === id);

  if (!change) {
    return undefined;
  }

  const changedAt = Date.parse(change.day);
  const nearest = minBy(
    sessions.filter(
      ({ firearmId, countsForScore }) =>
        countsForScore && firearmId === change.firearmId
    ),
    ({ shotAt }) => Math.abs(shotAt - changedAt)
  );

  return nearest?.disciplineCode ?? undefined;
}
