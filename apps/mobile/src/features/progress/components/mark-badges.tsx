import type { PersonalRecord } from '@shooting/domain/progress/records';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';

/** A mark's margin over the record that it replaced, and whether its session was edited. */
export function MarkBadges({ mark, previous }: PersonalRecord) {
  const { t, words } = useProgressWords();
  const { isEdited } = mark.result.session;

  return previous || isEdited ? (
    <View className="shrink flex-row flex-wrap justify-end gap-1">
      {previous && (
        <Badge tone="success" label={words.margin(mark, previous)} />
      )}
      {isEdited && <Badge label={t('records.edited')} />}
    </View>
  ) : null;
}
