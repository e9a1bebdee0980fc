// Builds dist/main.js, which the root package ships as its command.
import { build } from 'esbuild';
import assert from 'node:assert/strict';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

const here = import.meta.dirname;
const dependenciesOf = folder =>
  JSON.parse(readFileSync(join(here, folder, 'package.json'), 'utf8'))
    .dependencies;

// These load native or WebAssembly files from beside themselves, so they are installed, not bundled.
const installed = dependenciesOf('../..');

for (const [name, version] of Object.entries(installed)) {
  assert.equal(
    version,
    dependenciesOf('.')[name],
    `The root package must ship the ${name} that the server is tested with.`
  );
}

rmSync(join(here, 'dist'), { recursive: true, force: true });
await build({
  absWorkingDir: here,
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: [...Object.keys(installed), 'pg-native'],
  // Bundled CommonJS libraries still require Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);"
  }
});
