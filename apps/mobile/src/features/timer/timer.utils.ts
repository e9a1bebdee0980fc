import {
  offersSighters,
  TIMER_PRESETS,
  type TimerPresetId
} from '@shooting/domain/timer/presets';
import type { Step } from '@shooting/domain/timer/programme';
import type { TFunction } from 'i18next';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Minutes and seconds, as on a range's clock: 0:07, 75:00. */
export function clockText(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${twoDigits(Math.floor(seconds % 60))}`;
}

export function hasMatchClock(presetId: TimerPresetId): boolean {
  return TIMER_PRESETS[presetId].part === 'whole' && !offersSighters(presetId);
}

export function seriesText(
  t: TFunction<'timer'>,
  presetId: TimerPresetId,
  { seriesNo, isSighting }: Pick<Step, 'seriesNo' | 'isSighting'>,
  total: number
): string {
  if (isSighting) {
    return t('sightingSeries');
  }

  return hasMatchClock(presetId)
    ? t('wholeMatch')
    : t('series', { series: seriesNo, total });
}
