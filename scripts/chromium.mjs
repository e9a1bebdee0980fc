import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named in CHROMIUM, or the first on PATH; undefined when there is none. */
export function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = names =>
    names.flatMap(name => folders.map(folder => join(folder, name)));
  const CHROMIUM = process.env.CHROMIUM;

  return (CHROMIUM ? [CHROMIUM, ...onPath([CHROMIUM])] : onPath(NAMES)).find(
    existsSync
  );
}

/** Keeps Chromium from calling home, which a machine with no network would refuse. */
export const QUIET_FLAGS = [
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync'
];
