import { summariseSession } from '@shooting/domain/sessions/session-summary';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import { VirtualList } from '@/components/styled/virtual-list';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { EmptyView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import {
  useDeletedSessions,
  type DeletedSession
} from '@/features/scoreboard/hooks/use-deleted-sessions';
import { useSessionFacts } from '@/features/scoreboard/hooks/use-session-facts';
import { useDisciplineNames } from '@/lib/discipline-names';

function DeletedRow({
  session,
  onRestore
}: {
  session: DeletedSession;
  onRestore: () => void;
}) {
  const { t } = useTranslation('scoreboard');
  const names = useDisciplineNames();
  const factsOf = useSessionFacts();
  const summary = summariseSession(session.id, session);

  return (
    <ListRow
      title={names.session(summary)}
      detail={factsOf(summary, ['day', 'total'])}
      trailing={
        <Button
          variant="secondary"
          label={t('deleted.restore')}
          onPress={onRestore}
        />
      }
    />
  );
}

export function DeletedSessionsScreen() {
  const { t } = useTranslation('scoreboard');
  const { sessions, restore } = useDeletedSessions();

  return (
    <Screen scroll={false}>
      {sessions.length === 0 ? (
        <EmptyView
          icon={ArchiveRestore}
          title={t('deleted.emptyTitle')}
          message={t('deleted.message')}
        />
      ) : (
        <VirtualList
          header={<Text tone="muted">{t('deleted.message')}</Text>}
          data={sessions}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <DeletedRow session={item} onRestore={() => void restore(item)} />
          )}
        />
      )}
    </Screen>
  );
}
