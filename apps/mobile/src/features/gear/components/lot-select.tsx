import { getAmmoChoice } from '@shooting/domain/gear/lots';
import { getStock } from '@shooting/domain/gear/stock';
import type { AmmoChoice } from '@shooting/domain/schemas/session-ammo.schema';
import type { FieldProps } from '@/components/ui/field-frame';
import { AmmoSelect } from '@/features/gear/components/ammo-select';
import { useAmmoChoices } from '@/features/gear/hooks/use-ammo-choices';
import { useGearText } from '@/features/gear/hooks/use-gear-text';

interface Props extends Pick<FieldProps, 'error' | 'attention'> {
  firearmId: string | undefined;
  value: AmmoChoice;
  /** Gets all three fields, with undefined for those that were cleared. */
  onChange: (choice: AmmoChoice) => void;
}

/** Picks the lot or the profile that rounds are fired from. */
export function LotSelect({ firearmId, value, onChange, ...frame }: Props) {
  const { t, index, today, counted } = useGearText();
  const choices = useAmmoChoices({ ...value, firearmId });
  const ammoId = value.ammoLotId ?? value.ammoProfileId ?? null;
  const lot = index.purchases.get(value.ammoLotId ?? '');
  const stock = lot ? getStock(index, lot, today) : 0;

  function choose(id: string | null) {
    // Picking the same one again must not bring today's price to an old session.
    if (id !== ammoId || value.pricePerRound === undefined) {
      onChange(getAmmoChoice(index, id ?? undefined));
    }
  }

  return (
    <AmmoSelect
      {...frame}
      options={[...choices, { value: null, label: t('word.none') }]}
      value={ammoId}
      hint={lot && (stock > 0 ? t('lot.left', counted(stock)) : t('lot.empty'))}
      onChange={choose}
      onAdd={({ id, pricePerRound }) =>
        onChange({ ammoLotId: undefined, ammoProfileId: id, pricePerRound })
      }
    />
  );
}
