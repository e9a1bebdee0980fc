// Usage: node scripts/check-package.mjs [SOURCE]
// Installs the package in an empty folder and does the main job with it. SOURCE is anything that
// `npm install` takes, such as a git URL; by default the checkout is packed into a tarball.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { hasCaddy, withCaddy } from './caddy.mjs';
import { ROOT } from './workspace.mjs';

const folder = mkdtempSync(join(tmpdir(), 'shooting-package-'));
const command = join(folder, 'node_modules/.bin/shooting-sport-training');
const deploy = join(folder, 'node_modules/shooting-sport-training/deploy');
const asOperator = {
  cwd: folder,
  env: {
    PATH: process.env.PATH,
    PORT: '0',
    DATA_DIR: 'data',
    BACKUP_PASSPHRASE: randomUUID()
  },
  stdio: ['ignore', 'pipe', 'inherit']
};
const credentials = { email: 'shooter@example.com', password: randomUUID() };

function npm(cwd, ...parameters) {
  execFileSync('npm', [...parameters, '--loglevel=error'], {
    cwd,
    stdio: 'inherit'
  });
}

function pack() {
  npm(ROOT, 'pack', '--pack-destination', folder);

  return `./${readdirSync(folder).find(name => name.endsWith('.tgz'))}`;
}

/** With the command and the settings of the shipped systemd unit. */
function spawnAsUnit() {
  const unit = readFileSync(
    join(deploy, 'shooting-sport-training.service'),
    'utf8'
  );
  const [, execStart] = /^ExecStart=(.*)/m.exec(unit);
  const variables = [...unit.matchAll(/^Environment=(\w+)=(.*)/gm)].map(match =>
    match.slice(1)
  );

  return spawn(execStart.replace('/opt/shooting', folder), {
    ...asOperator,
    env: { ...Object.fromEntries(variables), ...asOperator.env }
  });
}

async function withServer(work) {
  const server = spawnAsUnit();
  const exited = once(server, 'exit');

  try {
    const [line] = await Promise.race([
      once(createInterface(server.stdout), 'line'),
      exited
    ]);
    const [url] =
      /http:\/\/[^/]+/.exec(line) ?? assert.fail('The server did not start.');

    await work(url);
  } finally {
    server.kill();
    await exited;
  }

  assert.equal(server.exitCode, 0);
}

async function call(url, { accessToken, body } = {}) {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${accessToken}`
    },
    body: JSON.stringify(body)
  });

  assert.ok(response.ok, `${url} answered ${response.status}.`);

  return response;
}

/** npm leaves some names out of a package, so each file that the app names is asked for. */
async function loadWebApp(url) {
  const worker = await (await call(`${url}/app/sw.js`)).text();
  const paths = [...worker.matchAll(/\burl:"([^"]+)"/g)].map(
    ([, path]) => path
  );

  assert.ok(
    paths.includes('canvaskit.wasm'),
    'The service worker lists no files.'
  );

  for (const path of paths) {
    await (await call(`${url}/app/${path}`)).arrayBuffer();
  }
}

async function logMatch(url) {
  const { accessToken } = await (
    await call(`${url}/auth/signup`, { body: credentials })
  ).json();

  await call(`${url}/sessions`, {
    accessToken,
    body: {
      id: randomUUID(),
      disciplineCode: '10m-air-pistol',
      date: new Date().toISOString(),
      source: 'manual',
      shots: [10, 9, 8].map((value, at) => ({
        seriesNo: 1,
        index: at + 1,
        value
      }))
    }
  });
}

async function findMatch(url) {
  const grant = await (
    await call(`${url}/auth/login`, { body: credentials })
  ).json();
  const { items } = await (await call(`${url}/sessions`, grant)).json();

  assert.deepEqual(
    items.map(({ total }) => total),
    [27]
  );
}

async function checkThroughProxy(url, send) {
  const { accessToken } = await (
    await call(`${url}/auth/login`, { body: credentials })
  ).json();
  const sync = JSON.stringify({
    format: 2,
    epoch: null,
    cursor: 0,
    operations: []
  });
  const guess = JSON.stringify({
    email: 'nobody@example.com',
    password: 'a guess'
  });

  assert.equal(await send('/app/'), 200);
  assert.equal(
    await send('/sync', {
      headers: { authorization: `Bearer ${accessToken}` },
      body: sync.padEnd(5 * 2 ** 20)
    }),
    200
  );

  // An address that the caller claims must not get round the count of guesses.
  for (let count = 1; count <= 11; count++) {
    assert.equal(
      await send('/auth/login', {
        headers: { 'x-forwarded-for': `192.0.2.${count}` },
        body: guess
      }),
      count <= 10 ? 401 : 429
    );
  }
}

async function checkHttps(serverUrl) {
  if (hasCaddy()) {
    await withCaddy(
      { caddyfile: join(deploy, 'Caddyfile'), folder, serverUrl },
      send => checkThroughProxy(serverUrl, send)
    );
    console.log('The Caddyfile serves it over HTTPS.');
  } else {
    assert.notEqual(process.env.CI, 'true', 'No Caddy on PATH.');
    console.warn('*** SKIPPED: the Caddyfile. Put Caddy on PATH to run it ***');
  }
}

try {
  writeFileSync(join(folder, 'package.json'), '{"private":true}');
  npm(folder, 'install', '--no-audit', '--no-fund', process.argv[2] ?? pack());
  await withServer(async url => {
    await loadWebApp(url);
    await logMatch(url);
    await checkHttps(url);
    execFileSync(command, ['backup', 'backup.age'], asOperator);
  });
  rmSync(join(folder, 'data'), { recursive: true });
  execFileSync(command, ['restore', 'backup.age'], asOperator);
  await withServer(findMatch);
  console.log('The package installs, serves the app and keeps a session.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
