import { randomUUID } from 'node:crypto';
import { createFakeServer } from '@shooting/testing/fake/fake-server';
import { ApiClient } from '../src/client/api-client';
import type { Server } from '../src/client/http';
import { SyncEngine } from '../src/engine/sync-engine';
import { createMemoryStore } from '../src/store/key-value-store';
import { RecordStore } from '../src/store/record-store';

export const makeLot = (name: string) => ({ name, calibre: '.22 LR' });

export function createAccount() {
  const fake = createFakeServer(Date.now);
  const user = fake.accounts.create('shooter@example.com', 'ten point nine');

  async function createDevice(lots = 0, fetch: Server['fetch'] = fake.fetch) {
    const store = await RecordStore.open(createMemoryStore(), Date.now);
    const api = new ApiClient({
      tokens: await fake.accounts.grant(user),
      keepTokens: async () => undefined,
      server: { url: fake.url, fetch }
    });
    const engine = new SyncEngine({ store, api, newId: randomUUID });
    const ids = Array.from({ length: lots }, () => randomUUID());

    await store.saveMany(
      ids.map((id, at) => ({ kind: 'ammo', id, data: makeLot(`Lot ${at}`) }))
    );

    return { store, engine, ids };
  }

  return { fake, user, createDevice };
}
