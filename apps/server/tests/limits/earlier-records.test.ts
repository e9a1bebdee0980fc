import { ApiClient } from '@shooting/sync/client/api-client';
import { SyncEngine } from '@shooting/sync/engine/sync-engine';
import { createMemoryStore } from '@shooting/sync/store/key-value-store';
import { RecordStore } from '@shooting/sync/store/record-store';
import { makeSession } from '@shooting/testing/sample/session-fields';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { grants } from '../../src/auth/auth.table';
import { backUp } from '../../src/backup/back-up';
import { restoreBackup } from '../../src/backup/restore';
import type { RunningServer } from '../../src/server';
import { makeLongLicence } from '../support/samples';
import { assertHolds, signUp, type Json } from '../support/test-client';
import { startTestServer } from '../support/test-server';

describe('a record that a device stored before today’s limits', () => {
  let server: RunningServer;

  async function queueOnDevice(kind: 'sessions' | 'licences', data: Json) {
    const shooter = await signUp(server);
    const id = randomUUID();
    const store = await RecordStore.open(
      createMemoryStore(new Map()),
      Date.now
    );
    const engine = new SyncEngine({
      store,
      newId: randomUUID,
      api: new ApiClient({
        server: { url: server.url, fetch },
        tokens: shooter,
        keepTokens: async () => undefined
      })
    });

    await store.database.write('save', batch =>
      batch.put({ kind, id }, { data, rev: 0, dirty: true })
    );

    return {
      id,
      store,
      async syncAndRead() {
        await engine.run();

        return (await shooter.call(`GET /${kind}/${id}`)).body;
      }
    };
  }

  before(async () => (server = await startTestServer()));
  after(() => server.close());

  for (const fields of [
    { pricePerRound: 1500 },
    { day: '0026-03-01' },
    { day: '9999-12-31' }
  ]) {
    it(`uploads, returns after a restore, takes an edit and is deleted with ${JSON.stringify(fields)}`, async () => {
      const session = { ...makeSession({}), ...fields };
      const { id, store, syncAndRead } = await queueOnDevice(
        'sessions',
        session
      );
      const lines: string[] = [];

      await assert.rejects(
        store.save('sessions', randomUUID(), session),
        /1,000|1900/
      );
      await backUp(server.context.db, async line => lines.push(line));
      assertHolds(await syncAndRead(), fields);
      await restoreBackup(server.context, lines);
      assertHolds(await syncAndRead(), fields);
      await store.update('sessions', id, data => ({ ...data, notes: 'Calm' }));
      assertHolds(await syncAndRead(), { ...fields, notes: 'Calm' });
      await store.remove('sessions', id);
      assert.ok((await syncAndRead()).deletedAt);
    });
  }

  const { id: _id, ...longLicence } = makeLongLicence(50);

  it('uploads at twice the limit on a record, but cannot grow after that', async () => {
    const { id, store, syncAndRead } = await queueOnDevice(
      'licences',
      longLicence
    );

    await server.context.db.update(grants).set({ signedInAt: null });
    assertHolds(await syncAndRead(), longLicence);
    await store.update('licences', id, data => ({ ...data, number: 'Longer' }));
    assertHolds(await syncAndRead(), longLicence);
    assert.equal(store.outbox.state().unsent[0]?.problem, 'record_too_large');
  });

  it('is no excuse for a large record from a later sign-in', async () => {
    const { id, store, syncAndRead } = await queueOnDevice(
      'licences',
      longLicence
    );

    assert.equal((await syncAndRead()).code, 'not_found');
    assert.equal(store.outbox.state().unsent[0]?.problem, 'record_too_large');
    assert.deepEqual(store.get('licences', id), { ...longLicence, id });
  });
});
