import type { RouteTable } from '@/navigation/route.types';

export type SyncParams = {
  SyncStatus: undefined;
};

export const syncRoutes: RouteTable<SyncParams> = {
  SyncStatus: {
    path: 'sync',
    screen: () =>
      import('@/features/sync/screens/sync-status-screen').then(
        m => m.SyncStatusScreen
      ),
    title: t => t('sync:title')
  }
};
