import { getAmmoChoice, getStock } from '@shooting/domain/gear/lots';
import type { SessionGear } from '@shooting/domain/schemas/session.schema';
import { View } from 'react-native';
import { AmmoSelect } from '@/features/gear/components/ammo-select';
import { FirearmSelect } from '@/features/gear/components/firearm-select';
import { useAmmoChoices } from '@/features/gear/hooks/use-ammo-choices';
import { useGearText } from '@/features/gear/hooks/use-gear-text';

interface Props {
  value: SessionGear;
  /** Gets all four fields, with undefined for those that were cleared. */
  onChange: (gear: SessionGear) => void;
}

export function SessionGearFields({ value, onChange }: Props) {
  const { t, index, counted } = useGearText();
  const choices = useAmmoChoices(value);
  const { firearmId, ammoLotId, ammoProfileId, pricePerRound } = value;
  const ammoId = ammoLotId ?? ammoProfileId ?? null;
  const lot = index.purchases.get(ammoLotId ?? '');
  const stock = lot && getStock(index, lot);

  function chooseAmmo(id: string | null) {
    // Picking the same one again must not bring today's price to an old session.
    if (id !== ammoId || pricePerRound === undefined) {
      onChange({ firearmId, ...getAmmoChoice(index, id ?? undefined) });
    }
  }

  return (
    <View className="gap-4">
      <FirearmSelect
        label={t('firearm.one')}
        noneLabel={t('word.none')}
        value={firearmId ?? null}
        onChange={id =>
          onChange({
            firearmId: id ?? undefined,
            ammoLotId,
            ammoProfileId,
            pricePerRound
          })
        }
      />
      <AmmoSelect
        options={[...choices, { value: null, label: t('word.none') }]}
        value={ammoId}
        hint={
          stock === undefined
            ? undefined
            : stock > 0
              ? t('lot.left', counted(stock))
              : t('lot.empty')
        }
        onChange={chooseAmmo}
        onAdd={ammo =>
          onChange({
            firearmId,
            ammoLotId: undefined,
            ammoProfileId: ammo.id,
            pricePerRound: ammo.pricePerRound
          })
        }
      />
    </View>
  );
}
