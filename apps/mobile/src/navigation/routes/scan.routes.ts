import { ScanScreen } from '@/features/scan/screens/scan-screen';
import type { RouteTable } from '@/navigation/route.types';

export type ScanParams = {
  Scan: undefined;
};

export const scanRoutes: RouteTable<ScanParams> = {
  Scan: {
    path: 'scan',
    screen: () => ScanScreen,
    title: t => t('route.scan')
  }
};
