import type { ChoiceProps } from '@/components/ui/choice.types';
import type { FieldProps } from '@/components/ui/field-frame';
import { SelectField } from '@/components/ui/select-field';
import { useLicenceText } from '@/features/gear/hooks/use-licence-text';
import { useLicences } from '@/features/gear/hooks/use-licences';
import { filterPickable } from '@/lib/lists';

interface Props
  extends
    Pick<ChoiceProps<string | null>, 'value' | 'onChange'>,
    Pick<FieldProps, 'error' | 'attention'> {
  /** What choosing no licence means. */
  noneDetail?: string;
}

export function LicenceSelect({ noneDetail, ...field }: Props) {
  const { t, fullName, expiry } = useLicenceText();
  const licences = filterPickable(useLicences(), field.value);

  return licences.length === 0 && !field.value ? null : (
    <SelectField
      {...field}
      label={t('one')}
      placeholder={field.value ? t('word.unknown') : undefined}
      options={[
        ...licences.map(licence => ({
          value: licence.id,
          label: fullName(licence),
          detail: expiry(licence).date
        })),
        { value: null, label: t('none'), detail: noneDetail }
      ]}
    />
  );
}
