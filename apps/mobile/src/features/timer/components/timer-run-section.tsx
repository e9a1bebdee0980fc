import { TIMER_PRESETS } from '@shooting/domain/timer/presets';
import type { TimerRun } from '@shooting/domain/timer/run';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';
import { TimerDial } from '@/features/timer/components/timer-dial';
import { useTimerControls } from '@/features/timer/hooks/use-timer-controls';
import { useTimerReading } from '@/features/timer/hooks/use-timer-reading';
import { clockText, seriesText } from '@/features/timer/timer.utils';
import { useCrowded } from '@/theme/use-crowded';

export function TimerRunSection({ run }: { run: TimerRun }) {
  const { t } = useTranslation('timer');
  const controls = useTimerControls(run);
  const crowded = useCrowded();
  const reading = useTimerReading(run);
  const { status, step, nextStep, seriesCount } = reading;
  const isFinished = status === 'finished';
  const countsUp = !Number.isFinite(step.durationMs);
  const main = {
    running: { label: t('pause'), icon: Pause, onPress: controls.pause },
    paused: { label: t('resume'), icon: Play, onPress: controls.resume },
    finished: { label: t('action.done'), onPress: controls.close }
  }[status];

  return (
    <Screen
      className="items-center justify-center gap-4 py-4"
      footer={
        <>
          <SideBySide>
            <Button
              variant="secondary"
              icon={RotateCcw}
              label={t('repeat')}
              className="px-2"
              onPress={controls.repeat}
            />
            {!isFinished && (
              <Button
                variant="secondary"
                icon={SkipForward}
                label={t(countsUp ? 'endSeries' : 'skip')}
                className="px-2"
                onPress={controls.skip}
              />
            )}
          </SideBySide>
          <SideBySide>
            {!isFinished && (
              <Button
                variant="danger"
                size="large"
                label={t('stop')}
                className="px-2"
                onPress={controls.stop}
              />
            )}
            {/* An icon would push Resume onto a line of its own, and move the other buttons. */}
            <Button
              {...main}
              {...(crowded && { icon: undefined })}
              size="large"
              className="px-2"
            />
          </SideBySide>
        </>
      }
    >
      <View className="items-center gap-1">
        <Text tone="muted" className="text-center">
          {t(`discipline.${TIMER_PRESETS[run.presetId].disciplineCode}`)}
        </Text>
        <Text
          variant="heading"
          numeric
          headingLevel={2}
          className="text-center"
        >
          {seriesText(t, run.presetId, step, seriesCount)}
        </Text>
      </View>
      <TimerDial reading={reading} />
      <View className="min-h-12 items-center gap-1">
        <Text variant="subhead" className="text-center">
          {t(`call.${isFinished ? 'unload' : step.call}`)}
          {!isFinished &&
            step.shotNo !== undefined &&
            ` · ${t('shot', { shot: step.shotNo })}`}
        </Text>
        {nextStep && !countsUp && (
          <Text variant="small" tone="muted" numeric className="text-center">
            {t('next', {
              call: t(`call.${nextStep.call}`),
              time: clockText(nextStep.durationMs / 1000)
            })}
          </Text>
        )}
      </View>
    </Screen>
  );
}
