import { APP_LINK_PREFIX } from '@/lib/app-link';

interface Build {
  configured?: string;
  isRelease: boolean;
}

type ParsedAddress = { address: string } | { problem: 'invalid' | 'insecure' };

const DEVELOPMENT_SERVER = 'http://localhost:3000';

/** The phone's URL class keeps foreign letters, with which one host could imitate another. */
const PLAIN_HOST = /^(?:[a-z\d.-]{1,253}|\[[a-f\d:]+\])(?::\d+)?$/;

/** Undefined for a release that was built with no HTTPS address. */
export function getDefaultAddress({
  configured,
  isRelease
}: Build): string | undefined {
  const address = configured?.trim().replace(/\/+$/, '') ?? '';

  if (isRelease) {
    return /^https:\/\/./i.test(address) ? address : undefined;
  }

  return address || DEVELOPMENT_SERVER;
}

function parseUrl(text: string): URL | undefined {
  try {
    return new URL(text.includes('://') ? text : `https://${text}`);
  } catch {
    return undefined;
  }
}

/** Takes a bare host, the address of any page of the web app, or its link to the phone app. */
export function parseServerAddress(typed: string, build: Build): ParsedAddress {
  const text = typed.trim();
  const url = parseUrl(
    text.startsWith(APP_LINK_PREFIX)
      ? (parseUrl(text)?.searchParams.get('address') ?? '')
      : text
  );

  if (
    !url ||
    !/^https?:$/.test(url.protocol) ||
    url.username + url.password !== '' ||
    !PLAIN_HOST.test(url.host)
  ) {
    return { problem: 'invalid' };
  }

  if (build.isRelease && url.protocol !== 'https:') {
    return { problem: 'insecure' };
  }

  const builtIn = getDefaultAddress(build) ?? '';

  // Stores are named after the address's exact text, so the build's own spelling wins.
  return {
    address: parseUrl(builtIn)?.origin === url.origin ? builtIn : url.origin
  };
}

/** The address as the user reads and types it. */
export const formatHost = (address: string) =>
  address.replace(/^https:\/\//i, '');
