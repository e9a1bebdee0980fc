import { View } from 'react-native';
import { TextField } from '@/components/ui/text-field';
import { CalibreField } from '@/features/gear/components/calibre-field';
import { VelocityBadge } from '@/features/gear/components/velocity-badge';
import type { useAmmoForm } from '@/features/gear/hooks/use-ammo-form';
import { useGearText } from '@/features/gear/hooks/use-gear-text';

export function AmmoFields({ form }: { form: ReturnType<typeof useAmmoForm> }) {
  const { t, format, currencySign } = useGearText();

  return (
    <>
      <TextField
        label={t('name')}
        autoCorrect={false}
        {...form.field('name')}
      />
      <CalibreField label={t('calibre')} {...form.field('calibre')} />
      <View className="gap-2">
        <TextField
          label={t('ammo.velocity')}
          optional
          inputMode="decimal"
          unit={format.speedUnit}
          {...form.field('velocityMs')}
        />
        <VelocityBadge velocityMs={form.velocityMs} />
      </View>
      <TextField
        label={t('ammo.price')}
        hint={t('ammo.priceHint')}
        optional
        inputMode="decimal"
        unit={currencySign}
        {...form.field('pricePerRound')}
      />
    </>
  );
}
