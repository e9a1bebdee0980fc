import {
  percentOfSoundSpeed,
  getVelocityBand
} from '@shooting/domain/gear/velocity';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/lib/format/use-format';

const TONES = {
  subsonic: 'success',
  transonic: 'warning',
  supersonic: 'info'
} as const;

export function VelocityBadge({
  velocityMs
}: {
  velocityMs: number | undefined;
}) {
  const { t } = useTranslation('gear');
  const format = useFormat();

  if (velocityMs === undefined || velocityMs <= 0) {
    return null;
  }

  const band = getVelocityBand(velocityMs);

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Badge label={t(`ammo.band.${band}`)} tone={TONES[band]} />
      <Text variant="small" tone="muted" className="shrink">
        {t('ammo.ofSound', {
          percent: format.percent(percentOfSoundSpeed(velocityMs) / 100)
        })}
      </Text>
    </View>
  );
}
