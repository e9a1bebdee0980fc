// Turns Expo's web export into what is served: a light page, a service worker and compressed copies.
import { createHash } from 'node:crypto';
import {
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync
} from 'node:fs';
import { join, sep } from 'node:path';
import { build } from 'esbuild';
import { precompress } from './precompress.mjs';

const APP = join(import.meta.dirname, '..');
const EXPORT = join(APP, 'dist-web');
const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

function listFiles(): string[] {
  return readdirSync(EXPORT, { recursive: true, encoding: 'utf8' })
    .filter(path => statSync(join(EXPORT, path)).isFile())
    .sort();
}

function rewritePage(): void {
  const file = join(EXPORT, 'index.html');
  const page = readFileSync(file, 'utf8');
  const [sharedScript, sharedChunk] =
    /<script src="([^"]+\/__common-[^"]+)" defer><\/script>/.exec(page) ?? [];

  if (!sharedScript) {
    throw new Error("Expo's page names no shared chunk.");
  }

  writeFileSync(
    file,
    page
      // web/async-require.ts fetches it when it is needed.
      .replace(sharedScript, '')
      .replace(
        '</head>',
        `<meta name="shared-chunk" content="${sharedChunk}"><script src="/app/splash.js" defer></script></head>`
      )
      // Inline, so that the splash waits for no second request.
      .replace(/<link rel="preload" [^>]+ as="style">/g, '')
      .replace(
        /<link rel="stylesheet" href="\/app\/([^"]+)">/g,
        (_, path) => `<style>${readFileSync(join(EXPORT, path))}</style>`
      )
  );

  for (const unused of ['_expo/static/css', 'metadata.json']) {
    rmSync(join(EXPORT, unused), { recursive: true });
  }
}

/** A name without a hash could be answered by another release, so the browser checks the content. */
function toPrecacheEntry(path: string) {
  const url = path.replaceAll(sep, '/');

  if (HASHED_NAME.test(path)) {
    return { url, revision: null };
  }

  const hash = createHash('sha256')
    .update(readFileSync(join(EXPORT, path)))
    .digest();

  return {
    url,
    revision: hash.toString('hex'),
    integrity: `sha256-${hash.toString('base64')}`
  };
}

function bundle(source: string, name: string, define = {}) {
  return build({
    entryPoints: [join(APP, 'web', source)],
    outfile: join(EXPORT, name),
    bundle: true,
    minify: true,
    target: 'es2020',
    define
  });
}

rewritePage();
await bundle('splash.ts', 'splash.js');
await bundle('service-worker.ts', 'sw.js', {
  RELEASE_FILES: JSON.stringify(listFiles().map(toPrecacheEntry))
});
await precompress(
  listFiles().map(path => join(EXPORT, path)),
  join(APP, 'node_modules/.cache/precompressed')
);
