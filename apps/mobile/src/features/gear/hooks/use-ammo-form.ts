import type { Ammo } from '@shooting/domain/gear/gear-records';
import { ammoSchema } from '@shooting/domain/schemas/ammo.schema';
import { useState } from 'react';
import { usePriceCorrection } from '@/features/gear/hooks/use-price-correction';
import { useFormat } from '@/lib/format/use-format';
import { checkAgainst } from '@/lib/forms/form-check';
import { fieldText, readFields } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { useRecordWrites } from '@/lib/records/use-record-writes';
import { useUserStore } from '@/store/use-account';

/** No price per round has thousands, so "1.250" is one and a quarter. */
const MAX_PRICE = 999;

export function useAmmoForm(
  ammo: Ammo | undefined,
  onSaved: (saved: Ammo) => void,
  startCalibre = ''
) {
  const format = useFormat();
  const store = useUserStore();
  const writes = useRecordWrites('ammo');
  const offerCorrection = usePriceCorrection();
  const [opened] = useState(ammo);
  const initial = {
    name: ammo?.name ?? '',
    calibre: ammo?.calibre ?? startCalibre,
    velocityMs: ammo?.velocityMs
      ? format.editable(ammo.velocityMs / format.msPerSpeedUnit, 1)
      : '',
    pricePerRound: fieldText(ammo?.pricePerRound)
  };

  function read(draft: typeof initial) {
    const fields = readFields(draft);
    const speed = fields.decimal('velocityMs');

    return {
      errors: fields.errors,
      candidate: {
        name: fields.text('name'),
        calibre: draft.calibre.trim(),
        // Left alone, the value is not worn down by converting it back and forth.
        velocityMs:
          draft.velocityMs === initial.velocityMs
            ? ammo?.velocityMs
            : speed && speed * format.msPerSpeedUnit,
        pricePerRound: fields.decimal('pricePerRound', MAX_PRICE)
      }
    };
  }

  const form = useForm({
    initial,
    check: draft => {
      const { candidate, errors } = read(draft);

      return checkAgainst(ammoSchema, candidate, errors);
    },
    async onSubmit(value) {
      const id = await writes.save(ammo, value);

      // The user may have kept another device's price instead.
      if (
        opened &&
        store.get('ammo', id)?.pricePerRound === value.pricePerRound
      ) {
        await offerCorrection(opened, value.pricePerRound);
      }

      onSaved({ ...value, id });
    }
  });

  return { ...form, velocityMs: read(form.draft).candidate.velocityMs };
}
