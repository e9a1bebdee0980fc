import { z } from 'zod';
import { isTimeZone } from '../dates/time-zone';
import { LIMITS } from '../limits';

/** Any 8-4-4-4-12 hex id, so that ids made by other programs are welcome. */
export const recordId = z.guid().toLowerCase();

export const freeText = z
  .string()
  .max(LIMITS.textCharacters, 'Text is limited to 10,000 characters.');

export const requiredText = freeText.regex(/\S/, 'This must not be empty.');

const UNUSUAL_YEAR = 'Expected a year from 1900 to 2999.';
const UNUSUAL_PRICE = 'A price per round is limited to 1,000.';

/** Problems that refuse only a new entry, since records stored earlier may have them. */
export const ENTRY_PROBLEMS = [UNUSUAL_YEAR, UNUSUAL_PRICE];

/** Some programs write the year 1 or 9999 for a date that they lack. */
export const hasUsualYear = z.refine<string>(
  date => date >= '1900' && date < '3000',
  UNUSUAL_YEAR
);

export const plainDate = z.iso
  .date('Expected a date such as 2026-03-01.')
  .check(hasUsualYear);

export const instant = z.iso.datetime({
  offset: true,
  error:
    'Expected a time with seconds and a zone, such as 2026-03-01T10:00:00Z.'
});

export const count = z.int().min(0).max(1_000_000_000);

export const positiveCount = z.int().min(1).max(1_000_000_000);

export const dayCount = z.int().min(1).max(36_500);

export const pricePerRound = z.number().min(0).max(1000, UNUSUAL_PRICE);

export const cents = z.int().min(0).max(100_000_000_000);

/** Any code is kept, since it may be a later release's. */
export const disciplineCode = z
  .string()
  .regex(/^[a-z\d-]{1,40}$/, 'Unknown discipline.');

export const timeZone = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Unknown time zone.');
