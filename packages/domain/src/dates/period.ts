import type { PlainDate } from './plain-date';

/** Both days are included. */
export interface Period {
  from: PlainDate;
  to: PlainDate;
}

export const ALL_TIME: Period = { from: '0000-01-01', to: '9999-12-31' };

export function isInPeriod(day: PlainDate, { from, to }: Period): boolean {
  return day >= from && day <= to;
}
