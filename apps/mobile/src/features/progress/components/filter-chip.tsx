import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Chip } from '@/components/ui/chip';
import type { ChoiceProps } from '@/components/ui/choice.types';
import { SelectSheet } from '@/components/ui/select-field';

/** Names the current choice, and opens the others in a sheet. */
export function FilterChip<Value>(choice: ChoiceProps<Value>) {
  const [open, setOpen] = useState(false);
  const text = choice.options.find(
    ({ value }) => value === choice.value
  )?.label;

  return (
    <>
      <Chip
        icon={ChevronDown}
        label={text ?? choice.label}
        aria-label={`${choice.label}: ${text}`}
        onPress={() => setOpen(true)}
      />
      <SelectSheet {...choice} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
