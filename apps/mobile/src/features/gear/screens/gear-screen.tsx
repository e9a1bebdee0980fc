import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { GearTabList } from '@/features/gear/components/gear-tab-list';
import { GEAR_TABS, type GearTab } from '@/features/gear/gear.constants';
import { useAppNavigation } from '@/lib/use-app-navigation';

const ADDITIONS = {
  firearms: { route: 'FirearmForm', label: 'firearm.add' },
  ammo: { route: 'AmmoForm', label: 'ammo.add' },
  purchases: { route: 'PurchaseForm', label: 'purchase.add' },
  maintenance: { route: 'MaintenanceForm', label: 'service.add' }
} as const;

export function GearScreen(params: { tab?: GearTab }) {
  const { t } = useTranslation('gear');
  const navigation = useAppNavigation();
  const own = useNavigation<NavigationProp<{ Gear: { tab?: GearTab } }>>();
  const tab = GEAR_TABS.find(each => each === params.tab) ?? 'firearms';
  const add = {
    label: t(ADDITIONS[tab].label),
    onPress: () => navigation.navigate(ADDITIONS[tab].route)
  };

  return (
    <Screen
      scroll={false}
      title={t('route.gear')}
      action={<IconButton variant="primary" icon={Plus} {...add} />}
    >
      <View className="px-4 pt-4">
        <Segments
          label={t('route.gear')}
          options={GEAR_TABS.map(value => ({
            value,
            label: t(`tab.${value}`)
          }))}
          value={tab}
          onChange={chosen => own.setParams({ tab: chosen })}
        />
      </View>
      <GearTabList key={tab} tab={tab} add={add} />
    </Screen>
  );
}
