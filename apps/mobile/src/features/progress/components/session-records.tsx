import { groupByKey } from '@shooting/domain/group-by';
import { getSeasonYear } from '@shooting/domain/progress/periods';
import Medal from 'lucide-react-native/icons/medal';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { useProgressLinks } from '@/features/progress/hooks/use-progress-links';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { useRecordsHeld } from '@/features/progress/hooks/use-records-held';
import { useSeasonCalendar } from '@/features/progress/hooks/use-season-calendar';

const TONES = { record: 'success', season: 'info', former: 'neutral' } as const;

/** A row for standing, season's and former records, which opens the weightiest record that it names. */
export function SessionRecords({ sessionId }: { sessionId: string }) {
  const { t, words } = useProgressWords();
  const { openRecord } = useProgressLinks();
  const calendar = useSeasonCalendar();
  const season = { period: String(getSeasonYear(calendar.today, calendar)) };
  const records = useRecordsHeld(sessionId);

  return records.length > 0 ? (
    <RowGroup>
      {[...groupByKey(records, each => each.status)].map(([status, held]) => (
        <ListRow
          key={status}
          icon={Medal}
          iconTone={TONES[status]}
          title={t(`held.${status}`)}
          detail={held.map(({ mark }) => words.ownRecord(mark))}
          onPress={() =>
            held[0] &&
            openRecord(held[0].mark, status === 'season' ? season : {})
          }
        />
      ))}
    </RowGroup>
  ) : null;
}
