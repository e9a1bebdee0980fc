import type { Ammo } from '@shooting/domain/gear/gear-book';
import { useTranslation } from 'react-i18next';
import { AmmoFields } from '@/features/gear/components/ammo-fields';
import { FormScreen } from '@/features/gear/components/form-screen';
import { FormGate } from '@/features/gear/components/record-gate';
import { useAfterSave } from '@/features/gear/hooks/use-after-save';
import { useAmmoForm } from '@/features/gear/hooks/use-ammo-form';

function AmmoForm({ ammo }: { ammo: Ammo | undefined }) {
  const { t } = useTranslation('gear');
  const afterSave = useAfterSave('AmmoDetail', ammo);
  const form = useAmmoForm(ammo, saved => afterSave(saved.id));

  return (
    <FormScreen title={ammo && t('ammo.edit')} form={form}>
      <AmmoFields form={form} />
    </FormScreen>
  );
}

export function AmmoFormScreen({ id }: { id?: string }) {
  return (
    <FormGate kind="ammo" id={id}>
      {ammo => <AmmoForm ammo={ammo} />}
    </FormGate>
  );
}
