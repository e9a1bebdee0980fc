import { LICENSED_KINDS } from '@shooting/domain/schemas/firearm.schema';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/components/ui/chip';
import { FieldFrame } from '@/components/ui/field-frame';
import { SuggestField } from '@/components/ui/suggest-field';
import { TextField } from '@/components/ui/text-field';
import { CalibreField } from '@/features/gear/components/calibre-field';
import { LicenceSelect } from '@/features/gear/components/licence-select';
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
      {form.showsLicence && (
        <LicenceSelect {...form.field('licenceId')} value={form.licenceId} />
      )}
      {form.showsLicence &&
        form.draft.type !== '' &&
        (!form.kind || form.draft.kind) && (
          <FieldFrame
            label={t('firearm.kind')}
            hint={t('firearm.kindHint')}
            optional
          >
            <ChipRow
              wrap
              label={t('firearm.kind')}
              options={LICENSED_KINDS.map(value => ({
                value,
                label: t(`firearm.kinds.${value}`)
              }))}
              {...form.field('kind')}
            />
          </FieldFrame>
        )}
    </>
  );
}
