import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { SideBySide } from '@/components/ui/side-by-side';

interface Props {
  onCancel: () => void;
  onSave: () => void;
  saveLabel?: string;
  busy?: boolean;
}

/** Cancel and Save, for a screen's `footer` or the end of a sheet. */
export function FormFooter({ onCancel, onSave, saveLabel, busy }: Props) {
  const { t } = useTranslation();

  return (
    <SideBySide>
      <Button
        variant="secondary"
        label={t('action.cancel')}
        onPress={() => onCancel()}
      />
      <Button
        label={saveLabel ?? t('action.save')}
        busy={busy}
        onPress={() => onSave()}
      />
    </SideBySide>
  );
}
