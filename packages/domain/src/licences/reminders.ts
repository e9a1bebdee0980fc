import { addDays } from '../dates/calendar';
import type { PlainDate } from '../dates/plain-date';
import { instantAtWallClock, localDayAt } from '../dates/time-zone';
import type { Deadline } from './deadlines';
import { getExpiry } from './expiry';

export const REMINDER_HOUR = 10;

const CATCH_UP_MS = 60_000;

/** iOS keeps 64 scheduled notifications in all, and the timer's longest match needs the rest. */
export const MAX_SCHEDULED_REMINDERS = 23;

/** For each reminder's key, the instant that it was scheduled for. Once that has passed, it was sent. */
export type ReminderMarks = Readonly<Record<string, number>>;

export interface Reminder {
  /** One for each deadline, expiry date and lead. */
  key: string;
  deadline: Deadline;
  leadDays: number;
  date: PlainDate;
}

export interface ScheduledReminder extends Reminder {
  fireAt: number;
}

export interface ReminderRules {
  deadlines: readonly Deadline[];
  leadDays: readonly number[];
  marks: ReminderMarks;
  now: number;
  timeZone: string;
}

/** Earliest first. */
export function listReminders(
  deadline: Deadline,
  leadDays: readonly number[]
): Reminder[] {
  return [...new Set(leadDays)]
    .sort((a, b) => b - a)
    .map(lead => ({
      key: `${deadline.id}:${deadline.expiryDate}:${lead}`,
      deadline,
      leadDays: lead,
      date: addDays(deadline.expiryDate, -lead)
    }));
}

function wasSent({ key }: Reminder, { marks, now }: ReminderRules): boolean {
  return (marks[key] ?? Infinity) <= now;
}

/** Leaving the account cancels what is scheduled, so a reminder that was still to come was never sent. */
export function keepSentMarks(
  marks: ReminderMarks,
  leftAt = Infinity
): ReminderMarks {
  return Object.fromEntries(
    Object.entries(marks).filter(([, fireAt]) => fireAt <= leftAt)
  );
}

/** The reminders to hand to the system, soonest first, and the marks to keep once it has taken them. */
export function planReminders(rules: ReminderRules): {
  scheduled: ScheduledReminder[];
  marks: ReminderMarks;
} {
  const { deadlines, leadDays, marks, now, timeZone } = rules;
  const today = localDayAt(now, timeZone);
  const scheduled = deadlines
    .flatMap(deadline => listReminders(deadline, leadDays))
    // One that is still awaited survives a flight that skips its day.
    .filter(
      each => (each.date >= today || marks[each.key]) && !wasSent(each, rules)
    )
    .map(reminder => {
      const usual = instantAtWallClock(
        Date.parse(`${reminder.date}T${REMINDER_HOUR}:00:00Z`),
        timeZone
      );
      const soon = Math.min(marks[reminder.key] ?? Infinity, now + CATCH_UP_MS);

      return { ...reminder, fireAt: usual > now ? usual : soon };
    })
    .sort((a, b) => a.fireAt - b.fireAt)
    .slice(0, MAX_SCHEDULED_REMINDERS);

  return {
    scheduled,
    marks: Object.fromEntries([
      // Sent marks outlive their deadline, so an undone delete or edit repeats nothing.
      ...Object.entries(keepSentMarks(marks, now)),
      ...scheduled.map(({ key, fireAt }) => [key, fireAt] as const)
    ])
  };
}

/** For a device that cannot notify: each open deadline's latest reminder that has come up and was not yet seen. */
export function listUnseenReminders(
  deadlines: readonly Deadline[],
  leadDays: readonly number[],
  seenKeys: readonly string[],
  today: PlainDate
): Reminder[] {
  return deadlines
    .filter(deadline => getExpiry(deadline, today).state !== 'expired')
    .flatMap(deadline =>
      listReminders(deadline, leadDays)
        .filter(({ date }) => date <= today)
        .slice(-1)
    )
    .filter(({ key }) => !seenKeys.includes(key));
}
