import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync
} from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './workspace.mjs';

const STAMP = join(ROOT, 'apps/mobile/dist-web/.sources');
const NOT_SOURCE =
  /^(\.|dist|node_modules$|tests$|jest|android$|ios$)|\.tsbuildinfo$/;

function addSources(hash, path) {
  if (statSync(join(ROOT, path)).isDirectory()) {
    const names = readdirSync(join(ROOT, path)).filter(
      name => !NOT_SOURCE.test(name)
    );

    names.sort().forEach(name => addSources(hash, join(path, name)));
  } else {
    hash.update(path).update(readFileSync(join(ROOT, path)));
  }
}

export async function buildWebIfStale() {
  const hash = createHash('sha256');

  ['apps/mobile', 'packages', 'pnpm-lock.yaml'].forEach(path =>
    addSources(hash, path)
  );

  const sources = hash.digest('hex');

  if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
    console.log('Building the web app. The first time takes a few minutes.');
    await run('npm run --silent export:web', { cwd: 'apps/mobile' });
    writeFileSync(STAMP, sources);
  }
}
