import { PendingScreen } from '@/navigation/pending-screen';
import type { RouteTable } from '@/navigation/route.types';

export type ScoreboardParams = {
  Scoreboard: undefined;
};

export const scoreboardRoutes: RouteTable<ScoreboardParams> = {
  Scoreboard: {
    path: 'scoreboard',
    screen: () => PendingScreen,
    title: t => t('route.scoreboard')
  }
};
