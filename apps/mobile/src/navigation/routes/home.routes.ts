import { HomeScreen } from '@/features/home/screens/home-screen';
import type { RouteTable } from '@/navigation/route.types';

export type HomeTabParams = { Home: undefined };

export const homeTab: RouteTable<HomeTabParams> = {
  Home: {
    path: 'home',
    screen: () => HomeScreen,
    title: t => t('route.home')
  }
};
