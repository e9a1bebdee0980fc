import { PendingScreen } from '@/navigation/pending-screen';
import type { RouteTable } from '@/navigation/route.types';

export type SettingsTabParams = { More: undefined };

export const settingsTab: RouteTable<SettingsTabParams> = {
  More: {
    path: 'more',
    screen: () => PendingScreen,
    title: t => t('route.more')
  }
};

export type SettingsParams = {
  Settings: undefined;
};

export const settingsRoutes: RouteTable<SettingsParams> = {
  Settings: {
    path: 'settings',
    screen: () => PendingScreen,
    title: t => t('route.settings')
  }
};
