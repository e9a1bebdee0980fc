import { SESSION_SOURCES } from '@shooting/domain/schemas/session.schema';
import { SESSION_TYPES } from '@shooting/domain/sessions/find-sessions';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '@/components/ui/filter-chip';
import type { SessionFilter } from '@/features/sessions/hooks/use-session-filter';
import { useDisciplineChoices } from '@/lib/use-discipline-choices';

export function SessionFilterChips({ filter }: { filter: SessionFilter }) {
  const { t } = useTranslation('sessions');
  const disciplines = useDisciplineChoices(filter.disciplines);
  const { query, change } = filter;

  return (
    <>
      <FilterChip
        label={t('word.discipline')}
        options={disciplines}
        value={query.discipline}
        onChange={discipline => change({ discipline })}
      />
      <FilterChip
        label={t('list.source')}
        options={SESSION_SOURCES.map(value => ({
          value,
          label: t(`source.${value}`),
          detail: value === 'scoreboard' ? t('list.withRangeFiles') : undefined
        }))}
        value={query.source}
        onChange={source => change({ source })}
      />
      {(filter.hasMatches || query.type !== null) && (
        <FilterChip
          label={t('list.type')}
          options={SESSION_TYPES.map(value => ({
            value,
            label: t(`list.types.${value}`)
          }))}
          value={query.type}
          onChange={type => change({ type })}
        />
      )}
    </>
  );
}
