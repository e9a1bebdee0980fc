/** React Navigation follows the address bar by itself. */
export const incomingLinks = {};
