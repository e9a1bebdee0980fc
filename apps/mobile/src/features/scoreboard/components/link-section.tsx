import type { ScoreboardLink } from '@shooting/api/scoreboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Monitor from 'lucide-react-native/icons/monitor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { EmptyView } from '@/components/ui/states';
import { FollowPicker } from '@/features/scoreboard/components/follow-picker';
import { LinkActivitySection } from '@/features/scoreboard/components/link-activity-section';
import { LinkForm } from '@/features/scoreboard/components/link-form';
import { LinkStatusCard } from '@/features/scoreboard/components/link-status-card';
import { LiveSessionCard } from '@/features/scoreboard/components/live-session-card';
import { ReviewListSection } from '@/features/scoreboard/components/review-list-section';
import { useIsAsking } from '@/features/scoreboard/hooks/use-scoreboard-links';
import { useScoreboardSync } from '@/features/scoreboard/hooks/use-scoreboard-sync';
import { isActive } from '@/features/scoreboard/scoreboard.utils';

/** All of one provider's link: making it, its state and what it has brought. */
export function LinkSection({ link }: { link: ScoreboardLink }) {
  const { t } = useTranslation('scoreboard');
  const { syncAndReport } = useScoreboardSync();
  const isAsking = useIsAsking(link.provider);
  const [isChanging, setIsChanging] = useState(false);
  const { kind, provider, providerName } = link;
  const hasLink = link.status !== 'unlinked';
  const isChoosing = isChanging || !isActive(link);

  return (
    <>
      {hasLink ? (
        <>
          <LiveSessionCard provider={provider} />
          <LinkStatusCard link={link} />
        </>
      ) : (
        <EmptyView
          icon={Monitor}
          title={t(`intro.${kind}.title`, { provider: providerName })}
          message={t(`intro.${kind}.message`)}
          className="grow-0 py-0"
        />
      )}
      {isChoosing ? (
        kind === 'range' ? (
          <FollowPicker link={link} onDone={() => setIsChanging(false)} />
        ) : (
          <LinkForm key={link.accountName} link={link} />
        )
      ) : (
        <RowGroup>
          {kind === 'range' ? (
            <ListRow
              icon={MapPin}
              title={t('follow.change')}
              onPress={() => setIsChanging(true)}
            />
          ) : (
            <ListRow
              icon={ListChecks}
              title={t('recheck.title')}
              detail={t('recheck.detail')}
              chevron={false}
              disabled={isAsking}
              onPress={() => void syncAndReport(provider, true)}
            />
          )}
        </RowGroup>
      )}
      {hasLink && (
        <>
          <ReviewListSection most={1} />
          <LinkActivitySection link={link} />
        </>
      )}
    </>
  );
}
