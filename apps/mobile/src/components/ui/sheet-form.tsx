import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FormFooter } from '@/components/ui/form-footer';

interface Props {
  form: { submit: () => void; busy: boolean };
  saveLabel?: string;
  onCancel: () => void;
  onDelete?: () => void;
  children: ReactNode;
}

/** A sheet's fields, followed by its buttons. */
export function SheetForm({ form, onDelete, children, ...footer }: Props) {
  const { t } = useTranslation();

  return (
    <>
      {children}
      {onDelete && (
        <Button
          variant="danger"
          icon={Trash}
          label={t('action.delete')}
          onPress={() => onDelete()}
        />
      )}
      <FormFooter {...footer} onSave={form.submit} busy={form.busy} />
    </>
  );
}
