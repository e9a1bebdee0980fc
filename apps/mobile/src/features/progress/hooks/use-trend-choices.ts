import { DEFAULT_DISCIPLINE } from '@shooting/domain/disciplines/built-in';
import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import { fullMatchOf } from '@shooting/domain/progress/course';
import { coursesOf, type Results } from '@shooting/domain/progress/results';
import {
  openingPeriod,
  periodRange,
  type SessionKind,
  type TrendPeriod
} from '@shooting/domain/progress/trend';
import { useState } from 'react';
import { useToday } from '@/lib/use-today';
import { useCatalogue } from '@/store/catalogue';

export const ANY_LENGTH = 'any';

type ScoreMetric = 'total' | 'perTen';

/** What the charts show. Totals compare within one length only, so all lengths means per ten shots. */
export function useTrendChoices(discipline: DisciplineCode, results: Results) {
  const today = useToday();
  const catalogue = useCatalogue();
  const [chosenPeriod, setPeriod] = useState<TrendPeriod>();
  const [courseKey, setCourseKey] = useState<string>();
  const [isAnyLength, setIsAnyLength] = useState(false);
  const [kind, setKind] = useState<SessionKind>('all');
  const [scoreMetric, setScoreMetric] = useState<ScoreMetric>('total');
  const courses = coursesOf(results);
  const course =
    courses.find(({ key }) => key === courseKey) ??
    courses[0] ??
    fullMatchOf(catalogue.find(discipline) ?? DEFAULT_DISCIPLINE);
  const period = chosenPeriod ?? openingPeriod(results, today);

  return {
    courses,
    period,
    range: periodRange(period, today),
    filter: { course, isAnyLength, kind },
    scoreMetric,
    setPeriod,
    setKind,
    setLength(length: string) {
      setIsAnyLength(length === ANY_LENGTH);

      if (length === ANY_LENGTH) {
        setScoreMetric('perTen');
      } else {
        setCourseKey(length);
      }
    },
    setScoreMetric(metric: ScoreMetric) {
      setScoreMetric(metric);
      setIsAnyLength(metric === 'perTen');
    }
  };
}

export type TrendChoices = ReturnType<typeof useTrendChoices>;
