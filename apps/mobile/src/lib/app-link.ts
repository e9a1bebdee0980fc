export const APP_LINK_PREFIX = 'shootingsport://';

/** The phone's deep link to an address under /app/, such as `sessions/new`. */
export const toAppLink = (path: string) => `${APP_LINK_PREFIX}app/${path}`;
