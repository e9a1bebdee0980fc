import type { Progress } from '@shooting/domain/progress/progress';
import { listRecentRecords } from '@shooting/domain/progress/records';
import { useDeferredValue } from 'react';
import { RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { MarkRow } from '@/features/progress/components/mark-row';
import { Medal } from '@/features/progress/components/medal';
import { useProgress } from '@/features/progress/hooks/use-progress';
import { useProgressLinks } from '@/features/progress/hooks/use-progress-links';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { useToday } from '@/lib/use-today';

const SHOWN = 3;

export function RecentRecordsSection() {
  const { t, format, words } = useProgressWords();
  const { openRecord } = useProgressLinks();
  // Finding the records reads the whole history once, which Home's first frame must not wait for.
  const progress = useDeferredValue<Progress | null>(useProgress(), null);
  const today = useToday();
  const records = progress ? listRecentRecords(progress, today) : [];

  return records.length > 0 ? (
    <Section title={t('records.recent')}>
      <RowGroup>
        {records.slice(0, SHOWN).map(({ mark, previous }) => (
          <MarkRow
            key={mark.course.disciplineCode + mark.key}
            mark={mark}
            previous={previous}
            leading={<Medal size={32} />}
            title={words.record(mark)}
            detail={[
              words.discipline(mark.course),
              format.shortDay(mark.result.day)
            ]}
            onPress={() => openRecord(mark)}
          />
        ))}
      </RowGroup>
    </Section>
  ) : null;
}
