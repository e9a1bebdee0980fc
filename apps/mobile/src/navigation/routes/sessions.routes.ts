import { defineScreen } from '@/navigation/define-screen';

export const sessionsRoutes = {
  SessionForm: defineScreen({
    path: 'sessions/new',
    load: () =>
      import('@/features/entry/screens/session-form-screen').then(
        m => m.NewSessionScreen
      ),
    title: t => t('route.newSession'),
    kind: 'form'
  }),
  Import: defineScreen({
    path: 'sessions/import',
    load: () =>
      import('@/features/import/screens/import-screen').then(
        m => m.ImportScreen
      ),
    title: t => t('sessions:import.title')
  }),
  SessionDetail: defineScreen({
    path: 'sessions/:id',
    load: () =>
      import('@/features/session-detail/screens/session-detail-screen').then(
        m => m.SessionDetailScreen
      ),
    title: t => t('route.session')
  }),
  SessionEdit: defineScreen({
    path: 'sessions/:id/edit',
    load: () =>
      import('@/features/entry/screens/session-form-screen').then(
        m => m.EditSessionScreen
      ),
    title: t => t('sessions:form.editTitle'),
    kind: 'form'
  })
};
