import type { Kind } from '@shooting/domain/schemas/kinds';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FormFooter } from '@/components/ui/form-footer';
import { Screen } from '@/components/ui/screen';
import { useRecordWrites } from '@/lib/records/use-record-writes';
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
  deletes?: { kind: Kind; id: string };
  children: ReactNode;
}

function DeleteButton({
  kind,
  id,
  form
}: {
  kind: Kind;
  id: string;
  form: FormControls;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const writes = useRecordWrites(kind);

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
