import { PendingScreen } from '@/navigation/pending-screen';
import type { RouteTable } from '@/navigation/route.types';

export type AuthParams = { SignIn: undefined; SignUp: undefined };

export const authRoutes: RouteTable<AuthParams> = {
  SignIn: {
    path: 'sign-in',
    screen: () => PendingScreen,
    title: t => t('appName'),
    kind: 'bare'
  },
  SignUp: {
    path: 'sign-up',
    screen: () => PendingScreen,
    title: t => t('appName')
  }
};

export type OnboardingParams = { Onboarding: undefined };

export const onboardingRoutes: RouteTable<OnboardingParams> = {
  Onboarding: {
    path: 'onboarding',
    screen: () => PendingScreen,
    title: t => t('appName'),
    kind: 'bare'
  }
};
