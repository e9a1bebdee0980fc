import { PendingScreen } from '@/navigation/pending-screen';
import type { RouteTable } from '@/navigation/route.types';

export type ProgressTabParams = { Progress: undefined };

export const progressTab: RouteTable<ProgressTabParams> = {
  Progress: {
    path: 'progress',
    screen: () => PendingScreen,
    title: t => t('route.progress')
  }
};

export type ProgressParams = Record<never, undefined>;

export const progressRoutes: RouteTable<ProgressParams> = {};
