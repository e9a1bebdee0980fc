import { createFormats } from '@/lib/format/formats';

const formatsIn = (locale: string, units: 'metric' | 'imperial') =>
  createFormats({
    numberLocale: locale,
    dateLocale: locale,
    units,
    currency: 'EUR',
    weekStart: 1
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
