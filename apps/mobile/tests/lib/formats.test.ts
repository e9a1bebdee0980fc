import { createFormats } from '@/lib/format/formats';

const formatsIn = (
  locale: string,
  units: 'metric' | 'imperial',
  uses24HourClock?: boolean
) =>
  createFormats({
    numberLocale: locale,
    dateLocale: locale,
    units,
    currency: 'EUR',
    weekStart: 1,
    uses24HourClock
  });

test('Spain gets decimal commas, and a price per round keeps its digits', () => {
  const format = formatsIn('es-ES', 'metric');

  expect(format.decimalMark).toBe(',');
  expect(format.length(8.94)).toBe('8,9\u00A0mm');
  expect(format.money(950)).toBe('9,50\u00A0€');
  expect(format.money(1.9, 4)).toBe('0,019\u00A0€');
  expect(format.day('2026-11-01')).toBe('1 nov 2026');
});

test('imperial units convert lengths and speeds', () => {
  const format = formatsIn('en-US', 'imperial');

  expect(format.length(25.4)).toBe('1.00\u00A0in');
  expect(format.speed(343)).toBe('1,125\u00A0fps');
  expect(format.editable(1125.5)).toBe('1125.5');
});

test('a half rounds up, also where the system rounds it to even', () => {
  const { NumberFormat } = Intl;
  const asOnIos = jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation(
      (locale, style) =>
        new NumberFormat(locale, { ...style, roundingMode: 'halfEven' })
    );
  const format = formatsIn('en-GB', 'metric');

  expect(format.number(560.25, 1)).toBe('560.3');
  expect(format.signed(-2.5)).toBe('-3');
  expect(format.percent(0.925)).toBe('93%');
  expect(format.money(100.5)).toBe('€1.01');
  expect(format.editable(0.125, 2)).toBe('0.13');
  expect(format.number(1e-7, 1)).toBe('0.0');
  asOnIos.mockRestore();
});

test.each([
  ['en-US', true, /^17:05$/],
  ['en-GB', false, /^5:05\spm$/],
  ['es-ES', undefined, /^17:05$/]
])('the clock in %s with the 24-hour switch at %p', (locale, is24, time) => {
  expect(
    formatsIn(locale, 'metric', is24).time(new Date(2026, 10, 1, 17, 5))
  ).toMatch(time);
});
