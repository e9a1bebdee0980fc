import { SyncStatusScreen } from '@/features/sync/screens/sync-status-screen';
import type { RouteTable } from '@/navigation/route.types';

export type SyncParams = {
  SyncStatus: undefined;
};

export const syncRoutes: RouteTable<SyncParams> = {
  SyncStatus: {
    path: 'sync',
    screen: () => SyncStatusScreen,
    title: t => t('sync:title')
  }
};
