import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** Shows which way the sight correction takes as up. It lies in a corner, clear of the rings. */
export function TopMark() {
  const { t } = useTranslation('scan');

  return (
    <View
      className="absolute top-2 left-2 flex-row items-center gap-1 rounded-full bg-card py-1 pr-2.5 pl-1.5"
      style={{ pointerEvents: 'none' }}
    >
      <Icon icon={ArrowUp} size={14} />
      <Text variant="caption">{t('top')}</Text>
    </View>
  );
}
