import { isSameJson } from '@shooting/domain/json';
import {
  keepSentMarks,
  planReminders,
  type ReminderMarks,
  type ReminderRules
} from '@shooting/domain/licences/reminders';
import type { RecordStore } from '@shooting/sync/store/record-store';
import { create } from 'zustand';
import { describeDeadline } from '@/features/licences/deadline.utils';
import { deviceLocale } from '@/platform/device-locale';
import { notifications } from '@/platform/notifications';
import type { NotificationPermission } from '@/platform/notifications.types';
import { LEFT_AT } from '@/store/account-lifecycle';

export const SENT_MARKS = 'licence-reminders.sent';
export const SEEN_MARKS = 'licence-reminders.seen';

const ID_PREFIX = 'licence/';

/** Undefined until the system has answered. A browser cannot schedule, so there it is denied. */
export const useReminderPermission = create<NotificationPermission | undefined>(
  () => undefined
);

export async function refreshReminderPermission({
  ask = false
} = {}): Promise<void> {
  const known = notifications.canSchedule
    ? await notifications.permission()
    : 'denied';

  useReminderPermission.setState(
    ask && known === 'undetermined'
      ? await notifications.requestPermission()
      : known,
    true
  );
}

interface Rebuild extends Pick<ReminderRules, 'deadlines' | 'leadDays'> {
  store: RecordStore;
  userId: string;
  /** True once a newer rebuild waits, or the user has left. */
  isStale: () => boolean;
}

async function rebuild({
  store,
  userId,
  deadlines,
  leadDays,
  isStale
}: Rebuild): Promise<void> {
  const pendingIds = await notifications.scheduledIds(userId);

  if (isStale()) {
    return;
  }

  const marks = store.local.get<ReminderMarks>(SENT_MARKS) ?? {};
  const leftAt = store.local.get<number>(LEFT_AT);
  const plan = planReminders({
    deadlines,
    leadDays,
    marks: keepSentMarks(marks, leftAt),
    now: Date.now(),
    timeZone: deviceLocale().timeZone
  });
  const isWanted = (key: string) =>
    // Android may deliver late, so one whose time has passed is not withdrawn while it is true.
    key in plan.marks &&
    deadlines.some(({ id, expiryDate }) =>
      key.startsWith(`${id}:${expiryDate}:`)
    );

  // All at once, so that a sign-out that follows finds every one of them to cancel.
  await Promise.all([
    ...pendingIds
      .filter(
        id => id.startsWith(ID_PREFIX) && !isWanted(id.slice(ID_PREFIX.length))
      )
      .map(id => notifications.cancel(userId, id)),
    ...plan.scheduled.map(({ key, deadline, fireAt }) =>
      notifications.schedule(
        {
          userId,
          id: ID_PREFIX + key,
          path:
            deadline.kind === 'document'
              ? 'licences'
              : `licences/${deadline.licence.id}`,
          ...describeDeadline(deadline)
        },
        new Date(fireAt)
      )
    )
  ]);

  if (!isSameJson(plan.marks, marks)) {
    await store.local.set(SENT_MARKS, plan.marks);
  }

  if (leftAt !== undefined) {
    await store.local.set(LEFT_AT, undefined);
  }
}

let lastRebuild: Promise<unknown> = Promise.resolve();

/** Makes the system's reminders match the records. Rebuilds run one at a time. */
export function rebuildReminders(request: Rebuild): Promise<void> {
  const done = lastRebuild.then(() => rebuild(request));

  lastRebuild = done.catch(() => undefined);

  return done;
}
