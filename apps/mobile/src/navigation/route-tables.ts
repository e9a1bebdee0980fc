import type { NavigatorScreenParams } from '@react-navigation/native';
import type { RouteTable } from '@/navigation/route.types';
import type {
  AuthParams,
  OnboardingParams
} from '@/navigation/routes/auth.routes';
import {
  disciplinesRoutes,
  type DisciplinesParams
} from '@/navigation/routes/disciplines.routes';
import {
  gearRoutes,
  gearTab,
  type GearParams,
  type GearTabParams
} from '@/navigation/routes/gear.routes';
import { homeTab, type HomeTabParams } from '@/navigation/routes/home.routes';
import {
  practiceRoutes,
  type PracticeParams
} from '@/navigation/routes/practice.routes';
import {
  progressRoutes,
  progressTab,
  type ProgressParams,
  type ProgressTabParams
} from '@/navigation/routes/progress.routes';
import { scanRoutes, type ScanParams } from '@/navigation/routes/scan.routes';
import {
  scoreboardRoutes,
  type ScoreboardParams
} from '@/navigation/routes/scoreboard.routes';
import {
  sessionsRoutes,
  sessionsTab,
  type SessionsParams,
  type SessionsTabParams
} from '@/navigation/routes/sessions.routes';
import {
  settingsRoutes,
  settingsTab,
  type SettingsParams,
  type SettingsTabParams
} from '@/navigation/routes/settings.routes';
import { syncRoutes, type SyncParams } from '@/navigation/routes/sync.routes';

export type TabParams = HomeTabParams &
  SessionsTabParams &
  ProgressTabParams &
  GearTabParams &
  SettingsTabParams;

type StackParams = SessionsParams &
  ProgressParams &
  GearParams &
  DisciplinesParams &
  PracticeParams &
  ScanParams &
  ScoreboardParams &
  SettingsParams &
  SyncParams;

declare global {
  // React Navigation types its hooks through this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    interface RootParamList extends StackParams, AuthParams, OnboardingParams {
      Tabs: NavigatorScreenParams<TabParams>;
    }
  }
}

export const TAB_ROUTES: RouteTable<TabParams> = {
  ...homeTab,
  ...sessionsTab,
  ...progressTab,
  ...gearTab,
  ...settingsTab
};

export const STACK_ROUTES: RouteTable<StackParams> = {
  ...sessionsRoutes,
  ...progressRoutes,
  ...gearRoutes,
  ...disciplinesRoutes,
  ...practiceRoutes,
  ...scanRoutes,
  ...scoreboardRoutes,
  ...settingsRoutes,
  ...syncRoutes
};
