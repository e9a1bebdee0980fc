import { ResetPasswordScreen } from '@/features/auth/screens/reset-password-screen';
import { SignInScreen } from '@/features/auth/screens/sign-in-screen';
import { SignUpScreen } from '@/features/auth/screens/sign-up-screen';
import type { RouteTable } from '@/navigation/route.types';

export type AuthParams = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
};

export const authRoutes: RouteTable<AuthParams> = {
  SignIn: {
    path: 'sign-in',
    screen: () => SignInScreen,
    title: t => t('appName'),
    kind: 'bare'
  },
  SignUp: {
    path: 'sign-up',
    screen: () => SignUpScreen,
    title: t => t('auth:signUp.title')
  },
  ResetPassword: {
    path: 'reset-password',
    screen: () => ResetPasswordScreen,
    title: t => t('auth:reset.title')
  }
};

export type OnboardingParams = { Onboarding: undefined };

export const onboardingRoutes: RouteTable<OnboardingParams> = {
  Onboarding: {
    path: 'onboarding',
    screen: () =>
      import('@/features/auth/screens/onboarding-screen').then(
        m => m.OnboardingScreen
      ),
    title: t => t('auth:onboarding.title'),
    kind: 'bare'
  }
};
