import { defineScreen } from '@/navigation/define-screen';

export const practiceRoutes = {
  Timer: defineScreen({
    path: 'timer',
    load: () =>
      import('@/features/timer/screens/timer-screen').then(m => m.TimerScreen),
    title: t => t('route.timer')
  }),
  Recommendations: defineScreen({
    path: 'recommendations',
    load: () =>
      import('@/features/recommendations/screens/recommendations-screen').then(
        m => m.RecommendationsScreen
      ),
    title: t => t('route.recommendations')
  }),
  Rules: defineScreen({
    path: 'rules',
    load: () =>
      import('@/features/rules/screens/rules-screen').then(m => m.RulesScreen),
    title: t => t('route.rules')
  }),
  RulesChapter: defineScreen({
    path: 'rules/:id',
    load: () =>
      import('@/features/rules/screens/rules-chapter-screen').then(
        m => m.RulesChapterScreen
      ),
    title: t => t('route.rules')
  })
};
