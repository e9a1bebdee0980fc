import type { RouteTable } from '@/navigation/route.types';

export type ScoreboardParams = {
  Scoreboard: undefined;
  ScoreboardMaker: { maker: string };
  MarkMatches: undefined;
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
  ScoreboardMaker: {
    path: 'scoreboard/makers/:maker',
    screen: () =>
      import('@/features/scoreboard/screens/maker-screen').then(
        m => m.MakerScreen
      ),
    title: t => t('scoreboard:yourTargets')
  },
  MarkMatches: {
    path: 'scoreboard/matches',
    screen: () =>
      import('@/features/scoreboard/screens/mark-matches-screen').then(
        m => m.MarkMatchesScreen
      ),
    title: t => t('scoreboard:matches.title'),
    kind: 'form'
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
