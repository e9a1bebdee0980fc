import { defineScreen } from '@/navigation/define-screen';

export const scoreboardRoutes = {
  Scoreboard: defineScreen({
    path: 'scoreboard',
    load: () =>
      import('@/features/scoreboard/screens/scoreboard-screen').then(
        m => m.ScoreboardScreen
      ),
    title: t => t('route.scoreboard')
  }),
  ScoreboardMaker: defineScreen({
    path: 'scoreboard/makers/:maker',
    load: () =>
      import('@/features/scoreboard/screens/maker-screen').then(
        m => m.MakerScreen
      ),
    title: t => t('scoreboard:yourTargets')
  }),
  MarkMatches: defineScreen({
    path: 'scoreboard/matches',
    load: () =>
      import('@/features/scoreboard/screens/mark-matches-screen').then(
        m => m.MarkMatchesScreen
      ),
    title: t => t('scoreboard:matches.title'),
    kind: 'form'
  }),
  ScoreboardShots: defineScreen({
    path: 'sessions/:id/shots',
    load: () =>
      import('@/features/scoreboard/screens/scoreboard-shots-screen').then(
        m => m.ScoreboardShotsScreen
      ),
    title: t => t('scoreboard:edit.title'),
    kind: 'form'
  })
};
