import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import type { ChoiceProps } from '@/components/ui/choice.types';
import { SelectSheet } from '@/components/ui/select-field';

/** Names the current choice, and opens the others in a sheet. Null filters nothing. */
export function FilterChip<Value>({
  label,
  allLabel,
  options,
  value,
  onChange
}: ChoiceProps<Value | null> & { allLabel?: string }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  const all = allLabel ?? t('word.all');

  return (
    <>
      <Chip
        role="button"
        aria-label={`${label}: ${chosen?.label ?? all}`}
        label={chosen?.label ?? allLabel ?? label}
        icon={ChevronDown}
        selected={chosen !== undefined}
        onPress={() => setOpen(true)}
      />
      <SelectSheet
        {...{ label, onChange, open }}
        value={chosen?.value ?? null}
        options={[{ value: null, label: all }, ...options]}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
