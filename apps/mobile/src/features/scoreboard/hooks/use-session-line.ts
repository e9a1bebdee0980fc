import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import { useTranslation } from 'react-i18next';
import { useSessionText } from '@/features/sessions';
import { joinFacts } from '@/lib/format/join-facts';
import { useFormat } from '@/lib/format/use-format';

type Fact = 'day' | 'discipline' | 'total';

/** One line that tells a session from its neighbours. Facts that it lacks are left out. */
export function useSessionLine() {
  const { t } = useTranslation('scoreboard');
  const describe = useSessionText();
  const format = useFormat();

  return (
    summary: SessionSummary,
    wanted: Fact[] = ['day', 'discipline', 'total']
  ): string => {
    const { title, total } = describe(summary);
    const facts = {
      day: format.day(summary.day),
      discipline: summary.disciplineCode !== null && title,
      total:
        total !== null &&
        t('totalOfShots', { total, count: summary.scoredShots })
    };

    return joinFacts(...wanted.map(fact => facts[fact]));
  };
}
