import { SESSION_SOURCES } from '@shooting/domain/schemas/session.schema';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import type { ChoiceProps } from '@/components/ui/choice.types';
import { SelectSheet } from '@/components/ui/select-field';
import type { SessionFilter } from '@/features/sessions/hooks/use-session-filter';
import { useDisciplineChoices } from '@/lib/use-discipline-choices';

function FilterChip<Value>({
  label,
  options,
  value,
  onChange
}: ChoiceProps<Value | null>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value)?.label;

  return (
    <>
      <Chip
        role="button"
        aria-label={`${label}: ${chosen ?? t('word.all')}`}
        label={chosen ?? label}
        icon={ChevronDown}
        selected={chosen !== undefined}
        onPress={() => setOpen(true)}
      />
      <SelectSheet
        {...{ label, value, onChange, open }}
        options={[{ value: null, label: t('word.all') }, ...options]}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export function SessionFilterChips({ filter }: { filter: SessionFilter }) {
  const { t } = useTranslation('sessions');
  const disciplines = useDisciplineChoices(filter.disciplines);

  return (
    <>
      <FilterChip
        label={t('word.discipline')}
        options={disciplines}
        value={filter.discipline}
        onChange={filter.setDiscipline}
      />
      <FilterChip
        label={t('list.source')}
        options={SESSION_SOURCES.map(value => ({
          value,
          label: t(`source.${value}`),
          detail: value === 'scoreboard' ? t('list.withRangeFiles') : undefined
        }))}
        value={filter.source}
        onChange={filter.setSource}
      />
    </>
  );
}
