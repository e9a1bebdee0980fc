import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import type { Results } from '@shooting/domain/progress/results';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { LostPointsSection } from '@/features/progress/components/lost-points-section';
import { TrendCard } from '@/features/progress/components/trend-card';
import { TrendFilters } from '@/features/progress/components/trend-filters';
import { useTrendChoices } from '@/features/progress/hooks/use-trend-choices';

interface Props {
  discipline: DisciplineCode;
  results: Results;
}

const SCORE_METRICS = ['total', 'perTen'] as const;

/** The charts and the breakdown below them, which share their filters. */
export function TrendsSection({ discipline, results }: Props) {
  const { t } = useTranslation('progress');
  const choices = useTrendChoices(discipline, results);
  const query = { results, filter: choices.filter, range: choices.range };

  return (
    <>
      <Section title={t('trend.title')}>
        <TrendFilters choices={choices} />
        <TrendCard
          {...query}
          metric={choices.scoreMetric}
          heading={
            <Segments
              label={t('trend.score')}
              value={choices.scoreMetric}
              onChange={choices.setScoreMetric}
              options={SCORE_METRICS.map(value => ({
                value,
                label: t(`metric.${value}`)
              }))}
            />
          }
        />
        <TrendCard
          {...query}
          metric="meanRadius"
          heading={
            <Text weight="medium" headingLevel={3}>
              {t('metric.meanRadius')}
            </Text>
          }
        />
      </Section>
      <LostPointsSection results={results} filter={choices.filter} />
    </>
  );
}
