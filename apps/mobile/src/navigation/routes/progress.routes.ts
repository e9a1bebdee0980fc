import { ProgressScreen } from '@/features/progress/screens/progress-screen';
import {
  RecordDetailScreen,
  type RecordDetailProps
} from '@/features/progress/screens/record-detail-screen';
import type { RouteTable } from '@/navigation/route.types';

export type ProgressTabParams = { Progress: undefined };

export const progressTab: RouteTable<ProgressTabParams> = {
  Progress: {
    path: 'progress',
    screen: () => ProgressScreen,
    title: t => t('route.progress')
  }
};

export type ProgressParams = { RecordDetail: RecordDetailProps };

export const progressRoutes: RouteTable<ProgressParams> = {
  RecordDetail: {
    path: 'progress/records/:discipline/:record',
    screen: () => RecordDetailScreen,
    title: t => t('progress:records.record')
  }
};
