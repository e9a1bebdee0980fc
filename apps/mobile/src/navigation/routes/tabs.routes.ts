import { defineTab } from '@/navigation/define-screen';

export const tabRoutes = {
  Home: defineTab({
    path: 'home',
    load: () =>
      import('@/features/home/screens/home-screen').then(m => m.HomeScreen),
    title: t => t('route.home')
  }),
  Sessions: defineTab({
    path: 'sessions',
    load: () =>
      import('@/features/sessions/screens/sessions-screen').then(
        m => m.SessionsScreen
      ),
    title: t => t('route.sessions')
  }),
  Progress: defineTab({
    path: 'progress',
    load: () =>
      import('@/features/progress/screens/progress-screen').then(
        m => m.ProgressScreen
      ),
    title: t => t('route.progress')
  }),
  Gear: defineTab({
    path: 'gear',
    load: () =>
      import('@/features/gear/screens/gear-screen').then(m => m.GearScreen),
    title: t => t('route.gear')
  }),
  More: defineTab({
    path: 'more',
    load: () =>
      import('@/features/settings/screens/more-screen').then(m => m.MoreScreen),
    title: t => t('route.more')
  })
};
