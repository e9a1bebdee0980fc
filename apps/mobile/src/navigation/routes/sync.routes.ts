import type { RouteTable } from '@/navigation/route.types';

export type SyncParams = {
  SyncStatus: undefined;
  DeletedSessions: undefined;
};

export const syncRoutes: RouteTable<SyncParams> = {
  DeletedSessions: {
    path: 'sessions/deleted',
    screen: () =>
      import('@/features/deleted/screens/deleted-sessions-screen').then(
        m => m.DeletedSessionsScreen
      ),
    title: t => t('route.deleted')
  },
  SyncStatus: {
    path: 'sync',
    screen: () =>
      import('@/features/sync/screens/sync-status-screen').then(
        m => m.SyncStatusScreen
      ),
    title: t => t('sync:title')
  }
};
