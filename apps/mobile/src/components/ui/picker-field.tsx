import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import {
  getFieldClasses,
  FieldFrame,
  type FieldProps
} from '@/components/ui/field-frame';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';

export interface PickerFieldProps extends FieldProps {
  placeholder?: string;
  disabled?: boolean;
  testID?: string;
}

interface Props extends PickerFieldProps {
  text: string | undefined;
  icon: LucideIcon;
  onPress: () => void;
}

/** A field that opens a picker. Screen readers hear "label: value". */
export function PickerField({
  text,
  icon,
  placeholder,
  disabled,
  testID,
  onPress,
  ...field
}: Props) {
  const { t } = useTranslation();
  const shown = text ?? placeholder ?? t('word.choose');

  return (
    <FieldFrame {...field}>
      <Tappable
        aria-label={`${field.label}: ${shown}`}
        feedback="dim"
        className={getFieldClasses(field.error)}
        {...{ disabled, testID, onPress }}
      >
        <Text
          tone={text === undefined ? 'muted' : 'ink'}
          className="flex-1 py-3"
        >
          {shown}
        </Text>
        <Icon icon={icon} tone="muted" />
      </Tappable>
    </FieldFrame>
  );
}
