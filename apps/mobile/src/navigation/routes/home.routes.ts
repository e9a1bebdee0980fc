import { PendingScreen } from '@/navigation/pending-screen';
import type { RouteTable } from '@/navigation/route.types';

export type HomeTabParams = { Home: undefined };

export const homeTab: RouteTable<HomeTabParams> = {
  Home: {
    path: 'home',
    screen: () => PendingScreen,
    title: t => t('route.home')
  }
};
