import type { Server } from '@shooting/sync/client/http';

export const server: Server = {
  url: process.env.EXPO_PUBLIC_SERVER_URL ?? globalThis.location?.origin ?? '',
  fetch: (url, init) => fetch(url, init)
};
