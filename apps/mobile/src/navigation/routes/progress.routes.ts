import { defineScreen } from '@/navigation/define-screen';

export const progressRoutes = {
  RecordDetail: defineScreen({
    path: 'progress/records/:discipline/:record',
    load: () =>
      import('@/features/progress/screens/record-detail-screen').then(
        m => m.RecordDetailScreen
      ),
    title: t => t('progress:records.record')
  }),
  Matches: defineScreen({
    path: 'progress/matches',
    load: () =>
      import('@/features/progress/screens/matches-screen').then(
        m => m.MatchesScreen
      ),
    title: t => t('progress:matches.title')
  }),
  Seasons: defineScreen({
    path: 'progress/seasons',
    load: () =>
      import('@/features/progress/screens/seasons-screen').then(
        m => m.SeasonsScreen
      ),
    title: t => t('progress:seasons.title')
  }),
  Compare: defineScreen({
    path: 'progress/compare',
    load: () =>
      import('@/features/progress/screens/compare-screen').then(
        m => m.CompareScreen
      ),
    title: t => t('progress:compare.title')
  }),
  Goals: defineScreen({
    path: 'progress/goals',
    load: () =>
      import('@/features/progress/screens/goals-screen').then(
        m => m.GoalsScreen
      ),
    title: t => t('progress:goals.title')
  }),
  GoalForm: defineScreen({
    path: 'progress/goals/new',
    load: () =>
      import('@/features/progress/screens/goal-form-screen').then(
        m => m.GoalFormScreen
      ),
    title: t => t('progress:goals.add'),
    kind: 'form'
  })
};
