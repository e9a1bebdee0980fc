import { compareFilters, mapPair } from '@shooting/domain/progress/comparisons';
import {
  findResults,
  findShownCourse
} from '@shooting/domain/progress/filters';
import Trophy from 'lucide-react-native/icons/trophy';
import { FoldedRows } from '@/components/ui/folded-rows';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { EmptyView } from '@/components/ui/states';
import { ComparisonView } from '@/features/progress/components/comparison-view';
import { FilterBar } from '@/features/progress/components/filter-bar';
import { useProgressLinks } from '@/features/progress/hooks/use-progress-links';
import { useProgressView } from '@/features/progress/hooks/use-progress-view';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { RowScore, useMatchText } from '@/features/sessions';

const KINDS = ['training', 'match'] as const;

export function MatchesScreen({ discipline }: { discipline?: string }) {
  const { t, format, words } = useProgressWords();
  const { openSession } = useProgressLinks();
  const matchText = useMatchText();
  const view = useProgressView(discipline);
  const { results } = view;
  const filter = { ...view.filter, kind: 'match' } as const;
  const course = findShownCourse(results, filter) ?? view.course;
  const matches = findResults(results, filter, Infinity);

  return (
    <Screen>
      <Section title={words.discipline(course)}>
        <FilterBar view={{ ...view, course }} without={['kind']} hasOneCourse />
      </Section>
      {matches.length === 0 ? (
        <EmptyView
          icon={Trophy}
          title={t('matches.none')}
          message={t('matches.noneHint')}
        />
      ) : (
        <>
          <Section title={t('matches.againstTraining')}>
            <ComparisonView
              comparison={compareFilters(
                results,
                mapPair(KINDS, kind => ({ ...filter, course, kind }))
              )}
              course={course}
              names={mapPair(KINDS, kind => t(`filter.${kind}`))}
              headings={mapPair(KINDS, kind => t(`matches.short.${kind}`))}
            />
          </Section>
          <Section title={t('matches.title')}>
            <FoldedRows items={matches}>
              {match => (
                <ListRow
                  key={match.id}
                  title={match.session.matchName ?? t('trend.match')}
                  detail={[
                    format.day(match.day),
                    !match.course.isFullMatch && words.course(match.course),
                    match.session.venue,
                    matchText.level(match.session),
                    matchText.placing(match.session)
                  ]}
                  trailing={
                    <RowScore
                      total={words.score(match.total, match.course)}
                      innerTens={null}
                    />
                  }
                  onPress={() => openSession(match)}
                />
              )}
            </FoldedRows>
          </Section>
        </>
      )}
    </Screen>
  );
}
