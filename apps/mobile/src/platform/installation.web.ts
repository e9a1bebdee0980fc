import { createStore } from 'zustand';
import type {
  Installation,
  InstallationState
} from '@/platform/installation.types';
import { createOfflineCopy } from '@/platform/offline-copy.web';
import { reloadIfReplaced } from '@/platform/release.web';

/** Chromium's `beforeinstallprompt`. */
interface InstallPrompt extends Event {
  prompt(): Promise<unknown>;
}

function detectMethod(): InstallationState['method'] {
  if (matchMedia('(display-mode: standalone)').matches) {
    return 'installed';
  }

  const { userAgent, maxTouchPoints } = navigator;
  // An iPad calls itself a Mac.
  const isIos =
    /iPhone|iPad/.test(userAgent) ||
    (userAgent.includes('Macintosh') && maxTouchPoints > 1);

  return isIos ? 'ios-steps' : 'menu-steps';
}

const state = createStore<InstallationState>(() => ({
  method: detectMethod(),
  offlineCopy: 'unsupported',
  hasUpdate: false
}));

// Both are missing over plain HTTP.
const offlineCopy =
  'serviceWorker' in navigator && 'locks' in navigator
    ? createOfflineCopy(state.setState)
    : undefined;

let installPrompt: InstallPrompt | undefined;

export const installation: Installation = {
  state,

  async start() {
    addEventListener('beforeinstallprompt', event => {
      event.preventDefault();
      installPrompt = event as InstallPrompt;
      state.setState({ method: 'prompt' });
    });
    addEventListener('appinstalled', () =>
      state.setState({ method: 'installed' })
    );
    addEventListener(
      'error',
      ({ target }) => {
        if (target instanceof HTMLScriptElement) {
          reloadIfReplaced().catch(console.warn);
        }
      },
      true
    );
    await offlineCopy?.start();
  },

  keepOffline: () => offlineCopy?.keepCurrent(),

  async promptToInstall() {
    // Each event can prompt only once.
    state.setState({ method: detectMethod() });
    await installPrompt?.prompt();
  },

  applyUpdate: async () => (await offlineCopy?.applyUpdate()) ?? false,

  persistStorage: async () => (await navigator.storage?.persist()) ?? false
};
