// Usage: npm run soak [-- --faults 200 --seed 1]
import assert from 'node:assert/strict';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import { startDatabaseProxy } from '../support/database-proxy';
import { startPostgresCluster } from './postgres-cluster';
import { MAX_WAIT_MS, SoakedServer } from './soaked-server';

const { values: options } = parseArgs({
  options: {
    faults: { type: 'string', default: '200' },
    seed: { type: 'string', default: '1' }
  }
});
const { next: random } = seededRandom(Number(options.seed));
const cluster = await startPostgresCluster();
const proxy = await startDatabaseProxy(cluster.url);

type Fault = (server: SoakedServer) => Promise<void>;

const kill =
  (signal: NodeJS.Signals): Fault =>
  async server => {
    await server.stop(signal);
    await server.start();
  };

/** A log that cannot be written ends the server. A table that cannot grow only fails the writes. */
const breakDisk =
  (name: string, cause: RegExp): Fault =>
  async server => {
    writeFileSync(join(server.dataDir, name), '');

    const errors = await server.waitForExitOrRefusals();

    rmSync(join(server.dataDir, name), { force: true });

    if (errors === undefined) {
      console.log(`Stayed up through ${name}, answering 503.`);
    } else {
      assert.match(errors, cause);
      await server.start();
    }
  };

const restartDatabase =
  (mode: 'fast' | 'immediate'): Fault =>
  async () => {
    await cluster.stop(mode);
    await cluster.start();
  };

/** Some outlast the longest wait that is allowed. */
const silenceDatabase: Fault = async () => {
  proxy.setFault('silence');
  await sleep(random() ** 2 * MAX_WAIT_MS * 1.3);
  proxy.setFault(undefined);
};

async function soak(
  title: string,
  server: SoakedServer,
  faults: Record<string, Fault>
) {
  const choices = Object.entries(faults);
  const counts: Record<string, number> = {};
  let longestRecoveryMs = 0;

  try {
    await server.start();
    await server.startWriting();

    for (let done = 0; done < Number(options.faults) / 2; done++) {
      const [name, fault] =
        choices[Math.floor(random() * choices.length)] ?? assert.fail();

      await sleep(random() * 300);
      await fault(server);

      const mendedAt = performance.now();

      await server.waitForWrites();
      longestRecoveryMs = Math.max(
        longestRecoveryMs,
        performance.now() - mendedAt
      );
      counts[name] = (counts[name] ?? 0) + 1;
      assert.ok(
        server.longestWaitMs <= MAX_WAIT_MS,
        `A request waited ${Math.round(server.longestWaitMs)} ms at fault ${done + 1}, ${name}.`
      );
    }

    const lost = await server.countLostWrites();

    console.log(title, {
      faults: counts,
      acknowledged: server.writeCount,
      lost,
      longestWaitMs: Math.round(server.longestWaitMs),
      longestRecoveryMs: Math.round(longestRecoveryMs)
    });
    assert.equal(lost, 0);
  } finally {
    await server.close();
  }
}

const kills = { kill: kill('SIGKILL'), stop: kill('SIGTERM') };

try {
  await soak('Embedded', new SoakedServer(), {
    ...kills,
    failedFsync: breakDisk('fail-one-fsync', /I\/O error/),
    fullDisk: breakDisk('disk-is-full', /No space left/)
  });
  await soak('PostgreSQL', new SoakedServer(proxy.url), {
    ...kills,
    restart: restartDatabase('fast'),
    crash: restartDatabase('immediate'),
    silence: silenceDatabase
  });
} finally {
  proxy.close();
  await cluster.stop('immediate');
}
