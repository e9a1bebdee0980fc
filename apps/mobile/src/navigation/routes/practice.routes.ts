import type { RouteTable } from '@/navigation/route.types';

export type PracticeParams = {
  Timer: undefined;
  Recommendations: undefined;
  Rules: undefined;
  RulesChapter: { id: string };
};

export const practiceRoutes: RouteTable<PracticeParams> = {
  Timer: {
    path: 'timer',
    screen: () =>
      import('@/features/timer/screens/timer-screen').then(m => m.TimerScreen),
    title: t => t('route.timer')
  },
  Recommendations: {
    path: 'recommendations',
    screen: () =>
      import('@/features/recommendations/screens/recommendations-screen').then(
        m => m.RecommendationsScreen
      ),
    title: t => t('route.recommendations')
  },
  Rules: {
    path: 'rules',
    screen: () =>
      import('@/features/rules/screens/rules-screen').then(m => m.RulesScreen),
    title: t => t('route.rules')
  },
  RulesChapter: {
    path: 'rules/:id',
    screen: () =>
      import('@/features/rules/screens/rules-chapter-screen').then(
        m => m.RulesChapterScreen
      ),
    title: t => t('route.rules')
  }
};
