import { seasonOf } from '@shooting/domain/progress/records';
import { ALL_TIME } from '@shooting/domain/progress/timeline';
import { useState } from 'react';
import { useToday } from '@/lib/use-today';

export type RecordPeriod = 'all' | 'season';

export function useRecordPeriod(initial: RecordPeriod = 'all') {
  const today = useToday();
  const [period, setPeriod] = useState(initial);

  return {
    period,
    setPeriod,
    year: today.slice(0, 4),
    range: period === 'season' ? seasonOf(today) : ALL_TIME
  };
}

export type RecordPeriodChoice = ReturnType<typeof useRecordPeriod>;
