import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase
} from '@react-navigation/native';
import { APP_LINK_PREFIX, keepOneValueEach } from '@/lib/app-link';
import { awaitedAddress, openWhenSignedIn } from '@/lib/awaited-address';
import { STACK_ROUTES, TAB_ROUTES } from '@/navigation/route-tables';
import type { AnyRoute } from '@/navigation/route.types';
import { authRoutes, onboardingRoutes } from '@/navigation/routes/auth.routes';
import { incomingLinks } from '@/platform/incoming-links';

/** The part of the app that the account's state allows. */
export type Area = 'auth' | 'onboarding' | 'main';

type Linking = LinkingOptions<
  Record<string, NavigatorScreenParams<ParamListBase>>
>;

const BASE = 'app';

export const ROUTES_BY_AREA: Record<Area, Record<string, AnyRoute>> = {
  auth: authRoutes,
  onboarding: onboardingRoutes,
  main: STACK_ROUTES
};

function listPaths(routes: Record<string, AnyRoute>) {
  return Object.fromEntries(
    Object.entries(routes).map(([name, { path, alias, parse }]) => [
      name,
      { path, ...(alias && { alias }), ...(parse && { parse }) }
    ])
  );
}

// The initial route lies under a deep link, so there is always a way back.
const CONFIGS: Record<Area, Linking['config']> = {
  auth: {
    path: BASE,
    initialRouteName: 'SignIn',
    screens: listPaths(authRoutes)
  },
  onboarding: { path: BASE, screens: listPaths(onboardingRoutes) },
  main: {
    path: BASE,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: listPaths(TAB_ROUTES) },
      ...listPaths(STACK_ROUTES)
    }
  }
};

export function awaitedState() {
  const path = awaitedAddress();

  return path === undefined ? undefined : getStateFromPath(path, CONFIGS.main);
}

let hasShownMain = false;

/** The address left over from a sign-out is not a request, so the next user starts at Home. */
export function noteAreaShown(area: Area): void {
  if (area === 'main') {
    hasShownMain = true;
    openWhenSignedIn(undefined);
  } else if (hasShownMain) {
    openWhenSignedIn(`/${BASE}/${TAB_ROUTES.Home.path}`);
  }
}

export function linkingFor(area: Area): Linking {
  return {
    ...incomingLinks,
    prefixes: [APP_LINK_PREFIX],
    config: CONFIGS[area],
    getStateFromPath(linked, config) {
      const path = keepOneValueEach(linked);
      const state = getStateFromPath(path, config);

      if (!state && getStateFromPath(path, CONFIGS.main)) {
        openWhenSignedIn(path);
      }

      return state;
    }
  };
}
