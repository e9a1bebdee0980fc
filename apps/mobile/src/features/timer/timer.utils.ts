import { DISCIPLINES } from '@shooting/domain/disciplines/disciplines';
import {
  TIMER_PRESETS,
  type TimerPresetId
} from '@shooting/domain/timer/presets';
import type { TFunction } from 'i18next';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Minutes and seconds, as on a range's clock: 0:07, 75:00. */
export function clockText(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${twoDigits(Math.floor(seconds % 60))}`;
}

export function hasMatchClock(presetId: TimerPresetId): boolean {
  const { disciplineCode, part } = TIMER_PRESETS[presetId];

  return part === 'whole' && DISCIPLINES[disciplineCode].matchTimeMin !== null;
}

export function seriesText(
  t: TFunction<'timer'>,
  presetId: TimerPresetId,
  series: number,
  total: number
): string {
  return hasMatchClock(presetId)
    ? t('wholeMatch')
    : t('series', { series, total });
}
