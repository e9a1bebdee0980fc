import type {
  Purchase,
  StockCorrection
} from '@shooting/domain/gear/gear-records';
import { listCorrections } from '@shooting/domain/gear/stock';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { IconButton } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { FoldedRows } from '@/components/ui/folded-rows';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { SheetForm } from '@/components/ui/sheet-form';
import { TextField } from '@/components/ui/text-field';
import { MomentField } from '@/features/gear/components/moment-field';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useStockCountForm } from '@/features/gear/hooks/use-stock-count-form';
import { attempt } from '@/lib/actions';
import { replaceItem, reversed } from '@/lib/lists';
import { useRecordWrites } from '@/lib/records/use-record-writes';

function StockCount({ lot, onClose }: { lot: Purchase; onClose: () => void }) {
  const { t, today } = useGearText();
  const { form, sessions, time } = useStockCountForm(lot, onClose);

  return (
    <SheetForm form={form} onCancel={onClose}>
      <TextField
        label={t('lot.counted')}
        hint={t('lot.countHint')}
        inputMode="numeric"
        selectTextOnFocus
        {...form.field('counted')}
      />
      <DateField
        label={t('word.date')}
        min={lot.date}
        max={today}
        {...form.field('date')}
        onChange={date => form.update({ date, time: undefined })}
      />
      <MomentField sessions={sessions} {...form.field('time')} value={time} />
    </SheetForm>
  );
}

export function StockSection({ lot }: { lot: Purchase }) {
  const { t, index, format } = useGearText();
  const writes = useRecordWrites('purchases');
  const [counting, setCounting] = useState(false);
  const close = () => setCounting(false);
  const remove = (correction: StockCorrection) =>
    attempt(() =>
      writes.edit(
        lot,
        { corrections: replaceItem(lot.corrections, correction) },
        t('record.deleted')
      )
    );

  return (
    <Section
      title={t('lot.corrections')}
      action={{ label: t('lot.count'), onPress: () => setCounting(true) }}
    >
      <FoldedRows
        items={reversed(listCorrections(index, lot.id))}
        empty={t('lot.noCorrections')}
      >
        {({ correction, difference }, place) => (
          <ListRow
            key={place}
            title={
              correction.counted === undefined
                ? t('lot.adjustment')
                : t('lot.wasCounted', {
                    amount: format.number(correction.counted)
                  })
            }
            detail={format.day(correction.date)}
            value={format.signed(difference)}
            trailing={
              <IconButton
                icon={Trash}
                tone="muted"
                label={t('lot.removeCorrection', {
                  date: format.day(correction.date)
                })}
                onPress={() => remove(correction)}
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
