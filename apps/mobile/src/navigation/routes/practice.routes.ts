import { RecommendationsScreen } from '@/features/recommendations/screens/recommendations-screen';
import { RulesChapterScreen } from '@/features/rules/screens/rules-chapter-screen';
import { RulesScreen } from '@/features/rules/screens/rules-screen';
import { TimerScreen } from '@/features/timer/screens/timer-screen';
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
    screen: () => TimerScreen,
    title: t => t('route.timer')
  },
  Recommendations: {
    path: 'recommendations',
    screen: () => RecommendationsScreen,
    title: t => t('route.recommendations')
  },
  Rules: {
    path: 'rules',
    screen: () => RulesScreen,
    title: t => t('route.rules')
  },
  RulesChapter: {
    path: 'rules/:id',
    screen: () => RulesChapterScreen,
    title: t => t('route.rules')
  }
};
