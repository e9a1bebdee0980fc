import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import type { RunningServer } from '../../src/server';
import { scratchFolder } from '../support/server-process';
import { assertRefused, clientOf } from '../support/test-client';
import { startTestServer } from '../support/test-server';

const BUNDLE = `_expo/index-${'a1'.repeat(16)}.js`;
const FONT = 'assets/__node_modules/.pnpm/@fonts+sans@1/Sans.ttf';

const folder = scratchFolder();
let server: RunningServer;

function writeWebFile(path: string, content = path): void {
  const file = join(folder, 'web', path);

  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
  writeFileSync(`${file}.gz`, gzipSync(content));
  writeFileSync(`${file}.br`, brotliCompressSync(content));
}

before(async () => {
  ['index.html', 'canvaskit.wasm', BUNDLE, FONT, '../outside.txt'].forEach(
    path => writeWebFile(path)
  );
  server = await startTestServer('embedded', { webDir: join(folder, 'web') });
});
after(() => server.close());

describe('the web app', () => {
  const get = (path: string, encodings = 'gzip') =>
    fetch(server.url + path, { headers: { 'accept-encoding': encodings } });

  it('is the page at every screen address', async () => {
    for (const path of ['/', '/app', '/app/', '/app/gear/ammo/1?tab=a.b']) {
      const response = await get(path);

      assert.equal(await response.text(), 'index.html');
      assert.equal(response.headers.get('cache-control'), 'no-cache');
      assert.match(
        response.headers.get('content-security-policy') ?? '',
        /default-src 'self';script-src 'self' 'wasm-unsafe-eval';/
      );
    }
  });

  it('compresses its files, and lets those with a hash be kept', async () => {
    for (const path of [BUNDLE, 'canvaskit.wasm', FONT, BUNDLE]) {
      const response = await get(`/app/${path}`);

      assert.equal(await response.text(), path);
      assert.equal(response.headers.get('content-encoding'), 'gzip');
      assert.equal(
        response.headers.get('cache-control')?.includes('immutable'),
        path === BUNDLE
      );
    }
  });

  it('sends the smallest copy that the browser accepts, under its own type', async () => {
    for (const [accepted, sent] of [
      ['gzip, deflate, br, zstd', 'br'],
      ['gzip, deflate', 'gzip'],
      ['identity', null]
    ] as const) {
      const response = await get('/app/canvaskit.wasm', accepted);

      assert.equal(await response.text(), 'canvaskit.wasm');
      assert.equal(response.headers.get('content-encoding'), sent);
      assert.equal(response.headers.get('content-type'), 'application/wasm');
      assert.match(response.headers.get('vary') ?? '', /accept-encoding/i);
    }
  });

  it('serves a file anew once it is rebuilt', async () => {
    writeWebFile('canvaskit.wasm', 'rebuilt');
    assert.equal(await (await get('/app/canvaskit.wasm')).text(), 'rebuilt');
  });

  it('serves nothing that is missing or outside its folder', async () => {
    for (const path of [
      '/app/missing.js',
      '/app/..%2Foutside.txt',
      '/nothing'
    ]) {
      assertRefused(await clientOf(server)(`GET ${path}`), 404, 'not_found');
    }
  });
});
