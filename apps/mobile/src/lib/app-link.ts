export const APP_LINK_PREFIX = 'shootingsport://';

/** The phone's deep link to an address under /app/, such as `sessions/new`. */
export const toAppLink = (path: string) => `${APP_LINK_PREFIX}app/${path}`;

/** A parameter that is repeated or has no value would reach its screen as a list or as null. */
export function keepOneValueEach(path: string): string {
  return path.replace(
    /\?.*/,
    query =>
      `?${new URLSearchParams(Object.fromEntries(new URLSearchParams(query)))}`
  );
}
