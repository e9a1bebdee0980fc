import { randomUUID } from 'node:crypto';
import { ApiClient } from '@shooting/sync/client/api-client';
import { SyncEngine } from '@shooting/sync/engine/sync-engine';
import { createFakeServer } from '@shooting/testing/fake/fake-server';
import { openDevice } from './device';

/** Gives a function that signs in one more empty device. */
export async function openSyncedAccount() {
  const fake = createFakeServer(Date.now);
  const user = fake.accounts.create('shooter@example.com', 'ten point nine');

  return async () => {
    const device = await openDevice(user.id);
    const api = new ApiClient({
      tokens: await fake.accounts.grant(user),
      keepTokens: async () => undefined,
      server: fake
    });
    const engine = new SyncEngine({
      store: device.store,
      api,
      newId: randomUUID
    });

    return { ...device, userId: user.id, sync: () => engine.run() };
  };
}
