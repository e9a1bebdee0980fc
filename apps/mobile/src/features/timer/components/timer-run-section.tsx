import { countSeriesBegun, type TimerRun } from '@shooting/domain/timer/run';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';
import { TimerDial } from '@/features/timer/components/timer-dial';
import { TimerScoresSection } from '@/features/timer/components/timer-scores-section';
import { useTimerControls } from '@/features/timer/hooks/use-timer-controls';
import { useTimerReading } from '@/features/timer/hooks/use-timer-reading';
import { formatClock, describeSeries } from '@/features/timer/timer.utils';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useCrowded } from '@/theme/use-crowded';

export function TimerRunSection({ run }: { run: TimerRun }) {
  const { t } = useTranslation('timer');
  const controls = useTimerControls(run);
  const crowded = useCrowded();
  const reading = useTimerReading(run);
  const { status, step, nextStep, seriesCount } = reading;
  const isFinished = status === 'finished';
  const countsUp = !Number.isFinite(step.durationMs);
  const names = useDisciplineNames();
  // The shooter's choice between dial and keypad lasts for one step.
  const moment = isFinished ? 'end' : step.index;
  const [flippedAt, flipAt] = useState<typeof moment>();
  const isScoringTime =
    isFinished || (step.call === 'unload' && !step.isSighting);
  const flip = () => flipAt(flippedAt === moment ? undefined : moment);
  const main = {
    running: { label: t('pause'), icon: Pause, onPress: controls.pause },
    paused: { label: t('resume'), icon: Play, onPress: controls.resume },
    finished: {
      label: t(controls.sheet.hasScores ? 'saveSession' : 'action.done'),
      onPress: controls.close
    }
  }[status];

  if (isScoringTime !== (flippedAt === moment)) {
    return (
      <TimerScoresSection
        key={moment}
        {...{ reading, controls }}
        onShowDial={flip}
      />
    );
  }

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
            {isFinished && controls.sheet.hasScores && (
              <Button
                variant="danger"
                size="large"
                label={t('discard.confirm')}
                className="px-2"
                onPress={controls.discard}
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
          {names.discipline(run.discipline.code)}
        </Text>
        <Text
          variant="heading"
          numeric
          headingLevel={2}
          className="text-center"
        >
          {describeSeries(t, step, seriesCount)}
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
              time: formatClock(nextStep.durationMs / 1000)
            })}
          </Text>
        )}
      </View>
      {countSeriesBegun(reading) > 0 && (
        <Button
          variant="ghost"
          icon={Grid3x3}
          label={t('enterScores')}
          onPress={flip}
        />
      )}
    </Screen>
  );
}
