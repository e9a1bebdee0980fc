import { dateOfDayNumber, DAY_MS } from '@shooting/domain/dates/plain-date';
import { parseDate } from '@shooting/domain/dates/typed-date';
import { toAsciiDigits } from '@shooting/domain/numbers/typed-number';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarProps } from '@/components/styled/day-grid';
import { IconButton } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useFormat } from '@/lib/format/use-format';

/** Spells out what it has understood, since 11/05 is two different days. */
export function TypedDateField({
  min,
  max,
  onChange
}: Omit<CalendarProps, 'value'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const midnight = parseDate(toAsciiDigits(text), format.dateOrder);
  const day =
    midnight === undefined ? undefined : dateOfDayNumber(midnight / DAY_MS);

  function submit() {
    if (!day) {
      setError(
        t('calendar.notADate', { example: t(`calendar.${format.dateOrder}`) })
      );
    } else if (max && day > max) {
      setError(t('calendar.tooLate', { day: format.day(max) }));
    } else if (min && day < min) {
      setError(t('calendar.tooEarly', { day: format.day(min) }));
    } else {
      onChange(day);
    }
  }

  return (
    <TextField
      label={t('calendar.type')}
      placeholder={t(`calendar.${format.dateOrder}`)}
      hint={day && format.longDay(day)}
      error={error}
      keyboardType="numbers-and-punctuation"
      returnKeyType="done"
      value={text}
      onChange={typed => {
        setText(typed);
        setError(undefined);
      }}
      onSubmitEditing={submit}
      trailing={
        text !== '' && (
          <IconButton icon={Check} label={t('calendar.use')} onPress={submit} />
        )
      }
    />
  );
}
