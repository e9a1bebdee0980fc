import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { ROOT, run } from './workspace.mjs';

const APP = 'apps/mobile';
const EXPORT = `${APP}/dist-native`;

const HERMESC = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe'
}[`${process.platform}-${process.arch}`];

export const hasHermesCompiler = HERMESC !== undefined;

/** @type {Promise<void> | undefined} */
let exported;

/** Exports both release bundles as JavaScript, once a run, with no default server. */
export function exportPhoneBundles() {
  return (exported ??= run('npm run --silent export:native', {
    cwd: APP,
    env: { EXPO_PUBLIC_SERVER_URL: '' }
  }));
}

/** Compiles them with the Hermes compiler that a native build uses. */
export async function compilePhoneBundles() {
  const reactNative = createRequire(join(ROOT, APP, 'package.json')).resolve(
    'react-native/package.json'
  );
  const compiler = join(
    dirname(createRequire(reactNative).resolve('hermes-compiler/package.json')),
    `hermesc/${HERMESC}`
  );
  const { fileMetadata } = JSON.parse(
    readFileSync(join(ROOT, EXPORT, 'metadata.json'), 'utf8')
  );

  await Promise.all(
    ['ios', 'android'].map(os =>
      run(
        `"${compiler}" -w -O -emit-binary -out ${os}.hbc ${fileMetadata[os].bundle}`,
        { cwd: EXPORT }
      )
    )
  );
}
