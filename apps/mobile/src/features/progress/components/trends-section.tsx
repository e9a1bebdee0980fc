import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { TrendCard } from '@/features/progress/components/trend-card';
import type { ProgressView } from '@/features/progress/hooks/use-progress-view';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { joinFacts } from '@/lib/format/join-facts';

export function TrendsSection({ view }: { view: ProgressView }) {
  const { t, words } = useProgressWords();
  const { results, filter, course } = view;
  const { scoreMetric = 'total' } = view.choices;
  const query = { results, filter, course };

  return (
    <Section title={t('trend.title')}>
      <TrendCard
        {...query}
        metric={scoreMetric}
        heading={
          <Segments
            label={t('trend.score')}
            value={scoreMetric}
            onChange={chosen => view.change({ scoreMetric: chosen })}
            options={
              [
                {
                  value: 'total',
                  label: joinFacts(t('metric.total'), words.course(course))
                },
                { value: 'perTen', label: t('metric.perTen') }
              ] as const
            }
          />
        }
      />
      <TrendCard
        {...query}
        metric="meanRadius"
        heading={
          <Text weight="medium" headingLevel={3}>
            {joinFacts(t('metric.meanRadius'), words.course(course))}
          </Text>
        }
      />
    </Section>
  );
}
