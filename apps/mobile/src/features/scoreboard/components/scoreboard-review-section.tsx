import type { ScoreboardLink } from '@shooting/api/scoreboard';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { ImportProgress } from '@/features/scoreboard/components/import-progress';
import { LiveSessionCard } from '@/features/scoreboard/components/live-session-card';
import { ReviewListSection } from '@/features/scoreboard/components/review-list-section';
import { useLinkText } from '@/features/scoreboard/hooks/use-link-text';
import {
  useScoreboardLinks,
  useUnseenGap
} from '@/features/scoreboard/hooks/use-scoreboard-links';
import { describeProblem } from '@/features/scoreboard/scoreboard.utils';
import { useAppNavigation } from '@/lib/use-app-navigation';

function LinkNotices({ link }: { link: ScoreboardLink }) {
  const { t } = useTranslation('scoreboard');
  const navigation = useAppNavigation();
  const text = useLinkText();
  const { gap, markSeen } = useUnseenGap(link);
  const isExpired = link.status === 'expired';
  const problem = (isExpired || link.waiting > 0) && describeProblem(link);

  return (
    <>
      {problem && (
        <Notice
          {...problem}
          tone="warning"
          actions={[
            {
              label: t(isExpired ? 'linkAgain' : 'details'),
              onPress: () =>
                navigation.navigate('ScoreboardMaker', { maker: link.provider })
            }
          ]}
        />
      )}
      {gap && (
        <Notice
          tone="warning"
          title={t('follow.gapTitle')}
          message={`${text.gap(gap)} ${t('follow.gapAdvice')}`}
          actions={[
            {
              label: t('follow.gapSeen'),
              onPress: markSeen
            }
          ]}
        />
      )}
      {link.progress && !link.problem && (
        <Card>
          <ImportProgress {...link.progress} />
        </Card>
      )}
    </>
  );
}

/** For Home: the live session, and whatever about the scoreboards needs the user's attention. */
export function ScoreboardReviewSection() {
  const navigation = useAppNavigation();
  const { links } = useScoreboardLinks();

  return (
    <>
      <LiveSessionCard />
      {links?.map(link =>
        link.providerName ? (
          <LinkNotices key={link.provider} link={link} />
        ) : null
      )}
      <ReviewListSection
        most={1}
        onSeeAll={() => navigation.navigate('Scoreboard')}
      />
    </>
  );
}
