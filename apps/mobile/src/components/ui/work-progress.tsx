import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

interface Props {
  label: string;
  share: number;
  onCancel: () => void;
}

/** Takes the place of a footer's buttons while long work runs. */
export function WorkProgress({ label, share, onCancel }: Props) {
  const { t } = useTranslation();

  return (
    <View className="min-h-14 flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <Text weight="medium">{label}</Text>
        <ProgressBar {...{ share, label }} />
      </View>
      <Button
        variant="secondary"
        label={t('action.cancel')}
        onPress={onCancel}
      />
    </View>
  );
}
