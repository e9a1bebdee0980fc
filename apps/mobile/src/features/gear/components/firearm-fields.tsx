import { useTranslation } from 'react-i18next';
import { SuggestField } from '@/components/ui/suggest-field';
import { TextField } from '@/components/ui/text-field';
import { CalibreField } from '@/features/gear/components/calibre-field';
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
      <TextField
        label={t('name')}
        autoCorrect={false}
        {...form.field('name')}
      />
      <CalibreField label={t('calibre')} {...form.field('calibre')} />
      <SuggestField
        label={t('firearm.type')}
        suggestions={TYPES.map(type => t(`firearm.types.${type}`))}
        {...form.field('type')}
      />
    </>
  );
}
