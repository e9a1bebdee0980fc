import { countSeriesInUse } from '@shooting/domain/entry/session-draft';
import {
  countSeriesBegun,
  findSeriesToEnter,
  getShownSeconds,
  type TimerReading
} from '@shooting/domain/timer/run';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';
import { TimerSheetView } from '@/features/entry';
import type { TimerControls } from '@/features/timer/hooks/use-timer-controls';
import { formatClock } from '@/features/timer/timer.utils';

interface Props {
  reading: TimerReading;
  controls: TimerControls;
  onShowDial: () => void;
}

export function TimerScoresSection({ reading, controls, onShowDial }: Props) {
  const { t } = useTranslation('timer');
  const { sheet } = controls;
  const { status, step } = reading;
  const isFinished = status === 'finished';
  const fired = countSeriesBegun(reading);
  // A run that was stopped early did not reach its last series.
  const [entered] = useState(() =>
    countSeriesInUse(sheet.entry.store.getState().draft.scores)
  );
  const from = isFinished
    ? Math.max(0, entered - 1)
    : findSeriesToEnter(reading);

  return (
    <TimerSheetView {...{ sheet, from, fired }}>
      <Text variant="subhead" weight="semibold" numeric className="text-center">
        {isFinished
          ? t('alert.finished')
          : `${t(`call.${step.call}`)} · ${formatClock(getShownSeconds(reading))}`}
      </Text>
      <SideBySide>
        <Button
          variant="secondary"
          icon={Timer}
          label={t('route.timer')}
          className="px-2"
          onPress={onShowDial}
        />
        {isFinished ? (
          <Button
            label={t(sheet.hasScores ? 'saveSession' : 'action.done')}
            onPress={controls.close}
          />
        ) : (
          <Button
            variant="secondary"
            icon={SkipForward}
            label={t(Number.isFinite(step.durationMs) ? 'skip' : 'endSeries')}
            className="px-2"
            onPress={controls.skip}
          />
        )}
      </SideBySide>
    </TimerSheetView>
  );
}
