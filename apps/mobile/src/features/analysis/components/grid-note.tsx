import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { chooseGridStepMm } from '@/features/analysis/target-viewport.utils';
import { useFormat } from '@/lib/format/use-format';

/** The scale of the grid that stands in for an unknown face. */
export function GridNote({ radiusMm }: { radiusMm: number }) {
  const { t } = useTranslation('analysis');
  const format = useFormat();

  return (
    <Text variant="small" tone="muted">
      {t('target.gridStep', {
        step: format.length(chooseGridStepMm(radiusMm))
      })}
    </Text>
  );
}
