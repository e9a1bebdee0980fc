import type { Cue } from '@shooting/domain/timer/programme';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  userId: string;
  /** Unique for the user; using it again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** The address under /app/ that a tap opens, such as `licences`. */
  path: string;
  /** Makes it a timer's signal, with that cue's sound. */
  cue?: Cue;
}

export interface Notifications {
  /** False in a browser, where reminders show only in the app. */
  canSchedule: boolean;
  permission(): Promise<NotificationPermission>;
  /** Asks the user, once. After that only the system's settings change it. */
  requestPermission(): Promise<NotificationPermission>;
  /** Shows at once, with the app open too. Without permission it does nothing. */
  show(notification: LocalNotification): Promise<void>;
  schedule(notification: LocalNotification, at: Date): Promise<void>;
  cancel(userId: string, id: string): Promise<void>;
  scheduledIds(userId: string): Promise<string[]>;
  /** Removes the user's scheduled and shown notifications, and nobody else's. */
  cancelAll(userId: string): Promise<void>;
}
