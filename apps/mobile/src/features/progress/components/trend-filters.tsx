import { SESSION_KINDS, TREND_PERIODS } from '@shooting/domain/progress/trend';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import type { ChoiceProps } from '@/components/ui/choice.types';
import { Segments } from '@/components/ui/segments';
import { SelectSheet } from '@/components/ui/select-field';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import {
  ANY_LENGTH,
  type TrendChoices
} from '@/features/progress/hooks/use-trend-choices';

function FilterChip<Value>(choice: ChoiceProps<Value>) {
  const [open, setOpen] = useState(false);
  const text = choice.options.find(
    ({ value }) => value === choice.value
  )?.label;

  return (
    <>
      <Chip
        icon={ChevronDown}
        label={text ?? choice.label}
        aria-label={`${choice.label}: ${text}`}
        onPress={() => setOpen(true)}
      />
      <SelectSheet {...choice} open={open} onClose={() => setOpen(false)} />
    </>
  );
}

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
