import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { TAB_ROUTES } from '@/navigation/route-tables';
import { RouteView } from '@/navigation/route-view';
import { TabBar } from '@/navigation/tab-bar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const { t } = useTranslation();

  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(TAB_ROUTES).map(([name, route]) => (
        <Tabs.Screen key={name} name={name} options={{ title: route.title(t) }}>
          {({ route: { params } }) => (
            <RouteView route={route} params={params} inTabs />
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
