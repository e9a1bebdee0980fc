import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { SuggestField } from '@/features/gear/components/suggest-field';
import { COMMON_CALIBRES } from '@/features/gear/gear.constants';

type Field = Omit<TextFieldProps, 'label'>;

export function NameAndCalibreFields({
  name,
  calibre
}: {
  name: Field;
  calibre: Field;
}) {
  const { t } = useTranslation('gear');

  return (
    <>
      <TextField label={t('name')} autoCorrect={false} {...name} />
      <SuggestField
        label={t('calibre')}
        suggestions={COMMON_CALIBRES}
        {...calibre}
      />
    </>
  );
}
