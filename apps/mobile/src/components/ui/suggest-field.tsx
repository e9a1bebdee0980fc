import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow } from '@/components/ui/chip';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

/** Free text, with common answers a tap away. */
export function SuggestField({
  suggestions,
  ...field
}: TextFieldProps & { suggestions: readonly string[] }) {
  const { t } = useTranslation();

  return (
    <View className="gap-1">
      <TextField autoCorrect={false} {...field} />
      {suggestions.length > 0 && (
        <ChipRow
          label={t('word.suggestions', { field: field.label })}
          options={[...new Set(suggestions)].map(value => ({
            value,
            label: field.unit ? `${value} ${field.unit}` : value
          }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </View>
  );
}
