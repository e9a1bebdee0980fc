import {
  mapPair,
  type Comparison,
  type Pair
} from '@shooting/domain/progress/comparisons';
import type { Course } from '@shooting/domain/progress/course';
import { FIGURES, listPartAverages } from '@shooting/domain/progress/figures';
import { round } from 'es-toolkit/math';
import { View } from 'react-native';
import { FigureTable } from '@/features/progress/components/figure-table';
import {
  GroupOverlay,
  type FaceShot
} from '@/features/progress/components/group-overlay';
import { VerdictNotice } from '@/features/progress/components/verdict-notice';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { useDisciplineNames } from '@/lib/discipline-names';

interface Props {
  comparison: Comparison;
  course: Course;
  names: Pair<string>;
  /** Short names for the tables' columns. */
  headings?: Pair<string>;
  shots?: Pair<readonly FaceShot[]>;
}

export const SIDE_LETTERS = ['A', 'B'] as const;

/** The verdict, the differences and the two groups. */
export function ComparisonView({
  comparison,
  course,
  names,
  headings = SIDE_LETTERS,
  shots
}: Props) {
  const { t, format } = useProgressWords();
  const disciplineNames = useDisciplineNames();
  const { sides, verdict } = comparison;
  const columns = [...headings, t('compare.difference')];
  const scoreDigits = course.scoring === 'decimal' ? 1 : 0;
  const isAverage = sides.some(side => side.get('total')?.count !== 1);

  function listRows(
    label: string,
    key: string,
    {
      field = 'mean',
      digits = isAverage ? 1 : scoreDigits,
      unit = 1
    }: { field?: 'mean' | 'count' | 'max'; digits?: number; unit?: number } = {}
  ) {
    const values = mapPair(sides, side => {
      const value = side.get(key)?.[field];

      return value === undefined ? undefined : round(value / unit, digits);
    });
    const [a, b] = values;
    const gap =
      a === undefined || b === undefined
        ? '–'
        : format.signed(round(b - a, digits), digits);

    return a === undefined && b === undefined
      ? []
      : [
          {
            label,
            cells: [
              ...values.map(value =>
                value === undefined ? '–' : format.number(value, digits)
              ),
              field === 'count' ? '' : gap
            ]
          }
        ];
  }

  const both = FIGURES.join(sides);
  const hasOneLength =
    new Set(sides.flatMap(side => side.get('shots')?.max ?? [])).size < 2;
  const overall = [
    ...(isAverage
      ? listRows(t('figure.sessions'), 'total', { field: 'count', digits: 0 })
      : []),
    ...(hasOneLength
      ? listRows(t(isAverage ? 'figure.average' : 'metric.total'), 'total')
      : listRows(t('figure.shots'), 'shots', { digits: 0 })),
    ...(isAverage
      ? listRows(t('figure.best'), 'total', {
          field: 'max',
          digits: scoreDigits
        })
      : listRows(t('metric.perTen'), 'perTen', { digits: 1 })),
    ...listRows(t('figure.innerTens'), 'innerTens', {
      digits: isAverage ? 1 : 0
    }),
    ...listRows(
      `${t('metric.meanRadius')} (${format.lengthUnit})`,
      'meanRadius',
      {
        unit: format.mmPerLengthUnit,
        digits: format.lengthUnit === 'mm' ? 2 : 3
      }
    ),
    ...listPartAverages(both, 'stage').flatMap(({ key, stage }) =>
      listRows(disciplineNames.stage(course.discipline.stages[stage]), key)
    )
  ];
  const series = listPartAverages(both, 'series').flatMap(({ key, seriesNo }) =>
    listRows(t('lost.series', { number: seriesNo }), key)
  );

  return (
    <View className="gap-3">
      <VerdictNotice verdict={verdict} names={names} />
      {overall.length > 0 && (
        <FigureTable
          title={t('compare.overall')}
          columns={columns}
          rows={overall}
        />
      )}
      {series.length > 0 && (
        <FigureTable
          title={t('lost.bySeries')}
          columns={columns}
          rows={series}
        />
      )}
      <GroupOverlay {...{ sides, names, shots }} />
    </View>
  );
}
