import type { Server } from '@shooting/sync/client/http';
import { serverAddress } from '@/store/server-address';

const address = serverAddress({
  pageOrigin: process.env.EXPO_OS === 'web' ? location.origin : undefined,
  configured: process.env.EXPO_PUBLIC_SERVER_URL,
  isRelease: !__DEV__
});

/** Without one the app stops at a notice, before any account opens. */
export const hasServerAddress = address !== undefined;

export const server: Server = {
  url: address ?? '',
  fetch: (url, init) => fetch(url, init)
};
