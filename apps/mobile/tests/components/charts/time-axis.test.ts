import { dayNumber } from '@shooting/domain/dates/plain-date';
import { placeDays, listTimeTicks } from '@/components/charts/time-axis';
import { createFormats } from '@/lib/format/formats';

const format = createFormats({
  numberLocale: 'en-GB',
  dateLocale: 'en-GB',
  units: 'metric',
  currency: 'EUR',
  weekStart: 1
});

test.each([
  ['2026-03-01', '2026-03-01', ['1 Mar']],
  ['2026-03-01', '2026-03-20', ['1 Mar', '8 Mar', '15 Mar']],
  ['2025-05-10', '2026-05-09', ['Jul', 'Oct', '2026', 'Apr']],
  ['2016-10-01', '2026-09-01', ['2018', '2020', '2022', '2024', '2026']]
])('the axis from %s to %s falls on whole dates', (from, to, labels) => {
  expect([
    ...listTimeTicks(dayNumber(from), dayNumber(to), format).values()
  ]).toEqual(labels);
});

test('a point stands on its day, or beside the others of that day', () => {
  expect(placeDays(['1970-01-02', '1970-01-05', '1970-01-05'])).toEqual([
    1, 3.75, 4.25
  ]);
});
