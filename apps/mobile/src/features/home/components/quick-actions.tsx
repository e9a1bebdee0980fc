import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { SideBySide } from '@/components/ui/side-by-side';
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
      <SideBySide>
        <Button
          variant="secondary"
          icon={Timer}
          label={t('route.timer')}
          onPress={() => navigation.navigate('Timer')}
        />
        <Button
          variant="secondary"
          icon={ScanLine}
          label={t('route.scan')}
          onPress={() => navigation.navigate('Scan')}
        />
      </SideBySide>
    </View>
  );
}
