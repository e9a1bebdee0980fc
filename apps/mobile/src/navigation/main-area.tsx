import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { preload } from '@/lib/use-loaded';
import type { AuthStack } from '@/navigation/auth-area';
import { NO_HEADER } from '@/navigation/define-screen';
import { defineArea } from '@/navigation/linking';
import { disciplinesRoutes } from '@/navigation/routes/disciplines.routes';
import { gearRoutes } from '@/navigation/routes/gear.routes';
import { practiceRoutes } from '@/navigation/routes/practice.routes';
import { progressRoutes } from '@/navigation/routes/progress.routes';
import { scanRoutes } from '@/navigation/routes/scan.routes';
import { scoreboardRoutes } from '@/navigation/routes/scoreboard.routes';
import { sessionsRoutes } from '@/navigation/routes/sessions.routes';
import { settingsRoutes } from '@/navigation/routes/settings.routes';
import { syncRoutes } from '@/navigation/routes/sync.routes';
import { tabRoutes } from '@/navigation/routes/tabs.routes';
import { StyledStack } from '@/navigation/styled-stack';
import { TabBar } from '@/navigation/tab-bar';

const pushedRoutes = {
  ...sessionsRoutes,
  ...progressRoutes,
  ...gearRoutes,
  ...disciplinesRoutes,
  ...practiceRoutes,
  ...scanRoutes,
  ...scoreboardRoutes,
  ...settingsRoutes,
  ...syncRoutes
};

const Tabs = createBottomTabNavigator({
  tabBar: props => <TabBar {...props} />,
  screens: tabRoutes
}).with(function TranslatedTabs({ Navigator }) {
  // Memoised, the navigator would keep its titles when the language changes.
  'use no memo';
  useTranslation();

  return <Navigator />;
});

const MainStack = createNativeStackNavigator({
  screens: {
    Tabs: { screen: Tabs, options: NO_HEADER },
    ...pushedRoutes
  }
}).with(StyledStack);

declare global {
  // React Navigation types its hooks through this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    interface RootParamList
      extends
        StaticParamList<typeof MainStack>,
        StaticParamList<typeof AuthStack> {}
  }
}

export const mainArea = defineArea('main', MainStack);

export async function preloadScreens(): Promise<void> {
  const routes = Object.values({ ...tabRoutes, ...pushedRoutes });

  await Promise.all(routes.map(({ screen }) => preload(screen.load)));
}
