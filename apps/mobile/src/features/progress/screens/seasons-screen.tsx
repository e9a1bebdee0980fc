import {
  getSeasonFigures,
  listSeasonYears
} from '@shooting/domain/progress/seasons';
import { getAverage } from '@shooting/domain/progress/tally';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { EmptyView } from '@/components/ui/states';
import { FigureTable } from '@/features/progress/components/figure-table';
import { FilterBar } from '@/features/progress/components/filter-bar';
import { SeasonStartRow } from '@/features/progress/components/season-start-row';
import { usePeriodNames } from '@/features/progress/hooks/use-period-names';
import {
  useChosenDiscipline,
  useProgressView,
  type ProgressView
} from '@/features/progress/hooks/use-progress-view';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { useSeasonReport } from '@/features/progress/hooks/use-season-report';
import { useAttempt } from '@/lib/actions';
import { useAppNavigation } from '@/lib/use-app-navigation';

interface Props {
  view: ProgressView;
  years: number[];
}

/** A row opens its season on the Progress tab. */
function SeasonTable({ view, years }: Props) {
  const { t, format, words } = useProgressWords();
  const names = usePeriodNames();
  const navigation = useAppNavigation();
  const { choose } = useChosenDiscipline();
  const { results, course, calendar } = view;

  function open(year: number) {
    choose(view.code);
    view.change({ period: String(year), kind: undefined, firearm: undefined });
    navigation.popTo('Tabs', { screen: 'Progress' });
  }

  return (
    <FigureTable
      title={t('seasons.one')}
      columns={[
        t('figure.sessions'),
        t('figure.average'),
        t('figure.best'),
        t('seasons.matchAverage')
      ]}
      rows={years.map(year => {
        const { totals, matchTotals } = getSeasonFigures({
          results,
          course,
          calendar,
          year
        });

        return {
          label: names.years(year),
          cells: [
            format.number(totals.count),
            words.average(getAverage(totals)),
            words.best(totals, course),
            words.average(getAverage(matchTotals))
          ],
          onPress: () => open(year)
        };
      })}
    />
  );
}

function ReportSection({ view, years }: Props) {
  const { t } = useProgressWords();
  const names = usePeriodNames();
  const share = useSeasonReport(view);
  const { run, busy } = useAttempt();
  const [chosen, setChosen] = useState<number>();
  const year = years.find(each => each === chosen) ?? years[0] ?? 0;

  return (
    <Section title={t('report.title')}>
      <Card>
        <SelectField
          label={t('seasons.one')}
          hint={t('report.hint')}
          value={year}
          onChange={setChosen}
          options={years.map(value => ({ value, label: names.years(value) }))}
        />
        <Button
          icon={Share2}
          label={t('report.share')}
          busy={busy}
          onPress={() => run(() => share(year))}
        />
      </Card>
    </Section>
  );
}

export function SeasonsScreen({ discipline }: { discipline?: string }) {
  const { t, words } = useProgressWords();
  const view = useProgressView(discipline);
  const years = listSeasonYears(view.results, view.calendar);

  return (
    <Screen>
      {years.length === 0 ? (
        <EmptyView
          framed
          icon={CalendarRange}
          title={t('seasons.none')}
          message={t('empty.message')}
        />
      ) : (
        <>
          <Section title={words.discipline(view.course)}>
            <FilterBar
              view={view}
              without={['period', 'kind', 'firearm']}
              hasOneCourse
            />
            <SeasonTable view={view} years={years} />
          </Section>
          <ReportSection view={view} years={years} />
        </>
      )}
      <RowGroup>
        <SeasonStartRow />
      </RowGroup>
    </Screen>
  );
}
