import { defineScreen } from '@/navigation/define-screen';

export const settingsRoutes = {
  Settings: defineScreen({
    path: 'settings',
    load: () =>
      import('@/features/settings/screens/settings-screen').then(
        m => m.SettingsScreen
      ),
    title: t => t('route.settings')
  }),
  Install: defineScreen({
    path: 'install',
    load: () =>
      import('@/features/install/screens/install-screen').then(
        m => m.InstallScreen
      ),
    title: t => t('route.install')
  }),
  ChangePassword: defineScreen({
    path: 'settings/password',
    load: () =>
      import('@/features/auth/screens/change-password-screen').then(
        m => m.ChangePasswordScreen
      ),
    title: t => t('settings:changePassword'),
    kind: 'form'
  }),
  RecoveryCode: defineScreen({
    path: 'settings/recovery-code',
    load: () =>
      import('@/features/auth/screens/recovery-code-screen').then(
        m => m.RecoveryCodeScreen
      ),
    title: t => t('settings:recoveryCode')
  }),
  Devices: defineScreen({
    path: 'settings/devices',
    load: () =>
      import('@/features/auth/screens/devices-screen').then(
        m => m.DevicesScreen
      ),
    title: t => t('settings:devices')
  }),
  ConnectPhone: defineScreen({
    path: 'server',
    load: () =>
      import('@/features/auth/screens/connect-phone-screen').then(
        m => m.ConnectPhoneScreen
      ),
    title: t => t('auth:connect.title')
  }),
  Export: defineScreen({
    path: 'settings/export',
    load: () =>
      import('@/features/settings/screens/export-screen').then(
        m => m.ExportScreen
      ),
    title: t => t('settings:export.title')
  })
};
