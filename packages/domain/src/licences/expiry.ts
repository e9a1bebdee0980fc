import { daysBetween } from '../dates/calendar';
import type { PlainDate } from '../dates/plain-date';
import type { Licence } from '../gear/gear-records';

const EXPIRING_WITHIN_DAYS = 30;

export interface Expiry {
  /** Zero on the expiry date, through which the licence is valid. */
  daysLeft: number;
  state: 'valid' | 'expiring' | 'expired';
}

export function getExpiry(
  { expiryDate }: Pick<Licence, 'expiryDate'>,
  date: PlainDate
): Expiry {
  const daysLeft = daysBetween(date, expiryDate);

  if (daysLeft < 0) {
    return { daysLeft, state: 'expired' };
  }

  return {
    daysLeft,
    state: daysLeft <= EXPIRING_WITHIN_DAYS ? 'expiring' : 'valid'
  };
}
