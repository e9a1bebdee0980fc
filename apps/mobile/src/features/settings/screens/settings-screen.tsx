import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { LeadDaysSection } from '@/features/settings/components/lead-days-section';
import {
  DisplaySection,
  ShootingSection
} from '@/features/settings/components/preference-sections';
import { useAccountExit } from '@/features/settings/hooks/use-account-exit';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { email, leave, isLeaving, erase, busy } = useAccountExit();

  return (
    <Screen>
      <ShootingSection />
      <DisplaySection />
      <LeadDaysSection />
      <Section title={t('account')}>
        <RowGroup>
          <ListRow
            icon={KeyRound}
            title={t('changePassword')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            icon={LifeBuoy}
            title={t('recoveryCode')}
            onPress={() => navigation.navigate('RecoveryCode')}
          />
          <ListRow
            icon={MonitorSmartphone}
            title={t('devices')}
            onPress={() => navigation.navigate('Devices')}
          />
          <ListRow
            icon={Download}
            title={t('export.title')}
            onPress={() => navigation.navigate('Export')}
          />
          <ListRow
            icon={QrCode}
            title={t('connect.title', { ns: 'auth' })}
            onPress={() => navigation.navigate('ConnectPhone')}
          />
          <ListRow
            icon={LogOut}
            title={t('signOut.action')}
            detail={isLeaving ? t('signOut.checking') : email}
            chevron={false}
            onPress={leave}
          />
        </RowGroup>
      </Section>
      <Button
        variant="danger"
        label={t('erase.action')}
        busy={busy}
        onPress={erase}
      />
    </Screen>
  );
}
