import type { RouteTable } from '@/navigation/route.types';

export type ScanParams = {
  Scan: undefined;
};

export const scanRoutes: RouteTable<ScanParams> = {
  Scan: {
    path: 'scan',
    screen: () =>
      import('@/features/scan/screens/scan-screen').then(m => m.ScanScreen),
    title: t => t('route.scan')
  }
};
