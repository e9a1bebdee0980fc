import Medal from 'lucide-react-native/icons/medal';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { useSessionHonours } from '@/features/progress/hooks/use-session-honours';

const TONES = { record: 'success', season: 'info', former: 'neutral' } as const;

export function SessionRecordBadges({ sessionId }: { sessionId: string }) {
  const { t, words } = useProgressWords();
  const honours = useSessionHonours(sessionId);

  return honours.length > 0 ? (
    <View className="flex-row flex-wrap gap-2">
      {honours.map(({ mark, status }) => (
        <Badge
          key={mark.key}
          icon={Medal}
          tone={TONES[status]}
          label={t(`honour.${status}`, { name: words.record(mark) })}
        />
      ))}
    </View>
  ) : null;
}
