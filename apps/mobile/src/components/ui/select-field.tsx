import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '@/components/ui/choice-row';
import type { Choice, ChoiceProps } from '@/components/ui/choice.types';
import { ListRow } from '@/components/ui/list-row';
import {
  PickerField,
  type PickerFieldProps
} from '@/components/ui/picker-field';
import { ListSheet, Sheet } from '@/components/ui/sheet';

const MAX_UNVIRTUALISED = 30;

interface SelectSheetProps<Value> extends ChoiceProps<Value> {
  open: boolean;
  onClose: () => void;
}

export function SelectSheet<Value>({
  label,
  options,
  value,
  onChange,
  ...sheet
}: SelectSheetProps<Value>) {
  const getKey = (option: Choice<Value>) => String(option.value);
  const row = (option: Choice<Value>): ReactNode => (
    <ChoiceRow
      key={getKey(option)}
      title={option.label}
      detail={option.detail}
      selected={option.value === value}
      onPress={() => {
        sheet.onClose();
        onChange(option.value);
      }}
    />
  );

  return options.length > MAX_UNVIRTUALISED ? (
    <ListSheet
      {...sheet}
      title={label}
      items={options}
      getKey={getKey}
      renderItem={row}
    />
  ) : (
    <Sheet {...sheet} title={label}>
      <View role="radiogroup" aria-label={label}>
        {options.map(row)}
      </View>
    </Sheet>
  );
}

function useSelect<Value>(choice: ChoiceProps<Value>) {
  const [open, setOpen] = useState(false);

  return {
    text: choice.options.find(({ value }) => value === choice.value)?.label,
    show: () => setOpen(true),
    sheet: (
      <SelectSheet {...choice} open={open} onClose={() => setOpen(false)} />
    )
  };
}

/** For "none", add an option whose value is null. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value> & PickerFieldProps) {
  const { text, show, sheet } = useSelect({
    label: field.label,
    options,
    value,
    onChange
  });

  return (
    <>
      <PickerField {...field} text={text} icon={ChevronDown} onPress={show} />
      {sheet}
    </>
  );
}

/** The same choice as a row of a `RowGroup`. */
export function SelectRow<Value>(choice: ChoiceProps<Value>) {
  const { text, show, sheet } = useSelect(choice);

  return (
    <>
      <ListRow title={choice.label} value={text} onPress={show} />
      {sheet}
    </>
  );
}
