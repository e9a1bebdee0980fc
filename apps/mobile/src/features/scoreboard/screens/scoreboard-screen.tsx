import type { ScoreboardLink } from '@shooting/sync/protocol/scoreboard';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Monitor from 'lucide-react-native/icons/monitor';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import Unlink from 'lucide-react-native/icons/unlink';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { EmptyView, LoadingView } from '@/components/ui/states';
import { LinkActivitySection } from '@/features/scoreboard/components/link-activity-section';
import { LinkForm } from '@/features/scoreboard/components/link-form';
import { LinkStatusCard } from '@/features/scoreboard/components/link-status-card';
import { ReviewListSection } from '@/features/scoreboard/components/review-list-section';
import { useScoreboardLink } from '@/features/scoreboard/hooks/use-scoreboard-link';
import { useScoreboardSync } from '@/features/scoreboard/hooks/use-scoreboard-sync';
import { useUnlink } from '@/features/scoreboard/hooks/use-unlink';
import { isActive } from '@/features/scoreboard/scoreboard.utils';
import { useAppNavigation } from '@/lib/use-app-navigation';

function LinkState({
  link,
  isAsking
}: {
  link: ScoreboardLink;
  isAsking: boolean;
}) {
  const { t } = useTranslation('scoreboard');
  const { syncAndReport } = useScoreboardSync();
  const { providerName: provider, status } = link;

  if (provider === null) {
    return (
      <EmptyView
        icon={MonitorOff}
        tone="neutral"
        title={t('off.title')}
        message={t('off.message')}
        className="grow-0 py-4"
      />
    );
  }

  return (
    <>
      {status === 'unlinked' ? (
        <EmptyView
          icon={Monitor}
          title={t('intro.title', { provider })}
          message={t('intro.message')}
          className="grow-0 py-0"
        />
      ) : (
        <LinkStatusCard
          link={link}
          isSyncing={isAsking}
          onSync={() => void syncAndReport()}
        />
      )}
      {!isActive(link) && (
        <LinkForm
          key={link.accountName}
          providerName={provider}
          isRenewal={status === 'expired'}
        />
      )}
    </>
  );
}

export function ScoreboardScreen() {
  const { t } = useTranslation('scoreboard');
  const navigation = useAppNavigation();
  const { link, isOffline, isAsking, refresh } = useScoreboardLink();
  const { syncAndReport } = useScoreboardSync();
  const unlink = useUnlink();
  const hasLink = link !== undefined && link.status !== 'unlinked';

  return (
    <Screen>
      {isOffline && (
        <Notice
          tone="neutral"
          icon={WifiOff}
          title={t('offline.title')}
          message={t('offline.message')}
          actions={[{ label: t('action.retry'), onPress: refresh }]}
        />
      )}
      {link ? (
        <LinkState link={link} isAsking={isAsking} />
      ) : (
        !isOffline && <LoadingView />
      )}
      <ReviewListSection most={5} />
      {hasLink && <LinkActivitySection link={link} />}
      <RowGroup>
        {isActive(link) && (
          <ListRow
            icon={ListChecks}
            title={t('recheck.title')}
            detail={t('recheck.detail')}
            chevron={false}
            disabled={isAsking}
            onPress={() => void syncAndReport(true)}
          />
        )}
        <ListRow
          icon={FileUp}
          title={t('file.title')}
          detail={t('file.detail')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon={ArchiveRestore}
          title={t('deleted.title')}
          detail={t('deleted.detail')}
          onPress={() => navigation.navigate('DeletedSessions')}
        />
      </RowGroup>
      {hasLink && (
        <Button
          variant="danger"
          icon={Unlink}
          label={t('unlink.action')}
          onPress={() => void unlink()}
        />
      )}
    </Screen>
  );
}
