import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { ImportProgress } from '@/features/scoreboard/components/import-progress';
import { ReviewListSection } from '@/features/scoreboard/components/review-list-section';
import { useScoreboardLink } from '@/features/scoreboard/hooks/use-scoreboard-link';
import { useAppNavigation } from '@/lib/use-app-navigation';

/** For Home: whatever about the scoreboard needs the user's attention. */
export function ScoreboardReviewSection() {
  const { t } = useTranslation('scoreboard');
  const navigation = useAppNavigation();
  const { link } = useScoreboardLink();
  const openLink = () => navigation.navigate('Scoreboard');

  return (
    <>
      {link?.status === 'expired' && (
        <Notice
          tone="warning"
          title={t('problem.refused.title')}
          message={t('problem.refused.message')}
          actions={[
            {
              label: t('linkAgain'),
              onPress: openLink
            }
          ]}
        />
      )}
      {link?.progress && !link.problem && (
        <Card>
          <ImportProgress {...link.progress} />
        </Card>
      )}
      <ReviewListSection most={1} onSeeAll={openLink} />
    </>
  );
}
