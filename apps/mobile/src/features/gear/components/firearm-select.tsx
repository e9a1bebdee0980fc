import { useState } from 'react';
import type { ChoiceProps } from '@/components/ui/choice.types';
import type { PickerFieldProps } from '@/components/ui/picker-field';
import { SelectField } from '@/components/ui/select-field';
import { Sheet } from '@/components/ui/sheet';
import { SheetForm } from '@/components/ui/sheet-form';
import { FirearmFields } from '@/features/gear/components/firearm-fields';
import { ADD_NEW } from '@/features/gear/gear.constants';
import { useFirearmForm } from '@/features/gear/hooks/use-firearm-form';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { joinFacts } from '@/lib/format/join-facts';
import { listByName, filterPickable } from '@/lib/lists';

interface Props
  extends Omit<ChoiceProps<string | null>, 'options'>, PickerFieldProps {
  /** Offers the choice of no firearm, under this name. */
  noneLabel?: string;
  /** For a firearm that is added here. */
  licenceId?: string;
}

function NewFirearm({
  licenceId,
  onAdd,
  onClose
}: {
  licenceId: string | undefined;
  onAdd: (id: string) => void;
  onClose: () => void;
}) {
  const form = useFirearmForm(
    undefined,
    id => {
      onClose();
      onAdd(id);
    },
    licenceId
  );

  return (
    <SheetForm form={form} onCancel={onClose}>
      <FirearmFields form={form} />
    </SheetForm>
  );
}

/** A picker that can also add a firearm without leaving the form around it. */
export function FirearmSelect({
  noneLabel,
  licenceId,
  onChange,
  ...field
}: Props) {
  const { t, index } = useGearText();
  const [adding, setAdding] = useState(false);
  const close = () => setAdding(false);
  const options = [
    ...filterPickable(listByName(index.firearms), field.value).map(firearm => ({
      value: firearm.id,
      label: firearm.name,
      detail: joinFacts(firearm.calibre, firearm.type)
    })),
    ...(noneLabel ? [{ value: null, label: noneLabel }] : []),
    { value: ADD_NEW, label: t('firearm.add') }
  ];

  return (
    <>
      <SelectField
        {...field}
        placeholder={field.value ? t('firearm.unknown') : undefined}
        options={options}
        onChange={value =>
          value === ADD_NEW ? setAdding(true) : onChange(value)
        }
      />
      <Sheet open={adding} onClose={close} title={t('firearm.add')}>
        <NewFirearm licenceId={licenceId} onAdd={onChange} onClose={close} />
      </Sheet>
    </>
  );
}
