import { PendingScreen } from '@/navigation/pending-screen';
import type { RouteTable } from '@/navigation/route.types';

export type ScanParams = {
  Scan: undefined;
};

export const scanRoutes: RouteTable<ScanParams> = {
  Scan: {
    path: 'scan',
    screen: () => PendingScreen,
    title: t => t('route.scan')
  }
};
