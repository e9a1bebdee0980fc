import { createStore } from 'zustand';
import type {
  Installation,
  InstallationState
} from '@/platform/installation.types';

/** A phone's system installs and updates the native app. */
export const installation: Installation = {
  state: createStore<InstallationState>(() => ({
    method: 'installed',
    offlineCopy: 'ready',
    hasUpdate: false
  })),
  start: async () => undefined,
  keepOffline: () => undefined,
  promptToInstall: async () => undefined,
  applyUpdate: async () => false,
  persistStorage: async () => true
};
