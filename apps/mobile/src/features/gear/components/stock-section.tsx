import type { Purchase } from '@shooting/domain/gear/gear-records';
import { getStock, withCountedStock } from '@shooting/domain/gear/lots';
import { count } from '@shooting/domain/schemas/fields';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { z } from 'zod';
import { IconButton } from '@/components/ui/button';
import { FoldedRows } from '@/components/ui/folded-rows';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { SheetForm } from '@/components/ui/sheet-form';
import { TextField } from '@/components/ui/text-field';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { attempt } from '@/lib/actions';
import { checkAgainst } from '@/lib/forms/form-check';
import { readFields, fieldText } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { withItem } from '@/lib/lists';
import { useRecordWrites } from '@/lib/records/use-record-writes';
import { useToday } from '@/lib/use-today';

const countSchema = z.object({ counted: count });

function StockCount({ lot, onClose }: { lot: Purchase; onClose: () => void }) {
  const { t, index } = useGearText();
  const today = useToday();
  const writes = useRecordWrites('purchases');
  const form = useForm({
    initial: { counted: fieldText(Math.max(0, getStock(index, lot))) },
    check: draft => {
      const fields = readFields(draft);

      return checkAgainst(
        countSchema,
        { counted: fields.whole('counted') },
        fields.errors
      );
    },
    async onSubmit({ counted }) {
      await writes.change(lot.id, {
        corrections: withCountedStock(index, lot, counted, today).corrections
      });
      onClose();
    }
  });

  return (
    <SheetForm form={form} onCancel={onClose}>
      <TextField
        label={t('lot.counted')}
        hint={t('lot.countHint')}
        inputMode="numeric"
        selectTextOnFocus
        {...form.field('counted')}
      />
    </SheetForm>
  );
}

export function StockSection({ lot }: { lot: Purchase }) {
  const { t, format } = useGearText();
  const writes = useRecordWrites('purchases');
  const [counting, setCounting] = useState(false);
  const close = () => setCounting(false);
  const remove = (place: number) =>
    attempt(() =>
      writes.change(
        lot.id,
        { corrections: withItem(lot.corrections, place) },
        t('record.deleted')
      )
    );

  return (
    <Section
      title={t('lot.corrections')}
      action={{ label: t('lot.count'), onPress: () => setCounting(true) }}
    >
      <FoldedRows items={lot.corrections ?? []} empty={t('lot.noCorrections')}>
        {({ date, rounds, counted }, place) => (
          <ListRow
            key={place}
            title={format.signed(rounds)}
            detail={[
              format.day(date),
              counted !== undefined &&
                t('lot.wasCounted', { amount: format.number(counted) })
            ]}
            trailing={
              <IconButton
                icon={Trash}
                tone="muted"
                label={t('lot.removeCorrection', { date: format.day(date) })}
                onPress={() => remove(place)}
              />
            }
          />
        )}
      </FoldedRows>
      <Sheet open={counting} onClose={close} title={t('lot.count')}>
        <StockCount lot={lot} onClose={close} />
      </Sheet>
    </Section>
  );
}
