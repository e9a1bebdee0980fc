import type { Ammo } from '@shooting/domain/gear/gear-records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChoiceProps } from '@/components/ui/choice.types';
import type { PickerFieldProps } from '@/components/ui/picker-field';
import { SelectField } from '@/components/ui/select-field';
import { Sheet } from '@/components/ui/sheet';
import { SheetForm } from '@/components/ui/sheet-form';
import { AmmoFields } from '@/features/gear/components/ammo-fields';
import { ADD_NEW } from '@/features/gear/gear.constants';
import { useAmmoForm } from '@/features/gear/hooks/use-ammo-form';

interface Props extends Omit<
  ChoiceProps<string | null> & PickerFieldProps,
  'label'
> {
  /** With nothing chosen, it starts by adding a profile of this calibre. */
  calibre?: string;
  onAdd: (ammo: Ammo) => void;
}

function NewAmmo({
  calibre,
  onAdd,
  onClose
}: Pick<Props, 'calibre' | 'onAdd'> & { onClose: () => void }) {
  const form = useAmmoForm(
    undefined,
    ammo => {
      onClose();
      onAdd(ammo);
    },
    calibre
  );

  return (
    <SheetForm form={form} onCancel={onClose}>
      <AmmoFields form={form} />
    </SheetForm>
  );
}

/** A picker that can also add a profile without leaving the form around it. */
export function AmmoSelect({
  options,
  calibre,
  onChange,
  onAdd,
  ...field
}: Props) {
  const { t } = useTranslation('gear');
  const [adding, setAdding] = useState(Boolean(calibre) && !field.value);
  const close = () => setAdding(false);

  return (
    <>
      <SelectField
        {...field}
        label={t('ammo.one')}
        options={[...options, { value: ADD_NEW, label: t('ammo.add') }]}
        onChange={value =>
          value === ADD_NEW ? setAdding(true) : onChange(value)
        }
      />
      <Sheet open={adding} onClose={close} title={t('ammo.add')}>
        <NewAmmo calibre={calibre} onAdd={onAdd} onClose={close} />
      </Sheet>
    </>
  );
}
