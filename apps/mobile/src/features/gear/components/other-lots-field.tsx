import {
  MAX_OTHER_LOTS,
  otherLotSchema,
  type AmmoChoice,
  type OtherLot
} from '@shooting/domain/schemas/session-ammo.schema';
import { xor } from 'es-toolkit/array/xor';
import { range } from 'es-toolkit/math';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { FieldFrame } from '@/components/ui/field-frame';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Segments } from '@/components/ui/segments';
import { Sheet } from '@/components/ui/sheet';
import { SheetForm } from '@/components/ui/sheet-form';
import { TextField } from '@/components/ui/text-field';
import { LotSelect } from '@/features/gear/components/lot-select';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { checkAgainst } from '@/lib/forms/form-check';
import { fieldText, readFields } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { withItem } from '@/lib/lists';

interface Props {
  firearmId: string | undefined;
  seriesCount: number;
  value: OtherLot[];
  onChange: (lots: OtherLot[]) => void;
}

interface EditorProps extends Props {
  /** Undefined adds one. */
  place: number | undefined;
  onClose: () => void;
}

function OtherLotEditor({
  firearmId,
  seriesCount,
  value,
  onChange,
  place,
  onClose
}: EditorProps) {
  const { t } = useTranslation('gear');
  const edited = value[place ?? -1];
  const { rounds, series, ...ammo }: OtherLot = edited ?? {};
  const taken = value.flatMap(each =>
    each === edited ? [] : (each.series ?? [])
  );
  const free = range(1, Math.max(seriesCount, ...(series ?? [])) + 1).filter(
    number => !taken.includes(number)
  );

  function finish(lot?: OtherLot) {
    onChange(withItem(value, place, lot));
    onClose();
  }

  const form = useForm({
    initial: {
      ammo: ammo as AmmoChoice,
      isBySeries: free.length > 0 && !(edited ?? value[0])?.rounds,
      series: series ?? [],
      rounds: fieldText(rounds)
    },
    check: draft => {
      const fields = readFields(draft);
      const part = draft.isBySeries
        ? { series: draft.series }
        : { rounds: fields.whole('rounds') };
      const requireIf = (isMissing: boolean) =>
        isMissing ? t('invalid.required') : undefined;

      return checkAgainst(
        otherLotSchema,
        { ...draft.ammo, ...part },
        {
          ammo: requireIf(!draft.ammo.ammoLotId && !draft.ammo.ammoProfileId),
          series:
            part.series?.length === 0 ? t('split.needsSeries') : undefined,
          rounds: requireIf(!draft.isBySeries && !fields.text('rounds')),
          ...fields.errors
        }
      );
    },
    onSubmit: lot => finish(lot)
  });
  const {
    value: chosen,
    onChange: choose,
    ...seriesFrame
  } = form.field('series');

  return (
    <SheetForm
      form={form}
      saveLabel={t('action.done')}
      onCancel={onClose}
      onDelete={edited && finish}
    >
      <LotSelect firearmId={firearmId} {...form.field('ammo')} />
      {free.length > 0 && (
        <Segments
          label={t('split.by')}
          options={[
            { value: true, label: t('split.bySeries') },
            { value: false, label: t('split.byRounds') }
          ]}
          {...form.field('isBySeries')}
        />
      )}
      {form.draft.isBySeries ? (
        <FieldFrame label={t('split.series')} {...seriesFrame}>
          <View className="flex-row flex-wrap gap-x-2">
            {free.map(number => (
              <Chip
                key={number}
                label={String(number)}
                aria-label={t('split.seriesList', { count: 1, list: number })}
                selected={chosen.includes(number)}
                onPress={() =>
                  choose(xor(chosen, [number]).sort((a, b) => a - b))
                }
              />
            ))}
          </View>
        </FieldFrame>
      ) : (
        <TextField
          label={t('split.rounds')}
          hint={t('split.roundsHint')}
          inputMode="numeric"
          {...form.field('rounds')}
        />
      )}
    </SheetForm>
  );
}

/** The parts of a session that were fired with other ammunition than its main one. */
export function OtherLotsField(props: Props) {
  const { t, counted, choiceName } = useGearText();
  const [editing, setEditing] = useState<{ place?: number }>();
  const close = () => setEditing(undefined);
  const { value } = props;

  return (
    <>
      {value.length > 0 && (
        <FieldFrame label={t('split.title')} hint={t('split.hint')}>
          <RowGroup>
            {value.map(({ series, rounds = 0, ...ammo }, place) => (
              <ListRow
                key={place}
                title={choiceName(ammo)}
                detail={
                  series
                    ? t('split.seriesList', {
                        count: series.length,
                        list: series.join(', ')
                      })
                    : t('rounds', counted(rounds))
                }
                onPress={() => setEditing({ place })}
              />
            ))}
          </RowGroup>
        </FieldFrame>
      )}
      {value.length < MAX_OTHER_LOTS && (
        <Button
          variant="ghost"
          icon={Plus}
          label={t('split.add')}
          className="-my-2 -ml-2 self-start px-2"
          onPress={() => setEditing({})}
        />
      )}
      <Sheet
        open={editing !== undefined}
        onClose={close}
        title={t('split.one')}
      >
        <OtherLotEditor {...props} place={editing?.place} onClose={close} />
      </Sheet>
    </>
  );
}
