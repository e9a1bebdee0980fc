import { defineScreen } from '@/navigation/define-screen';

export const scanRoutes = {
  Scan: defineScreen({
    path: 'scan',
    load: () =>
      import('@/features/scan/screens/scan-screen').then(m => m.ScanScreen),
    title: t => t('route.scan')
  })
};
