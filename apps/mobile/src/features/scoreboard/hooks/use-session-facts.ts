import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import { useTranslation } from 'react-i18next';
import { formatTotal } from '@/features/analysis';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useFormat } from '@/lib/format/use-format';

type Fact = 'day' | 'discipline' | 'total';

/** One line that tells a session from its neighbours. Facts that it lacks are left out. */
export function useSessionFacts() {
  const { t } = useTranslation('scoreboard');
  const names = useDisciplineNames();
  const format = useFormat();

  return (
    { day, disciplineCode, scoredShots, total, scoring }: SessionSummary,
    wanted: Fact[] = ['day', 'discipline', 'total']
  ): string => {
    const facts = {
      day: format.day(day),
      discipline: disciplineCode && names.discipline(disciplineCode),
      total:
        total !== null &&
        t('totalOfShots', {
          total: formatTotal(format, total, scoring),
          count: scoredShots
        })
    };

    return wanted.flatMap(fact => facts[fact] || []).join(' · ');
  };
}
