import { ResetPasswordScreen } from '@/features/auth/screens/reset-password-screen';
import { SignInScreen } from '@/features/auth/screens/sign-in-screen';
import { SignUpScreen } from '@/features/auth/screens/sign-up-screen';
import { defineScreen } from '@/navigation/define-screen';
import { settingsRoutes } from '@/navigation/routes/settings.routes';

export const authRoutes = {
  SignIn: defineScreen({
    path: 'sign-in',
    load: () => SignInScreen,
    title: t => t('appName'),
    kind: 'bare'
  }),
  SignUp: defineScreen({
    path: 'sign-up',
    load: () => SignUpScreen,
    title: t => t('auth:signUp.title')
  }),
  ResetPassword: defineScreen({
    path: 'reset-password',
    load: () => ResetPasswordScreen,
    title: t => t('auth:reset.title')
  }),
  // A browser has no server to choose, so there the address offers its own to a phone.
  ChooseServer:
    process.env.EXPO_OS === 'web'
      ? settingsRoutes.ConnectPhone
      : defineScreen({
          path: settingsRoutes.ConnectPhone.linking,
          load: () =>
            import('@/features/auth/screens/choose-server-screen').then(
              m => m.ChooseServerScreen
            ),
          title: t => t('auth:server.title')
        })
};

export const onboardingRoutes = {
  Onboarding: defineScreen({
    path: 'onboarding',
    load: () =>
      import('@/features/auth/screens/onboarding-screen').then(
        m => m.OnboardingScreen
      ),
    title: t => t('auth:onboarding.title'),
    kind: 'bare'
  })
};
