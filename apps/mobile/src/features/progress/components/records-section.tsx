import {
  recordBoardOf,
  type RecordStep
} from '@shooting/domain/progress/records';
import type { Results } from '@shooting/domain/progress/results';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { Icon } from '@/components/ui/icon';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { EmptyView } from '@/components/ui/states';
import { Tappable } from '@/components/ui/tappable';
import { MarkRow } from '@/features/progress/components/mark-row';
import { RecordHeadline } from '@/features/progress/components/record-headline';
import { RecordPeriodSegments } from '@/features/progress/components/record-period-segments';
import { useProgressLinks } from '@/features/progress/hooks/use-progress-links';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { useRecordPeriod } from '@/features/progress/hooks/use-record-period';

export function RecordsSection({ results }: { results: Results }) {
  const { t, format, words } = useProgressWords();
  const { openRecord } = useProgressLinks();
  const choice = useRecordPeriod();
  const [showsOthers, setShowsOthers] = useState(false);
  const board = recordBoardOf(results, choice.range);

  const row = (step: RecordStep) => (
    <MarkRow
      {...step}
      key={step.mark.key}
      title={words.record(step.mark)}
      detail={words.facts(step.mark)}
      onPress={() => openRecord(step.mark, choice.period)}
    />
  );

  return (
    <Section title={t('records.title')}>
      <RecordPeriodSegments {...choice} />
      {board ? (
        <RowGroup>
          <Tappable
            feedback="dim"
            className="border-b border-line p-4"
            onPress={() => openRecord(board.total.mark, choice.period)}
          >
            <RecordHeadline {...board.total} testID="record-total" />
          </Tappable>
          {board.seriesBest && row(board.seriesBest)}
          {board.meanRadius ? (
            row(board.meanRadius)
          ) : (
            <ListRow
              title={t('metric.meanRadius')}
              detail={t('records.noRadius')}
            />
          )}
          {board.others.length > 0 && (
            <ListRow
              title={t('records.others')}
              value={format.number(board.others.length)}
              aria-expanded={showsOthers}
              chevron={false}
              trailing={
                <Icon
                  icon={showsOthers ? ChevronUp : ChevronDown}
                  tone="muted"
                />
              }
              onPress={() => setShowsOthers(!showsOthers)}
            />
          )}
          {showsOthers && board.others.map(row)}
        </RowGroup>
      ) : (
        <EmptyView
          framed
          icon={CalendarRange}
          title={t('records.noneThisSeason')}
          message={t('records.noneThisSeasonHint')}
        />
      )}
    </Section>
  );
}
