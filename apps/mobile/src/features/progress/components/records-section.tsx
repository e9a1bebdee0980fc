import {
  buildRecordBoard,
  type PersonalRecord
} from '@shooting/domain/progress/records';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { Icon } from '@/components/ui/icon';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Tappable } from '@/components/ui/tappable';
import { MarkRow } from '@/features/progress/components/mark-row';
import { RecordHeadline } from '@/features/progress/components/record-headline';
import { useProgressLinks } from '@/features/progress/hooks/use-progress-links';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import type { ProgressView } from '@/features/progress/hooks/use-progress-view';

export function RecordsSection({ view }: { view: ProgressView }) {
  const { t, format, words } = useProgressWords();
  const { openRecord } = useProgressLinks();
  const [showsOthers, setShowsOthers] = useState(false);
  const board = buildRecordBoard(view.results, view.filter);

  if (!board) {
    return null;
  }

  const row = (record: PersonalRecord) => (
    <MarkRow
      {...record}
      key={record.mark.key}
      valueTestID={record === board.matchTotal ? 'record-match' : undefined}
      title={words.record(record.mark)}
      detail={words.facts(record.mark)}
      onPress={() => openRecord(record.mark, view.choices)}
    />
  );

  return (
    <Section title={t('records.title')}>
      <RowGroup>
        <Tappable
          feedback="dim"
          className="border-b border-line p-4"
          onPress={() => openRecord(board.total.mark, view.choices)}
        >
          <RecordHeadline {...board.total} testID="record-total" />
        </Tappable>
        {board.usualTotal && row(board.usualTotal)}
        {board.matchTotal && row(board.matchTotal)}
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
              <Icon icon={showsOthers ? ChevronUp : ChevronDown} tone="muted" />
            }
            onPress={() => setShowsOthers(!showsOthers)}
          />
        )}
        {showsOthers && board.others.map(row)}
      </RowGroup>
    </Section>
  );
}
