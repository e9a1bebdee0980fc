import {
  listSessionsBetween,
  type Firing
} from '@shooting/domain/gear/gear-usage';
import { resolveTime } from '@shooting/domain/gear/moments';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/lib/use-today';

/** Reads a form's date and time against the sessions that the entry concerns, oldest first. */
export function useEntryTime() {
  const { t } = useTranslation('gear');
  const today = useToday();

  return (draft: Parameters<typeof resolveTime>[0], all: readonly Firing[]) => {
    const sessions = listSessionsBetween(all, draft.date, draft.date);
    const time = resolveTime(draft, sessions, { today, now: Date.now() });

    return { sessions, time, error: time ? undefined : t('moment.needed') };
  };
}
