import { PendingScreen } from '@/navigation/pending-screen';
import type { RouteTable } from '@/navigation/route.types';

export type PracticeParams = {
  Timer: undefined;
  Recommendations: undefined;
  Rules: undefined;
};

export const practiceRoutes: RouteTable<PracticeParams> = {
  Timer: {
    path: 'timer',
    screen: () => PendingScreen,
    title: t => t('route.timer')
  },
  Recommendations: {
    path: 'recommendations',
    screen: () => PendingScreen,
    title: t => t('route.recommendations')
  },
  Rules: {
    path: 'rules',
    screen: () => PendingScreen,
    title: t => t('route.rules')
  }
};
