import type { Server } from '@shooting/sync/client/http';
import { create } from 'zustand';
import { deviceValues } from '@/platform/device-values';
import { getDefaultAddress } from '@/store/server-address';

const CHOSEN_ADDRESS = 'server.address';

/** A browser talks only to the server of its page. */
export const canChooseServer = process.env.EXPO_OS !== 'web';

export const build = {
  configured: process.env.EXPO_PUBLIC_SERVER_URL,
  isRelease: !__DEV__
};

/** Undefined in a build with no default, until the user chooses one. */
export const useServerAddress = create<string | undefined>(() =>
  canChooseServer
    ? (deviceValues.read(CHOSEN_ADDRESS) ?? getDefaultAddress(build))
    : location.origin
);

export function saveServerAddress(address: string): void {
  deviceValues.write(CHOSEN_ADDRESS, address);
  useServerAddress.setState(address, true);
}

/** A redirect would carry a password to a host that the user never confirmed. */
export const fetchDirectly: Server['fetch'] = (url, init) =>
  fetch(url, { ...init, redirect: 'error' });

export const server: Server = {
  get url() {
    return useServerAddress.getState() ?? '';
  },

  async fetch(url, init) {
    const asked = server.url;
    const response = await fetchDirectly(url, init);
    const text = await response.text();

    // A slow sign-in's tokens would otherwise be kept for the new server, and sent to it.
    if (asked !== server.url) {
      throw new Error('The server was changed during the request.');
    }

    return {
      status: response.status,
      headers: response.headers,
      text: async () => text
    };
  }
};
