import type { RouteTable } from '@/navigation/route.types';

export type HomeTabParams = { Home: undefined };

export const homeTab: RouteTable<HomeTabParams> = {
  Home: {
    path: 'home',
    screen: () =>
      import('@/features/home/screens/home-screen').then(m => m.HomeScreen),
    title: t => t('route.home')
  }
};
