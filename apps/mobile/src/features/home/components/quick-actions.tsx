import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function QuickActions() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();

  return (
    <View className="gap-3">
      <Button
        size="large"
        icon={Plus}
        label={t('route.newSession')}
        onPress={() => navigation.navigate('SessionForm')}
      />
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          icon={Timer}
          label={t('route.timer')}
          className="flex-1"
          onPress={() => navigation.navigate('Timer')}
        />
        <Button
          variant="secondary"
          icon={ScanLine}
          label={t('route.scan')}
          className="flex-1"
          onPress={() => navigation.navigate('Scan')}
        />
      </View>
    </View>
  );
}
