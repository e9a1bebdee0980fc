import { defineScreen } from '@/navigation/define-screen';

export const syncRoutes = {
  DeletedSessions: defineScreen({
    path: 'sessions/deleted',
    load: () =>
      import('@/features/deleted/screens/deleted-sessions-screen').then(
        m => m.DeletedSessionsScreen
      ),
    title: t => t('route.deleted')
  }),
  SyncStatus: defineScreen({
    path: 'sync',
    load: () =>
      import('@/features/sync/screens/sync-status-screen').then(
        m => m.SyncStatusScreen
      ),
    title: t => t('sync:title')
  })
};
