import { DeletedSessionsScreen } from '@/features/scoreboard/screens/deleted-sessions-screen';
import { ScoreboardScreen } from '@/features/scoreboard/screens/scoreboard-screen';
import { ScoreboardShotsScreen } from '@/features/scoreboard/screens/scoreboard-shots-screen';
import type { RouteTable } from '@/navigation/route.types';

export type ScoreboardParams = {
  Scoreboard: undefined;
  DeletedSessions: undefined;
  ScoreboardShots: { id: string };
};

export const scoreboardRoutes: RouteTable<ScoreboardParams> = {
  Scoreboard: {
    path: 'scoreboard',
    screen: () => ScoreboardScreen,
    title: t => t('route.scoreboard')
  },
  DeletedSessions: {
    path: 'scoreboard/deleted',
    screen: () => DeletedSessionsScreen,
    title: t => t('scoreboard:deleted.title')
  },
  ScoreboardShots: {
    path: 'sessions/:id/shots',
    screen: () => ScoreboardShotsScreen,
    title: t => t('scoreboard:edit.title'),
    kind: 'form'
  }
};
