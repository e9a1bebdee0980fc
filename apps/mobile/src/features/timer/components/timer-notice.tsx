import type { TimerRun } from '@shooting/domain/timer/run';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { NoticeLink } from '@/components/ui/notice';
import { useHasTimerDraft } from '@/features/entry';
import { useTimerReading } from '@/features/timer/hooks/use-timer-reading';
import { useTimerRun } from '@/features/timer/hooks/use-timer-run';
import { useAppNavigation } from '@/lib/use-app-navigation';

function RunNotice({ run }: { run: TimerRun }) {
  const { t } = useTranslation('timer');
  const navigation = useAppNavigation();
  const { status } = useTimerReading(run);
  const hasScores = useHasTimerDraft();

  return (
    (status !== 'finished' || hasScores) && (
      <NoticeLink
        icon={Timer}
        message={t(`underWay.${status}`)}
        onPress={() => navigation.navigate('Timer')}
      />
    )
  );
}

/** Tells where the signals come from once the user has left the timer's screen. */
export function TimerNotice() {
  const [run] = useTimerRun();

  return run && <RunNotice run={run} />;
}
