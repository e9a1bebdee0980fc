import { SessionsScreen } from '@/features/sessions/screens/sessions-screen';
import { PendingScreen } from '@/navigation/pending-screen';
import type { RouteTable } from '@/navigation/route.types';

export type SessionsTabParams = { Sessions: undefined };

export const sessionsTab: RouteTable<SessionsTabParams> = {
  Sessions: {
    path: 'sessions',
    screen: () => SessionsScreen,
    title: t => t('route.sessions')
  }
};

export type SessionsParams = {
  SessionForm: { id?: string } | undefined;
  RangeFileImport: undefined;
  SessionDetail: { id: string };
};

export const sessionsRoutes: RouteTable<SessionsParams> = {
  SessionForm: {
    path: 'sessions/new',
    screen: () => PendingScreen,
    title: t => t('route.newSession'),
    kind: 'form'
  },
  RangeFileImport: {
    path: 'sessions/import',
    screen: () => PendingScreen,
    title: t => t('sessions:import.title')
  },
  SessionDetail: {
    path: 'sessions/:id',
    screen: () => PendingScreen,
    title: t => t('route.session')
  }
};
