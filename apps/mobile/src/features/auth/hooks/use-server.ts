import { toAppLink } from '@/lib/app-link';
import { build, canChooseServer, useServerAddress } from '@/store/server';
import { formatHost, parseServerAddress } from '@/store/server-address';

/** The server in use. `host` is empty until there is one. */
export function useServer() {
  const address = useServerAddress() ?? '';

  return {
    canChoose: canChooseServer,
    host: formatHost(address),
    isSecure: /^https:/i.test(address),
    appLink: toAppLink(`server?address=${encodeURIComponent(address)}`),
    /** For the QR code: many cameras will not follow an app's own kind of link. */
    pageLink: `${address}/app/server`,
    /** The host that a link names, unless it is this one. */
    findOtherHost(linked = '') {
      const parsed = parseServerAddress(linked, build);

      return 'address' in parsed && parsed.address !== address
        ? formatHost(parsed.address)
        : undefined;
    }
  };
}
