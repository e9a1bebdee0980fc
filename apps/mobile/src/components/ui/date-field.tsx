import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DayGrid, type CalendarProps } from '@/components/styled/day-grid';
import { Button } from '@/components/ui/button';
import {
  PickerField,
  type PickerFieldProps
} from '@/components/ui/picker-field';
import { Sheet } from '@/components/ui/sheet';
import { TypedDateField } from '@/components/ui/typed-date-field';
import { useFormat } from '@/lib/format/use-format';

/** Holds a plain date (YYYY-MM-DD), or '' for none, which `optional` allows. */
export function DateField({
  value,
  onChange,
  min,
  max,
  ...field
}: CalendarProps & PickerFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);

  function choose(day: string) {
    setOpen(false);
    onChange(day);
  }

  return (
    <>
      <PickerField
        {...field}
        text={value ? format.day(value) : undefined}
        icon={CalendarDays}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={field.label}>
        <TypedDateField {...{ min, max }} onChange={choose} />
        <DayGrid {...{ value, min, max }} onChange={choose} />
        {field.optional && Boolean(value) && (
          <Button
            variant="secondary"
            label={t('action.clear')}
            onPress={() => choose('')}
          />
        )}
      </Sheet>
    </>
  );
}
