import { ALL_TIME } from '@shooting/domain/dates/period';
import {
  comparePeriods,
  compareSessions,
  mapPair,
  type Pair
} from '@shooting/domain/progress/comparisons';
import { applyFilter, findResults } from '@shooting/domain/progress/filters';
import {
  getSeasonYear,
  resolvePeriod
} from '@shooting/domain/progress/periods';
import type { Result } from '@shooting/domain/progress/results';
import { listSeasonYears } from '@shooting/domain/progress/seasons';
import { newestFirst } from '@shooting/domain/sessions/session-summary';
import { uniqBy } from 'es-toolkit/array';
import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import {
  ComparisonView,
  SIDE_LETTERS
} from '@/features/progress/components/comparison-view';
import { FilterBar } from '@/features/progress/components/filter-bar';
import { PeriodChip } from '@/features/progress/components/period-chip';
import {
  NothingToCompare,
  SidePickers
} from '@/features/progress/components/side-pickers';
import { usePeriodNames } from '@/features/progress/hooks/use-period-names';
import type { ProgressView } from '@/features/progress/hooks/use-progress-view';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import {
  useResult,
  useResultShots
} from '@/features/progress/hooks/use-result';
import { joinFacts } from '@/lib/format/join-facts';

export interface ComparisonProps {
  view: ProgressView;
  /** The session or the gear change that the user came from. */
  id?: string;
}

/** The period filter reaches older ones. */
const MAX_SESSIONS_OFFERED = 100;

export function SessionsComparison({ view, id }: ComparisonProps) {
  const { t, format, words } = useProgressWords();
  const { results, filter } = view;
  const [picks, setPicks] = useState<Pair<string | undefined>>([undefined, id]);
  const [pickedA, pickedB] = [useResult(picks[0]), useResult(picks[1])].map(
    result => result && (applyFilter(result, filter) ?? result)
  );
  const b =
    pickedB ?? findResults(results, { ...filter, course: view.course }, 1)[0];
  const others = findResults(results, filter, MAX_SESSIONS_OFFERED, {
    passes: result =>
      result.id !== b?.id && result.course.scale === b?.course.scale
  });
  const [previous] = b
    ? findResults(
        results,
        { ...filter, course: b.course, period: { ...ALL_TIME, to: b.day } },
        1,
        {
          passes: result => newestFirst(b, result) < 0
        }
      )
    : [];
  const a = pickedA ?? previous ?? others[0];
  const shots = [useResultShots(a), useResultShots(b)] as const;

  const name = ({ day, total, course }: Result) =>
    `${format.day(day)} (${words.score(total, course)})`;

  return (
    <>
      <FilterBar view={view} />
      {a && b ? (
        <>
          <SidePickers
            value={[a.id, b.id]}
            onChange={setPicks}
            options={uniqBy([a, b, ...others], result => result.id)
              .sort(newestFirst)
              .map(result => ({
                value: result.id,
                label: name(result),
                detail: joinFacts(
                  words.course(result.course),
                  result.session.isMatch &&
                    (result.session.matchName ?? t('trend.match'))
                )
              }))}
          />
          <ComparisonView
            comparison={compareSessions([a, b], shots)}
            course={b.course}
            names={[name(a), name(b)]}
            shots={shots}
          />
        </>
      ) : (
        <NothingToCompare by="sessions" />
      )}
    </>
  );
}

export function PeriodsComparison({ view }: ComparisonProps) {
  const { t } = useProgressWords();
  const names = usePeriodNames();
  const { results, filter, course, calendar } = view;
  const [picks, setPicks] = useState<Pair<string | undefined>>();
  const [
    latest = getSeasonYear(calendar.today, calendar),
    before = latest - 1
  ] = listSeasonYears(results, calendar);
  const periods = picks ?? mapPair([before, latest], year => String(year));

  return (
    <>
      <FilterBar view={view} without={['period']} hasOneCourse />
      <View className="-my-1 flex-row flex-wrap gap-x-4">
        {mapPair(SIDE_LETTERS, (letter, side) => (
          <View
            key={letter}
            className="max-w-full flex-row flex-wrap items-center gap-x-2"
          >
            <Text weight="semibold">{letter}</Text>
            <PeriodChip
              view={view}
              label={`${t('period.title')} ${letter}`}
              value={periods[side]}
              onChange={choice =>
                setPicks(
                  mapPair(periods, (kept, at) => (at === side ? choice : kept))
                )
              }
            />
          </View>
        ))}
      </View>
      <ComparisonView
        comparison={comparePeriods(
          results,
          { ...filter, course },
          mapPair(periods, choice => resolvePeriod(choice, calendar))
        )}
        course={course}
        names={mapPair(periods, names.period)}
      />
    </>
  );
}
