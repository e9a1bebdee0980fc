import { ALL_TIME } from '@shooting/domain/dates/period';
import {
  compareAroundChange,
  compareFilters,
  compareLotUses,
  groupByLot,
  mapPair,
  type Comparison,
  type Pair
} from '@shooting/domain/progress/comparisons';
import { findShownCourse } from '@shooting/domain/progress/filters';
import { useState } from 'react';
import { SelectField } from '@/components/ui/select-field';
import { useGearEvents, useGearText } from '@/features/gear';
import { ComparisonView } from '@/features/progress/components/comparison-view';
import { FilterBar } from '@/features/progress/components/filter-bar';
import {
  NothingToCompare,
  SidePickers
} from '@/features/progress/components/side-pickers';
import type { ComparisonProps } from '@/features/progress/components/time-comparisons';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { joinFacts } from '@/lib/format/join-facts';

/** An older one is compared from its log entry. */
const MAX_CHANGES_OFFERED = 50;

interface PairProps extends ComparisonProps {
  /** The latest first. */
  ids: readonly string[];
  name: (id: string) => string;
  compare: (ids: Pair<string>) => Comparison;
}

function GearPair({ view, ids, name, compare }: PairProps) {
  const [picks, setPicks] = useState<Pair<string>>();
  const [latest = '', before = ''] = ids;
  const pair: Pair<string> = picks?.every(id => ids.includes(id))
    ? picks
    : [before, latest];

  return (
    <>
      <SidePickers
        options={ids.map(value => ({ value, label: name(value) }))}
        value={pair}
        onChange={setPicks}
      />
      <ComparisonView
        comparison={compare(pair)}
        course={view.course}
        names={mapPair(pair, name)}
      />
    </>
  );
}

export function FirearmsComparison({ view }: ComparisonProps) {
  const { firearmName } = useGearText();
  const { results, filter, course } = view;
  const ids = [...view.options.firearmIds].reverse();

  return (
    <>
      <FilterBar view={view} without={['firearm']} hasOneCourse />
      {ids.length < 2 ? (
        <NothingToCompare by="firearms" />
      ) : (
        <GearPair
          {...{ view, ids }}
          name={firearmName}
          compare={pair =>
            compareFilters(
              results,
              mapPair(pair, firearmId => ({ ...filter, course, firearmId }))
            )
          }
        />
      )}
    </>
  );
}

export function LotsComparison({ view }: ComparisonProps) {
  const { index, choiceName } = useGearText();
  const byLot = groupByLot(
    view.results,
    { ...view.filter, course: view.course },
    index
  );

  return (
    <>
      <FilterBar view={view} hasOneCourse />
      {byLot.size < 2 ? (
        <NothingToCompare by="lots" />
      ) : (
        <GearPair
          view={view}
          ids={[...byLot.keys()]}
          name={ammoLotId => choiceName({ ammoLotId })}
          compare={pair =>
            compareLotUses(mapPair(pair, id => byLot.get(id) ?? []))
          }
        />
      )}
    </>
  );
}

export function ChangeComparison({ view, id }: ComparisonProps) {
  const { t, format } = useProgressWords();
  const { firearmName } = useGearText();
  const [chosenId, setChosenId] = useState(id);
  const { results, filter, options } = view;
  const changes = useGearEvents()
    .filter(
      event => event.id === id || options.firearmIds.includes(event.firearmId)
    )
    .reverse()
    .filter((event, at) => event.id === id || at < MAX_CHANGES_OFFERED);
  const change = changes.find(event => event.id === chosenId) ?? changes[0];

  if (!change) {
    return <NothingToCompare by="change" />;
  }

  const names = [t('compare.before'), t('compare.after')] as const;
  const course =
    findShownCourse(results, {
      ...filter,
      firearmId: change.firearmId,
      period: { ...ALL_TIME, to: change.day }
    }) ?? view.course;

  return (
    <>
      <FilterBar
        view={{ ...view, course }}
        without={['period', 'firearm']}
        hasOneCourse
      />
      <SelectField
        label={t('trend.legend.gear')}
        value={change.id}
        onChange={setChosenId}
        options={changes.map(event => ({
          value: event.id,
          label: joinFacts(event.label, format.day(event.day)),
          detail: firearmName(event.firearmId)
        }))}
      />
      <ComparisonView
        comparison={compareAroundChange(results, { ...filter, course }, change)}
        {...{ course, names }}
        headings={names}
      />
    </>
  );
}
