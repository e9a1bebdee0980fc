export type Os = 'ios' | 'android';

export interface StoreFile {
  key: string | undefined;
  values: Map<string, string>;
}

export interface SystemNotification {
  identifier: string;
  content: { title: string; sound?: string | boolean };
  channelId?: string;
  firesAt: number;
}

interface Channel {
  sound?: string;
  audioAttributes?: { usage: number };
}

/** What a phone keeps while the app is closed: set it up, or see what reached it. */
export class Device {
  readonly keychain = new Map<string, string>();
  readonly storeFiles = new Map<string, StoreFile>();
  /** The only origins that the phone can reach, each leading to a test's own server. */
  readonly hosts = new Map<string, string>();
  readonly requests: string[] = [];

  /** How the user answers the system's question about notifications. */
  allowsNotifications = true;
  notificationQuestions = 0;
  allowsExactAlarms = false;
  readonly channels = new Map<string, Channel>();
  readonly scheduled = new Map<string, SystemNotification>();

  readonly openedSettings: string[] = [];
  readonly announcements: string[] = [];
  readonly vibrationsMs: number[] = [];
  /** Crashes, uncaught errors and logged warnings. A test must end with none. */
  readonly faults: string[] = [];

  constructor(readonly os: Os) {}
}
