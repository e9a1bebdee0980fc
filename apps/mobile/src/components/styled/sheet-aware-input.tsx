import {
  BottomSheetTextInput,
  useBottomSheetInternal
} from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** In a sheet it keeps clear of the keyboard. */
export function SheetAwareInput(
  props: TextInputProps & { ref?: Ref<TextInput> }
) {
  const Input = useBottomSheetInternal(true)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;

  return <Input {...props} />;
}
