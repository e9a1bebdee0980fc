import type { RecordDetailProps } from '@/features/progress/screens/record-detail-screen';
import type { RouteTable } from '@/navigation/route.types';

export type ProgressTabParams = { Progress: undefined };

export const progressTab: RouteTable<ProgressTabParams> = {
  Progress: {
    path: 'progress',
    screen: () =>
      import('@/features/progress/screens/progress-screen').then(
        m => m.ProgressScreen
      ),
    title: t => t('route.progress')
  }
};

export type ProgressParams = { RecordDetail: RecordDetailProps };

export const progressRoutes: RouteTable<ProgressParams> = {
  RecordDetail: {
    path: 'progress/records/:discipline/:record',
    screen: () =>
      import('@/features/progress/screens/record-detail-screen').then(
        m => m.RecordDetailScreen
      ),
    title: t => t('progress:records.record')
  }
};
