import { PendingScreen } from '@/navigation/pending-screen';
import type { RouteTable } from '@/navigation/route.types';

export type GearTabParams = { Gear: undefined };

export const gearTab: RouteTable<GearTabParams> = {
  Gear: {
    path: 'gear',
    screen: () => PendingScreen,
    title: t => t('route.gear')
  }
};

export type GearParams = {
  Licences: undefined;
  Costs: undefined;
};

export const gearRoutes: RouteTable<GearParams> = {
  Licences: {
    path: 'licences',
    screen: () => PendingScreen,
    title: t => t('route.licences')
  },
  Costs: {
    path: 'costs',
    screen: () => PendingScreen,
    title: t => t('route.costs')
  }
};
