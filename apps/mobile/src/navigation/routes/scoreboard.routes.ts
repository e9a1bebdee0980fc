import type { RouteTable } from '@/navigation/route.types';

export type ScoreboardParams = {
  Scoreboard: undefined;
  DeletedSessions: undefined;
  ScoreboardShots: { id: string };
};

export const scoreboardRoutes: RouteTable<ScoreboardParams> = {
  Scoreboard: {
    path: 'scoreboard',
    screen: () =>
      import('@/features/scoreboard/screens/scoreboard-screen').then(
        m => m.ScoreboardScreen
      ),
    title: t => t('route.scoreboard')
  },
  DeletedSessions: {
    path: 'scoreboard/deleted',
    screen: () =>
      import('@/features/scoreboard/screens/deleted-sessions-screen').then(
        m => m.DeletedSessionsScreen
      ),
    title: t => t('scoreboard:deleted.title')
  },
  ScoreboardShots: {
    path: 'sessions/:id/shots',
    screen: () =>
      import('@/features/scoreboard/screens/scoreboard-shots-screen').then(
        m => m.ScoreboardShotsScreen
      ),
    title: t => t('scoreboard:edit.title'),
    kind: 'form'
  }
};
