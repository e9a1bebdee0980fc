export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  userId: string;
  /** Unique for the user; using it again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
}

export interface Notifications {
  /** False in a browser, where reminders show only in the app. */
  canSchedule: boolean;
  permission(): Promise<NotificationPermission>;
  /** Asks the user, unless they have answered for good. */
  requestPermission(): Promise<NotificationPermission>;
  /** Shows at once, with the app open too. Without permission it does nothing. */
  show(notification: LocalNotification): Promise<void>;
  schedule(notification: LocalNotification, at: Date): Promise<void>;
  cancel(userId: string, id: string): Promise<void>;
  scheduledIds(userId: string): Promise<string[]>;
  /** Removes the user's scheduled and shown notifications, and nobody else's. */
  cancelAll(userId: string): Promise<void>;
}
