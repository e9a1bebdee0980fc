import { useState, type ReactNode, type Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { BareInput } from '@/components/styled/bare-input';
import {
  getFieldClasses,
  FieldFrame,
  type FieldProps
} from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';

export interface TextFieldProps
  extends
    FieldProps,
    Omit<TextInputProps, 'onChange' | 'onChangeText' | 'value'> {
  value: string;
  onChange: (text: string) => void;
  /** Shown after the text: mm, €. */
  unit?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Set `inputMode` ("decimal", "numeric", "email") for the right keypad. */
export function TextField({
  label,
  hint,
  error,
  optional,
  attention,
  className,
  unit,
  trailing,
  onChange,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);

  return (
    <FieldFrame {...{ label, hint, error, optional, attention, className }}>
      <View className={getFieldClasses(error, focused)}>
        <BareInput
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? hint}
          {...input}
          onChangeText={onChange}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {unit !== undefined && <Text tone="muted">{unit}</Text>}
        {trailing}
      </View>
    </FieldFrame>
  );
}
