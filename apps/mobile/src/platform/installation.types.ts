import type { StoreApi } from 'zustand';

export interface InstallationState {
  /** How the app gets onto the home screen: by the browser's own dialog, or by steps that the user follows. */
  method: 'installed' | 'prompt' | 'ios-steps' | 'menu-steps';
  offlineCopy: 'unsupported' | 'saving' | 'failed' | 'ready';
  hasUpdate: boolean;
}

export interface Installation {
  state: StoreApi<InstallationState>;
  /** Await it before the first render: a release that is already waiting takes over now. */
  start(): Promise<void>;
  /** Saves the app for use with no connection, and from then on looks for new releases. */
  keepOffline(): void;
  promptToInstall(): Promise<void>;
  /** Reloads into the waiting release. False if that would interrupt something, in any tab. */
  applyUpdate(): Promise<boolean>;
  /** False if stored records may be erased to make room. */
  persistStorage(): Promise<boolean>;
}
