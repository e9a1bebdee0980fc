import { summariseSession } from '@shooting/domain/sessions/session-summary';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { DeletedSession } from '@/features/deleted/hooks/use-deleted-sessions';
import { RowScore, useSessionFacts } from '@/features/sessions';
import { useFormat } from '@/lib/format/use-format';

const FEW_DAYS = 3;

interface Props {
  item: DeletedSession;
  onRestore: () => void;
  onDelete: () => void;
}

export function DeletedRow({ item, onRestore, onDelete }: Props) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { session, daysLeft } = item;
  const summary = summariseSession(session.id, session);
  const facts = useSessionFacts(summary);

  return (
    <View testID="deleted-session" className="border-b border-line pb-3">
      <ListRow
        title={facts.title}
        detail={[format.day(summary.day), facts.shots]}
        trailing={<RowScore {...facts} />}
        className="border-b-0 pb-2"
      />
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <Text
          variant="small"
          tone={daysLeft <= FEW_DAYS ? 'warning' : 'muted'}
          className="shrink grow"
        >
          {Number.isFinite(daysLeft)
            ? t('bin.daysLeft', { count: daysLeft })
            : t('bin.imported')}
        </Text>
        <Button
          variant="secondary"
          icon={ArchiveRestore}
          label={t('bin.restore')}
          onPress={onRestore}
        />
        <IconButton
          variant="danger"
          icon={Trash}
          label={t('bin.forGood')}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}
