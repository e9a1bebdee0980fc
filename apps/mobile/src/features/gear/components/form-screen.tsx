import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FormFooter } from '@/components/ui/form-footer';
import { Screen } from '@/components/ui/screen';
import type { GearKind } from '@/features/gear/gear.constants';
import { useGearWrites } from '@/features/gear/hooks/use-gear-writes';
import { useHeaderTitle, useAppNavigation } from '@/lib/use-app-navigation';

interface FormControls {
  submit: () => void;
  busy: boolean;
  allowLeaving: (mayLeave: boolean) => void;
}

interface Props {
  /** In place of the route's title. */
  title?: string;
  form: FormControls;
  /** For a log entry, which has no screen of its own to delete it from. */
  deletes?: { kind: GearKind; id: string };
  children: ReactNode;
}

function DeleteButton({
  kind,
  id,
  form
}: {
  kind: GearKind;
  id: string;
  form: FormControls;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useGearWrites(kind);

  async function remove() {
    if (await writes.remove(id)) {
      form.allowLeaving(true);
      navigation.goBack();
    }
  }

  return (
    <Button
      variant="danger"
      icon={Trash}
      label={t('action.delete')}
      onPress={remove}
    />
  );
}

export function FormScreen({ title, form, deletes, children }: Props) {
  const navigation = useAppNavigation();

  useHeaderTitle(title);

  return (
    <Screen
      className="gap-5"
      footer={
        <FormFooter
          onCancel={() => navigation.goBack()}
          onSave={form.submit}
          busy={form.busy}
        />
      }
    >
      {children}
      {deletes && <DeleteButton {...deletes} form={form} />}
    </Screen>
  );
}
