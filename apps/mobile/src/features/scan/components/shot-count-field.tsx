import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

interface Props {
  value: number;
  onChange: (value: number) => void;
}

const MAX_SHOTS = 60;

export function ShotCountField({ value, onChange }: Props) {
  const { t } = useTranslation('scan');

  return (
    <View className="flex-row items-center gap-2">
      <Text weight="medium" className="flex-1">
        {t('count.label')}
      </Text>
      <IconButton
        repeats
        variant="secondary"
        icon={Minus}
        label={t('count.fewer')}
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="subhead"
        numeric
        aria-live="polite"
        testID="scan-shot-count"
        className="min-w-8 text-center"
      >
        {value}
      </Text>
      <IconButton
        repeats
        variant="secondary"
        icon={Plus}
        label={t('count.more')}
        disabled={value >= MAX_SHOTS}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
