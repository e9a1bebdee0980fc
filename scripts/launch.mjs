// Usage: node scripts/launch.mjs [--web] ENTRY.ts [ARGUMENT...]
// Runs the entry in this process, so that a signal reaches it directly.
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { buildWebIfStale } from './web-build.mjs';
import { install, ROOT } from './workspace.mjs';

await install();

if (process.argv[2] === '--web') {
  process.argv.splice(2, 1);
  await buildWebIfStale();
}

process.argv.splice(1, 2, join(ROOT, process.argv[2]));
await import('tsx');
await import(pathToFileURL(process.argv[1]).href);
