import type { ShotStep } from '@shooting/domain/analysis/shot-steps';
import { hasPosition } from '@shooting/domain/sessions/shot';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CloseButton, IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TargetCanvas } from '@/features/analysis/components/target-canvas';
import { HitMarks } from '@/features/analysis/components/target-marks';
import type { TargetSelection } from '@/features/analysis/hooks/use-target-selection';
import { getInnerTenSign } from '@/features/analysis/score-text.utils';
import { fitViewRadius } from '@/features/analysis/target-viewport.utils';
import { useFormat } from '@/lib/format/use-format';
import { haptic } from '@/platform/haptics';

interface Props {
  selection: TargetSelection;
  step: ShotStep;
  gaugeMm: number;
}

/** The chosen shot, with a small target of its own so that it shows wherever the screen is scrolled to. */
export function ShotStepper({ selection, step, gaugeMm }: Props) {
  const { t } = useTranslation('analysis');
  const format = useFormat();
  const { steps, face, seriesNumbers, chooseShot } = selection;
  const { shot, number, seriesAt, secondsSinceLast } = step;
  const title = t('shot.numberOf', { number, total: steps.length });
  const value = `${format.number(shot.value, shot.hasDecimal ? 1 : 0)}${shot.isX ? ` ${getInnerTenSign(Math.floor(shot.value))}` : ''}`;
  const facts = [
    selection.isSighting
      ? t('shot.sighter')
      : t('target.seriesNumber', { number: seriesNumbers[seriesAt] }),
    secondsSinceLast !== null &&
      t('shot.sinceLast', { seconds: format.number(secondsSinceLast, 1) })
  ];
  const goTo = (other: ShotStep | undefined) => ({
    variant: 'secondary' as const,
    className: 'w-auto flex-1',
    disabled: !other,
    onPress() {
      haptic('selection');
      chooseShot(other?.shot.place ?? null);
    }
  });

  return (
    <View testID="shot-stepper" className="flex-row items-center gap-3">
      {hasPosition(shot) && (
        <View className="w-26">
          <TargetCanvas
            face={face}
            radiusMm={fitViewRadius(face, [shot], gaugeMm)}
            label={title}
          >
            {viewport => <HitMarks {...{ viewport, gaugeMm }} hits={[shot]} />}
          </TargetCanvas>
        </View>
      )}
      <View className="flex-1 gap-2">
        <View>
          <Text
            variant="subhead"
            weight="semibold"
            numeric
            aria-live="polite"
            testID="chosen-shot"
          >{`${value} · ${title}`}</Text>
          <Text variant="small" tone="muted" numeric>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View className="flex-row gap-2">
          <IconButton
            repeats
            {...goTo(steps[number - 2])}
            icon={ChevronLeft}
            label={t('shot.previous')}
          />
          <IconButton
            repeats
            {...goTo(steps[number])}
            icon={ChevronRight}
            label={t('shot.next')}
          />
          <CloseButton onPress={() => chooseShot(null)} />
        </View>
      </View>
    </View>
  );
}
