import {
  findLastMatchDay,
  listDeadlines,
  type Deadline
} from '@shooting/domain/licences/deadlines';
import { useMemo, useSyncExternalStore } from 'react';
import { useToday } from '@/lib/use-today';
import { useUserStore } from '@/store/use-account';
import { useRecords } from '@/store/use-records';

/** The sessions are not read unless it is needed. */
export function useLastMatchDay(isNeeded = true) {
  const { summaries } = useUserStore();
  const today = useToday();

  return useSyncExternalStore(summaries.subscribe, () =>
    isNeeded ? findLastMatchDay(summaries.all(), today) : undefined
  );
}

export function useDeadlines(): Deadline[] {
  const licences = useRecords('licences');
  const documents = useRecords('documents');
  const lastMatchDay = useLastMatchDay(
    licences.some(each => each.activityMonths)
  );

  // A new list makes the reminders be scheduled again.
  return useMemo(
    () => listDeadlines(licences, documents, lastMatchDay),
    [licences, documents, lastMatchDay]
  );
}
