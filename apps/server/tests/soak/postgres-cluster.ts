import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { scratchFolder } from '../support/server-process';

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');

  await once(server, 'listening');

  const { port } = server.address() as AddressInfo;

  await once(server.close(), 'close');

  return port;
}

/** A PostgreSQL of the soak's own, on loopback, which it is free to restart. */
export async function startPostgresCluster() {
  const tools = execFileSync('pg_config', ['--bindir']).toString().trim();
  const folder = scratchFolder();
  const port = await findFreePort();
  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid?.() === 0;
  const asOwner = isRoot ? ['runuser', '-u', 'postgres', '--'] : [];
  const run = (tool: string, ...parameters: string[]) =>
    promisify(execFile)(
      'env',
      [
        ...asOwner,
        join(tools, tool),
        '-D',
        join(folder, 'data'),
        ...parameters
      ],
      { cwd: folder }
    );
  const start = () =>
    run(
      'pg_ctl',
      'start',
      '-w',
      '-l',
      'log',
      '-o',
      `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1`
    );

  if (isRoot) {
    execFileSync('chown', ['postgres', folder]);
  }

  await run('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8');
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    /** `immediate` is a crash: the next start recovers from the log. */
    stop: (mode: 'fast' | 'immediate') =>
      run('pg_ctl', 'stop', '-w', '-m', mode)
  };
}
