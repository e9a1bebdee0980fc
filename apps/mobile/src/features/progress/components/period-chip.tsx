import type { Period } from '@shooting/domain/dates/period';
import {
  getSeason,
  getSeasonYear,
  readDatesChoice,
  RECENT_PERIODS,
  toDatesChoice
} from '@shooting/domain/progress/periods';
import { listSeasonYears } from '@shooting/domain/progress/seasons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { FilterChip } from '@/components/ui/filter-chip';
import { Sheet } from '@/components/ui/sheet';
import { SideBySide } from '@/components/ui/side-by-side';
import { usePeriodNames } from '@/features/progress/hooks/use-period-names';
import type { ProgressView } from '@/features/progress/hooks/use-progress-view';

const OTHER_DATES = 'dates';

function DatesForm({
  initial,
  onDone
}: {
  initial: Period;
  onDone: (period: Period) => void;
}) {
  const { t } = useTranslation('progress');
  const [{ from, to }, setDates] = useState(initial);

  return (
    <>
      <SideBySide stacks>
        <DateField
          label={t('period.from')}
          value={from}
          onChange={day => setDates({ from: day, to: day > to ? day : to })}
        />
        <DateField
          label={t('period.to')}
          value={to}
          onChange={day => setDates({ from: day < from ? day : from, to: day })}
        />
      </SideBySide>
      <Button label={t('action.done')} onPress={() => onDone({ from, to })} />
    </>
  );
}

interface Props {
  view: ProgressView;
  label: string;
  value: string | undefined;
  onChange: (choice: string | undefined) => void;
}

/** All time, a recent period, any season or any dates. */
export function PeriodChip({
  view: { results, calendar },
  label,
  value,
  onChange
}: Props) {
  const { t } = useTranslation('progress');
  const names = usePeriodNames();
  const [asksDates, setAsksDates] = useState(false);
  const years = [
    getSeasonYear(calendar.today, calendar),
    ...listSeasonYears(results, calendar)
  ];
  const choices = new Set([
    ...RECENT_PERIODS,
    ...years.map(String),
    ...(value ? [value] : [])
  ]);

  return (
    <>
      <FilterChip
        label={label}
        allLabel={t('period.all')}
        value={value}
        options={[
          ...Array.from(choices, choice => ({
            value: choice,
            label: names.period(choice)
          })),
          { value: OTHER_DATES, label: t('period.dates') }
        ]}
        onChange={choice =>
          choice === OTHER_DATES
            ? setAsksDates(true)
            : onChange(choice ?? undefined)
        }
      />
      <Sheet
        open={asksDates}
        onClose={() => setAsksDates(false)}
        title={t('period.dates')}
      >
        <DatesForm
          initial={readDatesChoice(value) ?? getSeason(calendar)}
          onDone={dates => {
            setAsksDates(false);
            onChange(toDatesChoice(dates));
          }}
        />
      </Sheet>
    </>
  );
}
