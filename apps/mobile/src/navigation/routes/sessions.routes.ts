import type { RouteTable } from '@/navigation/route.types';

export type SessionsTabParams = { Sessions: undefined };

export const sessionsTab: RouteTable<SessionsTabParams> = {
  Sessions: {
    path: 'sessions',
    screen: () =>
      import('@/features/sessions/screens/sessions-screen').then(
        m => m.SessionsScreen
      ),
    title: t => t('route.sessions')
  }
};

export type SessionsParams = {
  SessionForm: undefined;
  Import: undefined;
  SessionDetail: { id: string };
  SessionEdit: { id: string; part?: 'details' };
};

export const sessionsRoutes: RouteTable<SessionsParams> = {
  SessionForm: {
    path: 'sessions/new',
    screen: () =>
      import('@/features/entry/screens/session-form-screen').then(
        m => m.NewSessionScreen
      ),
    title: t => t('route.newSession'),
    kind: 'form'
  },
  Import: {
    path: 'sessions/import',
    screen: () =>
      import('@/features/import/screens/import-screen').then(
        m => m.ImportScreen
      ),
    title: t => t('sessions:import.title')
  },
  SessionDetail: {
    path: 'sessions/:id',
    screen: () =>
      import('@/features/session-detail/screens/session-detail-screen').then(
        m => m.SessionDetailScreen
      ),
    title: t => t('route.session')
  },
  SessionEdit: {
    path: 'sessions/:id/edit',
    screen: () =>
      import('@/features/entry/screens/session-form-screen').then(
        m => m.EditSessionScreen
      ),
    title: t => t('sessions:form.editTitle'),
    kind: 'form'
  }
};
