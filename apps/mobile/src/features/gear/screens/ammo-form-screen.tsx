import type { Ammo } from '@shooting/domain/gear/gear-records';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/records/form-screen';
import { FormGate } from '@/components/records/record-gate';
import { AmmoFields } from '@/features/gear/components/ammo-fields';
import { useAmmoForm } from '@/features/gear/hooks/use-ammo-form';
import { useAfterSave } from '@/lib/records/use-after-save';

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
