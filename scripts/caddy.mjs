import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

/** Keeps Caddy to loopback and its own certificates, and out of the system's trust store. */
const TEST_OPTIONS = `{
	admin off
	local_certs
	skip_install_trust
	ocsp_stapling off
	auto_https disable_redirects
	default_bind 127.0.0.1
}
`;

export const hasCaddy = () => spawnSync('caddy', ['version']).status === 0;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');

  await once(server, 'listening');

  const { port } = server.address();

  await once(server.close(), 'close');

  return port;
}

function replaceOnce(text, old, replacement) {
  assert.ok(text.includes(old), `The Caddyfile no longer names ${old}.`);

  return text.replace(old, replacement);
}

/** Runs the Caddyfile in front of a server. `work` gets a function that sends a request over HTTPS and gives its status. */
export async function withCaddy({ caddyfile, folder, serverUrl }, work) {
  const port = await findFreePort();
  const config = join(folder, 'Caddyfile');
  const site = replaceOnce(
    replaceOnce(
      readFileSync(caddyfile, 'utf8'),
      'shooting.example.org',
      `localhost:${port}`
    ),
    '127.0.0.1:3000',
    new URL(serverUrl).host
  );

  async function send(path, { headers, body } = {}) {
    const call = request({
      host: '127.0.0.1',
      port,
      path,
      method: body ? 'POST' : 'GET',
      headers: {
        host: `localhost:${port}`,
        'content-type': 'application/json',
        ...headers
      },
      agent: false,
      ca: readFileSync(join(folder, 'caddy/pki/authorities/local/root.crt'))
    }).end(body);
    const [response] = await once(call, 'response');

    return response.resume().statusCode;
  }

  writeFileSync(config, TEST_OPTIONS + site);

  const caddy = spawn('caddy', ['run', '--config', config], {
    env: {
      PATH: process.env.PATH,
      HOME: folder,
      XDG_DATA_HOME: folder,
      XDG_CONFIG_HOME: folder
    },
    stdio: ['ignore', 'ignore', 'pipe']
  });
  const exited = once(caddy, 'exit');
  const deadline = Date.now() + 30_000;
  let log = '';

  caddy.stderr.on('data', text => (log += text));

  try {
    while ((await send('/health').catch(() => 0)) !== 200) {
      assert.ok(caddy.exitCode === null && Date.now() < deadline, log);
      await sleep(100);
    }

    await work(send);
  } finally {
    caddy.kill();
    await exited;
  }
}
