import { PGlite } from '@electric-sql/pglite';
import { PUBLIC_KINDS } from '@shooting/domain/public-api/public-records';
import type { Grant } from '@shooting/sync/protocol/accounts';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { brotliDecompressSync } from 'node:zlib';
import { restoreFromFile } from '../../src/backup/backup-file';
import { startServer } from '../../src/server';
import { withDefaults } from '../../src/settings';
import { sampleOf } from '../support/samples';
import { scratchFolder } from '../support/server-process';
import {
  assertHolds,
  clientOf,
  PASSWORD,
  type Json
} from '../support/test-client';

// Version 0.1 wrote these files. Never remake them: add a pair beside them when a format changes.
const FIXTURES = join(import.meta.dirname, '../fixtures');

const settings = withDefaults({ port: 0, dataDir: scratchFolder() });

async function assertSampleAccount(): Promise<void> {
  const server = await startServer(settings);

  try {
    const { body: grant } = await clientOf(server)<Grant>('POST /auth/login', {
      email: 'shooter@example.com',
      password: PASSWORD
    });
    const call = clientOf(server, grant.accessToken);
    const list = async (kind: string) =>
      (await call<{ items: Json[] }>(`GET /${kind}`)).body.items;
    const counts = await Promise.all(
      PUBLIC_KINDS.map(async kind => (await list(kind)).length)
    );

    assert.equal(grant.user.hand, 'left');
    assert.deepEqual(counts.filter(Boolean), [3, 1, 2, 1, 1, 1, 1, 1]);
    assert.deepEqual(
      (await list('sessions')).map(({ total }) => total),
      [540, 558, 561]
    );
    assertHolds((await list('purchases'))[0], {
      quantity: 500,
      totalPrice: 19.99
    });
    assert.ok((await list('ammo'))[1]?.deletedAt);
    assert.equal((await call('GET /scoreboard/link')).body.status, 'linked');
    assert.equal((await call('POST /sights', sampleOf('sights'))).status, 201);
  } finally {
    await server.close();
  }
}

it('opens the embedded database of version 0.1', async () => {
  const archive = brotliDecompressSync(
    readFileSync(join(FIXTURES, 'database-0.1.tar.br'))
  );
  const unpacked = await PGlite.create(
    join(settings.dataDir ?? '', 'database'),
    { loadDataDir: new Blob([archive]) }
  );

  await unpacked.close();
  await assertSampleAccount();
});

it('restores a backup of version 0.1', async () => {
  await restoreFromFile(settings, join(FIXTURES, 'backup-0.1.gz'));
  await assertSampleAccount();
});
