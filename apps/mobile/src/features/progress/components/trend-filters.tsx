import { SESSION_KINDS, TREND_PERIODS } from '@shooting/domain/progress/trend';
import { View } from 'react-native';
import { Segments } from '@/components/ui/segments';
import { FilterChip } from '@/features/progress/components/filter-chip';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import {
  ANY_LENGTH,
  type TrendChoices
} from '@/features/progress/hooks/use-trend-choices';

export function TrendFilters({ choices }: { choices: TrendChoices }) {
  const { t, words } = useProgressWords();
  const { filter, courses } = choices;

  return (
    <View className="gap-1">
      <Segments
        label={t('trend.period')}
        value={choices.period}
        onChange={choices.setPeriod}
        options={TREND_PERIODS.map(value => ({
          value,
          label: t(`trend.periods.${value}`)
        }))}
      />
      <View className="flex-row flex-wrap gap-x-2">
        <FilterChip
          label={t('trend.length')}
          value={filter.isAnyLength ? ANY_LENGTH : filter.course.key}
          onChange={choices.setLength}
          options={[
            ...courses.map(each => ({
              value: each.key,
              label: words.course(each)
            })),
            { value: ANY_LENGTH, label: t('trend.anyLength') }
          ]}
        />
        <FilterChip
          label={t('trend.kind')}
          value={filter.kind}
          onChange={choices.setKind}
          options={SESSION_KINDS.map(value => ({
            value,
            label: t(`trend.kinds.${value}`)
          }))}
        />
      </View>
    </View>
  );
}
