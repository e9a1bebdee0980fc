import {
  dateOfDayNumber,
  DAY_MS,
  type PlainDate
} from '@shooting/domain/dates/plain-date';

function getDayInYear(msIntoYear: number, year: number): PlainDate {
  return dateOfDayNumber(Math.floor((Date.UTC(year, 0) + msIntoYear) / DAY_MS));
}

/** The file has no year: take it from a name such as 20260920.csv, or else the latest that is not in the future. */
export function guessDay(
  msIntoYear: number,
  fileName: string,
  today: PlainDate
): PlainDate {
  const thisYear = Number(today.slice(0, 4));
  const named = /(?:^|\D)(20\d\d)[-_.]?[01]\d[-_.]?[0-3]\d(?!\d)/.exec(
    fileName
  );

  return (
    [...(named ? [Number(named[1])] : []), thisYear]
      .map(year => getDayInYear(msIntoYear, year))
      .find(day => day <= today) ?? getDayInYear(msIntoYear, thisYear - 1)
  );
}
