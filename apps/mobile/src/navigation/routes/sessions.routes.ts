import { PendingScreen } from '@/navigation/pending-screen';
import type { RouteTable } from '@/navigation/route.types';

export type SessionsTabParams = { Sessions: undefined };

export const sessionsTab: RouteTable<SessionsTabParams> = {
  Sessions: {
    path: 'sessions',
    screen: () => PendingScreen,
    title: t => t('route.sessions')
  }
};

export type SessionsParams = {
  SessionForm: { id?: string } | undefined;
  SessionDetail: { id: string };
};

export const sessionsRoutes: RouteTable<SessionsParams> = {
  SessionForm: {
    path: 'sessions/new',
    screen: () => PendingScreen,
    title: t => t('route.newSession'),
    kind: 'form'
  },
  SessionDetail: {
    path: 'sessions/:id',
    screen: () => PendingScreen,
    title: t => t('route.session')
  }
};
