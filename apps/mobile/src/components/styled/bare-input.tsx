import type { Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { SheetAwareInput } from '@/components/styled/sheet-aware-input';
import { FONT_FAMILY } from '@/theme/fonts';
import { useColors } from '@/theme/use-theme';

/** A themed input with no frame. */
export function BareInput({
  style,
  ref,
  ...rest
}: TextInputProps & { ref?: Ref<TextInput> }) {
  const colors = useColors();

  return (
    <SheetAwareInput
      placeholderTextColor={colors.muted}
      selectionColor={colors.primary}
      maxFontSizeMultiplier={2}
      {...rest}
      ref={ref}
      style={[
        {
          flex: 1,
          minWidth: 0,
          minHeight: rest.multiline ? 96 : 46,
          paddingVertical: 12,
          paddingHorizontal: 0,
          textAlignVertical: rest.multiline ? 'top' : 'center',
          color: colors.ink,
          fontFamily: FONT_FAMILY.regular,
          // Below 16, Safari on a phone zooms the page on focus.
          fontSize: 16,
          outlineStyle: 'solid',
          outlineWidth: 0
        },
        style
      ]}
    />
  );
}
