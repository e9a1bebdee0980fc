import { ResetPasswordScreen } from '@/features/auth/screens/reset-password-screen';
import { SignInScreen } from '@/features/auth/screens/sign-in-screen';
import { SignUpScreen } from '@/features/auth/screens/sign-up-screen';
import type { RouteTable } from '@/navigation/route.types';
import { settingsRoutes } from '@/navigation/routes/settings.routes';

export type AuthParams = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
  ChooseServer: { address?: string } | undefined;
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
  },
  // A browser has no server to choose, so there the address offers its own to a phone.
  ChooseServer:
    process.env.EXPO_OS === 'web'
      ? settingsRoutes.ConnectPhone
      : {
          ...settingsRoutes.ConnectPhone,
          screen: () =>
            import('@/features/auth/screens/choose-server-screen').then(
              m => m.ChooseServerScreen
            ),
          title: t => t('auth:server.title')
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
