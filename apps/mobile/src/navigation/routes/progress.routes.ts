import type { CompareProps } from '@/features/progress/screens/compare-screen';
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

export type ProgressParams = {
  RecordDetail: RecordDetailProps;
  Matches: { discipline?: string } | undefined;
  Seasons: { discipline?: string } | undefined;
  Compare: CompareProps | undefined;
  Goals: undefined;
  GoalForm: { id?: string } | undefined;
};

export const progressRoutes: RouteTable<ProgressParams> = {
  RecordDetail: {
    path: 'progress/records/:discipline/:record',
    screen: () =>
      import('@/features/progress/screens/record-detail-screen').then(
        m => m.RecordDetailScreen
      ),
    title: t => t('progress:records.record')
  },
  Matches: {
    path: 'progress/matches',
    screen: () =>
      import('@/features/progress/screens/matches-screen').then(
        m => m.MatchesScreen
      ),
    title: t => t('progress:matches.title')
  },
  Seasons: {
    path: 'progress/seasons',
    screen: () =>
      import('@/features/progress/screens/seasons-screen').then(
        m => m.SeasonsScreen
      ),
    title: t => t('progress:seasons.title')
  },
  Compare: {
    path: 'progress/compare',
    screen: () =>
      import('@/features/progress/screens/compare-screen').then(
        m => m.CompareScreen
      ),
    title: t => t('progress:compare.title')
  },
  Goals: {
    path: 'progress/goals',
    screen: () =>
      import('@/features/progress/screens/goals-screen').then(
        m => m.GoalsScreen
      ),
    title: t => t('progress:goals.title')
  },
  GoalForm: {
    path: 'progress/goals/new',
    screen: () =>
      import('@/features/progress/screens/goal-form-screen').then(
        m => m.GoalFormScreen
      ),
    title: t => t('progress:goals.add'),
    kind: 'form'
  }
};
