import { useTranslation } from 'react-i18next';
import type { ChoiceProps } from '@/components/ui/choice.types';
import { SelectField } from '@/components/ui/select-field';
import { useNewDiscipline } from '@/features/import/hooks/use-new-discipline';

const NEW = 'new';

interface Props extends ChoiceProps<string | null> {
  hint?: string;
  attention: number;
}

/** A discipline that must be chosen, or made on the spot, before the import. */
export function DisciplineSelect({ options, onChange, ...field }: Props) {
  const { t } = useTranslation('imports');
  const create = useNewDiscipline(onChange);

  return (
    <SelectField
      {...field}
      options={[{ value: NEW, label: t('card.newDiscipline') }, ...options]}
      error={
        field.value === undefined && field.attention > 0
          ? t('card.needsDiscipline')
          : undefined
      }
      attention={field.value === undefined ? field.attention : 0}
      onChange={code => (code === NEW ? create() : onChange(code))}
    />
  );
}
