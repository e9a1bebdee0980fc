import {
  getLeadingDiscipline,
  type Progress
} from '@shooting/domain/progress/progress';
import { useSyncExternalStore } from 'react';
import { getProgressTracker } from '@/features/progress/progress-tracker.repository';
import { useUserSettings } from '@/store/settings';
import { useUserStore } from '@/store/use-account';

export function useProgress(): Progress {
  const tracker = getProgressTracker(useUserStore());

  return useSyncExternalStore(tracker.subscribe, tracker.current);
}

/** The discipline that Home shows and Progress opens on. */
export function useLeadingDiscipline() {
  return getLeadingDiscipline(useProgress(), useUserSettings().mainDiscipline);
}
