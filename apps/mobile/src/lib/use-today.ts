import type { PlainDate } from '@shooting/domain/dates/plain-date';
import moment from 'moment';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_EVERY_MS = 60_000;

/** The day on the device's calendar. */
export function deviceToday(): PlainDate {
  return moment().locale('en').format('YYYY-MM-DD');
}

export const DEVICE_CLOCK = { now: () => Date.now(), today: deviceToday };

/** Calls back each minute, and when the app leaves or comes back. */
export function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_EVERY_MS);
  const foreground = AppState.addEventListener('change', onChange);

  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** Moves on at midnight, and when the app comes back on another day. */
export function useToday(): PlainDate {
  return useSyncExternalStore(subscribeToClock, deviceToday);
}
