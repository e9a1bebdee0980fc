import { useTranslation } from 'react-i18next';
import { NameAndCalibreFields } from '@/features/gear/components/name-and-calibre-fields';
import { SuggestField } from '@/features/gear/components/suggest-field';
import type { useFirearmForm } from '@/features/gear/hooks/use-firearm-form';

const TYPES = ['airPistol', 'airRifle', 'pistol', 'revolver', 'rifle'] as const;

/** The least that makes a firearm. */
export function FirearmFields({
  form
}: {
  form: ReturnType<typeof useFirearmForm>;
}) {
  const { t } = useTranslation('gear');

  return (
    <>
      <NameAndCalibreFields
        name={form.field('name')}
        calibre={form.field('calibre')}
      />
      <SuggestField
        label={t('firearm.type')}
        suggestions={TYPES.map(type => t(`firearm.types.${type}`))}
        {...form.field('type')}
      />
    </>
  );
}
