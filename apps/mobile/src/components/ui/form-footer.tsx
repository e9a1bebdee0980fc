import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';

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
    <View className="flex-row gap-3">
      <Button
        variant="secondary"
        label={t('action.cancel')}
        className="flex-1"
        onPress={() => onCancel()}
      />
      <Button
        label={saveLabel ?? t('action.save')}
        busy={busy}
        className="flex-1"
        onPress={() => onSave()}
      />
    </View>
  );
}
