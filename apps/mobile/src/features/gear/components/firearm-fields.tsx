import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/text-field';
import { SuggestField } from '@/features/gear/components/suggest-field';
import { COMMON_CALIBRES } from '@/features/gear/gear.constants';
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
      <SuggestField
        label={t('calibre')}
        suggestions={COMMON_CALIBRES}
        {...form.field('calibre')}
      />
      <SuggestField
        label={t('firearm.type')}
        suggestions={TYPES.map(type => t(`firearm.types.${type}`))}
        {...form.field('type')}
      />
    </>
  );
}
