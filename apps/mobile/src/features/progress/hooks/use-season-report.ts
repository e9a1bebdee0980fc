import { buildSeasonReport } from '@shooting/domain/progress/seasons';
import { useTranslation } from 'react-i18next';
import { useCostAmount } from '@/features/costs';
import { useGearIndex } from '@/features/gear';
import { usePeriodNames } from '@/features/progress/hooks/use-period-names';
import type { ProgressView } from '@/features/progress/hooks/use-progress-view';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { layOutReport } from '@/features/progress/season-report.domain';
import { useMatchText } from '@/features/sessions';
import { sharePdf } from '@/lib/share-pdf';
import { useSessionSummaries } from '@/store/use-records';

/** Gives the action that makes a season's PDF and shares it. */
export function useSeasonReport({ results, course, calendar }: ProgressView) {
  const { i18n } = useTranslation();
  const wording = useProgressWords();
  const names = usePeriodNames();
  const matchText = useMatchText();
  const wordCost = useCostAmount();
  const sessions = useSessionSummaries();
  const index = useGearIndex();

  return (year: number) => {
    const report = buildSeasonReport(
      { results, course, calendar, year },
      sessions,
      index
    );

    return sharePdf(`${wording.t('report.file')}-${year}`, {
      title: names.period(String(year)),
      language: i18n.language,
      ...layOutReport(report, {
        ...wording,
        cost: wordCost(report.cost),
        nameLevel: matchText.level
      })
    });
  };
}
