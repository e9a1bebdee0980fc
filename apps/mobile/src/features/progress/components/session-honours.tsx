import { groupByKey } from '@shooting/domain/group-by';
import Medal from 'lucide-react-native/icons/medal';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { useProgressLinks } from '@/features/progress/hooks/use-progress-links';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { useSessionHonours } from '@/features/progress/hooks/use-session-honours';

const TONES = { record: 'success', season: 'info', former: 'neutral' } as const;

/** A row for each kind of honour, which opens the weightiest record that it names. */
export function SessionHonours({ sessionId }: { sessionId: string }) {
  const { t, words } = useProgressWords();
  const { openRecord } = useProgressLinks();
  const honours = useSessionHonours(sessionId);

  return honours.length > 0 ? (
    <RowGroup>
      {[...groupByKey(honours, each => each.status)].map(([status, held]) => (
        <ListRow
          key={status}
          icon={Medal}
          iconTone={TONES[status]}
          title={t(`honour.${status}`)}
          detail={held.map(({ mark }) => words.ownRecord(mark))}
          onPress={() =>
            held[0] &&
            openRecord(held[0].mark, status === 'season' ? 'season' : 'all')
          }
        />
      ))}
    </RowGroup>
  ) : null;
}
