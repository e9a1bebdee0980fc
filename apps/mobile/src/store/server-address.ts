interface Build {
  /** Set only in a browser, where the server is the one that served the page. */
  pageOrigin?: string;
  configured?: string;
  isRelease: boolean;
}

const DEVELOPMENT_SERVER = 'http://localhost:3000';

/** Undefined for a release with no HTTPS address, which must send nothing. */
export function serverAddress({
  pageOrigin,
  configured,
  isRelease
}: Build): string | undefined {
  const address = configured?.trim().replace(/\/+$/, '') ?? '';

  if (pageOrigin !== undefined) {
    return pageOrigin;
  }

  if (isRelease) {
    return /^https:\/\/./i.test(address) ? address : undefined;
  }

  return address || DEVELOPMENT_SERVER;
}
