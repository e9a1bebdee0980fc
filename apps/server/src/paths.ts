import { fileURLToPath } from 'node:url';

// The bundle lies in dist/, as deep as this file, so both find the same folders.
const resolveFolder = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = resolveFolder('../migrations');
export const WEB_EXPORT_DIR = resolveFolder('../../mobile/dist-web');
