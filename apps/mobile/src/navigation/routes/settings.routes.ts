import type { RouteTable } from '@/navigation/route.types';

export type SettingsTabParams = { More: undefined };

export const settingsTab: RouteTable<SettingsTabParams> = {
  More: {
    path: 'more',
    screen: () =>
      import('@/features/settings/screens/more-screen').then(m => m.MoreScreen),
    title: t => t('route.more')
  }
};

export type SettingsParams = {
  Settings: undefined;
  Install: undefined;
  ChangePassword: undefined;
  RecoveryCode: undefined;
  Devices: undefined;
  ConnectPhone: { address?: string } | undefined;
  Export: undefined;
};

export const settingsRoutes: RouteTable<SettingsParams> = {
  Settings: {
    path: 'settings',
    screen: () =>
      import('@/features/settings/screens/settings-screen').then(
        m => m.SettingsScreen
      ),
    title: t => t('route.settings')
  },
  Install: {
    path: 'install',
    screen: () =>
      import('@/features/install/screens/install-screen').then(
        m => m.InstallScreen
      ),
    title: t => t('route.install')
  },
  ChangePassword: {
    path: 'settings/password',
    screen: () =>
      import('@/features/auth/screens/change-password-screen').then(
        m => m.ChangePasswordScreen
      ),
    title: t => t('settings:changePassword'),
    kind: 'form'
  },
  RecoveryCode: {
    path: 'settings/recovery-code',
    screen: () =>
      import('@/features/auth/screens/recovery-code-screen').then(
        m => m.RecoveryCodeScreen
      ),
    title: t => t('settings:recoveryCode')
  },
  Devices: {
    path: 'settings/devices',
    screen: () =>
      import('@/features/auth/screens/devices-screen').then(
        m => m.DevicesScreen
      ),
    title: t => t('settings:devices')
  },
  ConnectPhone: {
    path: 'server',
    screen: () =>
      import('@/features/auth/screens/connect-phone-screen').then(
        m => m.ConnectPhoneScreen
      ),
    title: t => t('auth:connect.title')
  },
  Export: {
    path: 'settings/export',
    screen: () =>
      import('@/features/settings/screens/export-screen').then(
        m => m.ExportScreen
      ),
    title: t => t('settings:export.title')
  }
};
