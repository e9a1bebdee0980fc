import { getShownSeconds, type TimerReading } from '@shooting/domain/timer/run';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { TimerRing } from '@/features/timer/components/timer-ring';
import { formatClock } from '@/features/timer/timer.utils';
import type { Tone } from '@/theme/palette';
import { useColors } from '@/theme/use-theme';

/** The ring has a fixed size, so what is inside it cannot grow much. */
const MAX_FONT_SCALE = 1.3;

/** Red and green follow the range's lights. */
function getTone({ status, step }: TimerReading): Tone {
  if (status !== 'running') {
    return 'accent';
  }

  if (step.call === 'attention') {
    return 'danger';
  }

  return step.phase === 'fire' ? 'success' : 'info';
}

export function TimerDial({ reading }: { reading: TimerReading }) {
  const { t } = useTranslation('timer');
  const colors = useColors();
  const { status, step, stepLeftMs, totalElapsedMs } = reading;
  const tone = getTone(reading);
  const time = formatClock(getShownSeconds(reading));

  return (
    <TimerRing
      color={colors[tone]}
      leftMs={stepLeftMs}
      durationMs={step.durationMs}
      isRunning={status === 'running'}
    >
      <Text
        testID="timer-phase"
        aria-live="assertive"
        variant="subhead"
        weight="bold"
        tone={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="uppercase"
      >
        {t(status === 'running' ? `phase.${step.phase}` : `status.${status}`)}
      </Text>
      <Text
        testID="timer-time"
        role="timer"
        numeric
        variant="display"
        weight="semibold"
        maxFontSizeMultiplier={1}
        style={{ fontSize: time.length > 5 ? 58 : 72 }}
      >
        {time}
      </Text>
      <Text numeric tone="soft" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {status === 'finished'
          ? ' '
          : Number.isFinite(step.durationMs)
            ? t('outOf', { time: formatClock(step.durationMs / 1000) })
            : t('inAll', { time: formatClock(totalElapsedMs / 1000) })}
      </Text>
    </TimerRing>
  );
}
