import { ChangePasswordScreen } from '@/features/auth/screens/change-password-screen';
import { RecoveryCodeScreen } from '@/features/auth/screens/recovery-code-screen';
import { ExportScreen } from '@/features/settings/screens/export-screen';
import { MoreScreen } from '@/features/settings/screens/more-screen';
import { SettingsScreen } from '@/features/settings/screens/settings-screen';
import type { RouteTable } from '@/navigation/route.types';

export type SettingsTabParams = { More: undefined };

export const settingsTab: RouteTable<SettingsTabParams> = {
  More: { path: 'more', screen: () => MoreScreen, title: t => t('route.more') }
};

export type SettingsParams = {
  Settings: undefined;
  ChangePassword: undefined;
  RecoveryCode: undefined;
  Export: undefined;
};

export const settingsRoutes: RouteTable<SettingsParams> = {
  Settings: {
    path: 'settings',
    screen: () => SettingsScreen,
    title: t => t('route.settings')
  },
  ChangePassword: {
    path: 'settings/password',
    screen: () => ChangePasswordScreen,
    title: t => t('settings:changePassword'),
    kind: 'form'
  },
  RecoveryCode: {
    path: 'settings/recovery-code',
    screen: () => RecoveryCodeScreen,
    title: t => t('settings:recoveryCode')
  },
  Export: {
    path: 'settings/export',
    screen: () => ExportScreen,
    title: t => t('settings:export.title')
  }
};
