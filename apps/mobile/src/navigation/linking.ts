import {
  createPathConfigForStaticNavigation,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase
} from '@react-navigation/native';
import type { ComponentType } from 'react';
import { APP_LINK_PREFIX, keepOneValueEach } from '@/lib/app-link';
import { awaitedAddress, openWhenSignedIn } from '@/lib/awaited-address';
import { authRoutes } from '@/navigation/routes/auth.routes';
import { incomingLinks } from '@/platform/incoming-links';

/** The part of the app that the account's state allows. */
export interface Area {
  name: 'auth' | 'onboarding' | 'main';
  Screens: ComponentType;
  linking: LinkingOptions<ParamListBase>;
}

type Tree = Parameters<typeof createPathConfigForStaticNavigation>[0];

const BASE = 'app';

function createPathConfig(tree: Tree) {
  const screens = createPathConfigForStaticNavigation(tree) ?? {};

  // The first screen lies under a deep link, so there is always a way back.
  return { path: BASE, initialRouteName: Object.keys(screens)[0], screens };
}

const SIGNED_OUT_PATHS = createPathConfig({ config: { screens: authRoutes } });

export function defineArea(
  name: Area['name'],
  stack: Tree & { getComponent(): ComponentType }
): Area {
  return {
    name,
    Screens: stack.getComponent(),
    linking: {
      ...incomingLinks,
      prefixes: [APP_LINK_PREFIX],
      config: createPathConfig(stack),
      getStateFromPath(linked, config) {
        const path = keepOneValueEach(linked);
        const state = getStateFromPath(path, config);

        if (
          name !== 'main' &&
          !state &&
          !getStateFromPath(path, SIGNED_OUT_PATHS)
        ) {
          openWhenSignedIn(path);
        }

        return state;
      }
    }
  };
}

/** Where a link that arrived before sign-in leads. */
export function getAwaitedState({ name, linking }: Area) {
  const path = awaitedAddress();

  return name === 'main' && path !== undefined
    ? getStateFromPath(path, linking.config)
    : undefined;
}

let hasShownMain = false;

/** The address left over from a sign-out is not a request, so the next user starts at Home. */
export function noteAreaShown({ name }: Area): void {
  if (name === 'main') {
    hasShownMain = true;
    openWhenSignedIn(undefined);
  } else if (hasShownMain) {
    openWhenSignedIn(`/${BASE}/home`);
  }
}
