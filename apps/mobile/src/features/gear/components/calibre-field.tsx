import { SuggestField } from '@/components/ui/suggest-field';
import type { TextFieldProps } from '@/components/ui/text-field';
import { useFormat } from '@/lib/format/use-format';

const COMMON_CARTRIDGES = [
  '.22 LR',
  '.32 S&W Long',
  '.38 Special',
  '9 mm',
  '.223 Rem',
  '.308 Win'
];

export function CalibreField({
  cartridgesOnly = false,
  ...field
}: TextFieldProps & { cartridgesOnly?: boolean }) {
  const pellet = `${useFormat().editable(4.5)} mm`;

  return (
    <SuggestField
      suggestions={
        cartridgesOnly ? COMMON_CARTRIDGES : [pellet, ...COMMON_CARTRIDGES]
      }
      {...field}
    />
  );
}
