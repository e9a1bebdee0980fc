import { SideBySide } from '@/components/ui/side-by-side';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

/** Whole numbers that are read together, such as a quantity and its period. */
export function CountFields({
  fields
}: {
  fields: (TextFieldProps | false)[];
}) {
  return (
    <SideBySide stacks>
      {fields.map(
        field =>
          field && (
            <TextField key={field.label} inputMode="numeric" {...field} />
          )
      )}
    </SideBySide>
  );
}
