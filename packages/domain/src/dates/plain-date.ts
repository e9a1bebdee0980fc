/** A calendar day with no zone, as YYYY-MM-DD. These sort as text. */
export type PlainDate = string;

export const DAY_MS = 86_400_000;

/** Days since 1970, for arithmetic that no clock change can disturb. */
export function dayNumber(date: PlainDate): number {
  return Date.parse(date) / DAY_MS;
}

export function dateOfDayNumber(day: number): PlainDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}
