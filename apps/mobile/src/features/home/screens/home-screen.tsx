import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { RecoveryOfferNotice } from '@/features/auth/components/recovery-offer-notice';
import { useRecoveryOffer } from '@/features/auth/hooks/use-recovery-offer';
import { ServiceDueSection } from '@/features/gear/components/service-due-section';
import { LastSessionSection } from '@/features/home/components/last-session-section';
import { QuickActions } from '@/features/home/components/quick-actions';
import { useSyncButton } from '@/features/home/hooks/use-sync-button';
import { ExpiringLicencesSection } from '@/features/licences/components/expiring-licences-section';
import { HomeLevelCard } from '@/features/progress/components/level-card';
import { RecentRecordsSection } from '@/features/progress/components/recent-records-section';
import { TopRecommendationSection } from '@/features/recommendations/components/top-recommendation-section';
import { ScoreboardReviewSection } from '@/features/scoreboard/components/scoreboard-review-section';
import { SyncStatusBanner } from '@/features/sync/components/sync-status-banner';
import { TimerNotice } from '@/features/timer/components/timer-notice';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const sync = useSyncButton();
  const { wasCodeUsed } = useRecoveryOffer();

  return (
    <Screen
      title={t('route.home')}
      action={
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={t('sync')}
          busy={sync.busy}
          onPress={sync.start}
        />
      }
    >
      <QuickActions />
      <TimerNotice />
      <SyncStatusBanner />
      {wasCodeUsed && <RecoveryOfferNotice />}
      <ScoreboardReviewSection />
      <ExpiringLicencesSection />
      <ServiceDueSection />
      <HomeLevelCard />
      <LastSessionSection />
      <RecentRecordsSection />
      <TopRecommendationSection />
      {!wasCodeUsed && <RecoveryOfferNotice />}
    </Screen>
  );
}
