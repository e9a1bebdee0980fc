import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import {
  EarlierAccountNotice,
  RecoveryOfferNotice,
  useRecoveryOffer
} from '@/features/auth';
import { DraftNotice } from '@/features/entry';
import { ServiceDueSection } from '@/features/gear';
import { LastSessionSection } from '@/features/home/components/last-session-section';
import { QuickActions } from '@/features/home/components/quick-actions';
import { useSyncButton } from '@/features/home/hooks/use-sync-button';
import {
  InstallOfferNotice,
  StorageNotice,
  UpdateNotice
} from '@/features/install';
import { ExpiringLicencesSection } from '@/features/licences';
import {
  HomeLevelCard,
  NextGoalSection,
  RecentRecordsSection
} from '@/features/progress';
import { TopRecommendationSection } from '@/features/recommendations';
import { UnsavedScanNotice } from '@/features/scan';
import { ScoreboardReviewSection } from '@/features/scoreboard';
import { SyncStatusBanner } from '@/features/sync';
import { TimerNotice } from '@/features/timer';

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
      <DraftNotice />
      <UnsavedScanNotice />
      <SyncStatusBanner />
      <EarlierAccountNotice />
      <StorageNotice />
      <UpdateNotice />
      {wasCodeUsed && <RecoveryOfferNotice />}
      <ScoreboardReviewSection />
      <ExpiringLicencesSection />
      <ServiceDueSection />
      <LastSessionSection />
      <InstallOfferNotice />
      <HomeLevelCard />
      <NextGoalSection />
      <RecentRecordsSection />
      <TopRecommendationSection />
      {!wasCodeUsed && <RecoveryOfferNotice />}
    </Screen>
  );
}
