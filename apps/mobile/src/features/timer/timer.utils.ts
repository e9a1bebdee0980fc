import type { Step } from '@shooting/domain/timer/programme';
import type { TFunction } from 'i18next';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Minutes and seconds, as on a range's clock: 0:07, 75:00. */
export function formatClock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${twoDigits(Math.floor(seconds % 60))}`;
}

export function describeSeries(
  t: TFunction<'timer'>,
  {
    seriesNo,
    firstSeriesNo,
    isSighting
  }: Pick<Step, 'firstSeriesNo' | 'seriesNo' | 'isSighting'>,
  total: number
): string {
  if (isSighting) {
    return t('sightingSeries');
  }

  return firstSeriesNo
    ? t('seriesRange', { first: firstSeriesNo, last: seriesNo })
    : t('series', { series: seriesNo, total });
}
