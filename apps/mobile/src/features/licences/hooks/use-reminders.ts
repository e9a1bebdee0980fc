import type { Licence } from '@shooting/domain/gear/gear-records';
import {
  keepSentMarks,
  listReminders,
  listUnseenReminders,
  type ReminderMarks
} from '@shooting/domain/licences/reminders';
import { useState, useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking } from 'react-native';
import { showSnack } from '@/components/ui/snackbar.store';
import { useDeadlines } from '@/features/licences/hooks/use-deadlines';
import {
  rebuildReminders,
  refreshReminderPermission,
  SEEN_MARKS,
  SENT_MARKS,
  useReminderPermission
} from '@/features/licences/reminders.service';
import { attempt } from '@/lib/actions';
import { subscribeToClock, useToday } from '@/lib/use-today';
import { notifications } from '@/platform/notifications';
import { useUserSettings } from '@/store/settings';
import { useAccount } from '@/store/use-account';
import { useLocalValue } from '@/store/use-records';

/** Rebuilds the reminders on sign-in, on each return to the app, and when anything that they say changes. */
export function useReminderScheduling(): void {
  const { t } = useTranslation('licences');
  const { store, user } = useAccount();
  const deadlines = useDeadlines();
  const leadDays = useUserSettings().reminderLeadDays;
  const permission = useReminderPermission();
  const today = useToday();
  const [returns, setReturns] = useState(0);
  const userId = user.id;

  useEffect(() => {
    const refresh = () => refreshReminderPermission().catch(console.warn);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void refresh();
        setReturns(count => count + 1);
      }
    });

    void refresh();

    return () => subscription.remove();
  }, []);

  // On a new phone the papers arrive by sync, so no form has asked.
  const mustAsk =
    notifications.canSchedule &&
    permission === 'undetermined' &&
    deadlines.length > 0;

  useEffect(() => {
    if (mustAsk) {
      refreshReminderPermission({ ask: true }).catch(console.warn);
    }
  }, [mustAsk]);

  useEffect(() => {
    let isStale = false;

    if (permission && notifications.canSchedule) {
      rebuildReminders({
        store,
        userId,
        deadlines: permission === 'granted' ? deadlines : [],
        leadDays,
        isStale: () => isStale
      }).catch((error: unknown) => {
        if (!isStale) {
          console.warn(error);
          showSnack({ tone: 'warning', message: t('reminder.failed') });
        }
      });
    }

    return () => {
      isStale = true;
    };
  }, [store, userId, deadlines, leadDays, permission, today, returns, t]);
}

/** The reminders that wait in the app because the device cannot notify. */
export function useInAppReminders() {
  const deadlines = useDeadlines();
  const leadDays = useUserSettings().reminderLeadDays;
  const permission = useReminderPermission();
  const today = useToday();
  const [seen = [], setSeen] = useLocalValue<string[]>(SEEN_MARKS);
  const isOff = permission !== undefined && permission !== 'granted';

  return {
    reminders: isOff
      ? listUnseenReminders(deadlines, leadDays, seen, today)
      : [],
    dismiss: (key: string) => attempt(() => setSeen([...seen, key])),
    /** Present where the user could let the system remind them. */
    turnOn:
      isOff && notifications.canSchedule
        ? () =>
            attempt(() =>
              permission === 'denied'
                ? Linking.openSettings()
                : refreshReminderPermission({ ask: true })
            )
        : undefined
  };
}

/** A licence's reminders, and what became or will become of each. */
export function useLicenceReminders(licence: Licence) {
  const leadDays = useUserSettings().reminderLeadDays;
  const isGranted = useReminderPermission() === 'granted';
  const today = useToday();
  const [marks = {}] = useLocalValue<ReminderMarks>(SENT_MARKS);
  const lastFiredAt = useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, ...Object.values(keepSentMarks(marks, Date.now())))
  );

  return listReminders({ ...licence, kind: 'licence', licence }, leadDays).map(
    reminder => {
      const isSent = (marks[reminder.key] ?? Infinity) <= lastFiredAt;
      const ahead = isGranted ? 'scheduled' : 'inApp';
      const unsent = reminder.date < today ? 'passed' : ahead;

      return { ...reminder, state: isSent ? 'sent' : unsent } as const;
    }
  );
}
