import ICAL from 'ical.js';
import type { PlainDate } from '../dates/plain-date';
import { REMINDER_HOUR } from './reminders';

export interface CalendarEvent {
  /** The same in every export, so that a calendar updates the event instead of adding another. */
  id: string;
  date: PlainDate;
  title: string;
}

const MINUTE_MS = 60_000;

// A line holds 75 bytes, and the library does not count the space that starts a folded one.
ICAL.foldLength = 74;

function createComponent(
  name: string,
  properties: Record<string, string | number | object>
) {
  const component = new ICAL.Component(name);

  for (const [key, value] of Object.entries(properties)) {
    component.addPropertyWithValue(
      key,
      // The format has no escape for a carriage return or other control character.
      typeof value === 'string'
        ? value.replace(/[^ -~\u00a0-\uffff]+/g, ' ')
        : value
    );
  }

  return component;
}

/** An iCalendar file of all-day events, each with an alarm on the morning of every lead day. Load it with `import()`. */
export function writeCalendarFile(
  events: readonly CalendarEvent[],
  leadDays: readonly number[],
  now: number
): string {
  const calendar = createComponent('vcalendar', {
    version: '2.0',
    prodid: '-//Shooting Sport Training//Reminders//EN'
  });

  for (const { id, date, title } of events) {
    const event = createComponent('vevent', {
      uid: `${id}@shooting-sport-training`,
      dtstamp: ICAL.Time.fromJSDate(new Date(now), true),
      // A calendar takes a changed event only with a higher sequence.
      sequence: Math.floor(now / MINUTE_MS),
      dtstart: ICAL.Time.fromDateString(date),
      duration: ICAL.Duration.fromData({ days: 1 }),
      summary: title,
      transp: 'TRANSPARENT'
    });

    for (const lead of new Set(leadDays)) {
      event.addSubcomponent(
        createComponent('valarm', {
          action: 'DISPLAY',
          description: title,
          trigger: ICAL.Duration.fromSeconds((REMINDER_HOUR - 24 * lead) * 3600)
        })
      );
    }

    calendar.addSubcomponent(event);
  }

  return `${calendar.toString()}\r\n`;
}
