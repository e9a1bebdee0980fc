import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { it, type TestContext } from 'node:test';
import { PGlite } from '@electric-sql/pglite';
import {
  createDraftSession,
  listEditVersions
} from '@shooting/domain/entry/draft-session';
import type { SessionDraft } from '@shooting/domain/entry/session-draft';
import { countShots } from '@shooting/domain/sessions/counted-shots';
import { summariseSession } from '@shooting/domain/sessions/session-summary';
import { ApiClient } from '@shooting/sync/client/api-client';
import { SyncEngine } from '@shooting/sync/engine/sync-engine';
import type { Grant } from '@shooting/sync/protocol/accounts';
import { createMemoryStore } from '@shooting/sync/store/key-value-store';
import { RecordStore } from '@shooting/sync/store/record-store';
import pg from 'pg';
import { restoreFromFile } from '../../src/backup/backup-file';
import { startServer, type ServerOptions } from '../../src/server';
import { withDefaults } from '../../src/settings';
import { optionsFor } from '../scoreboard/scoreboard-rig';
import { RELEASE_0_2 } from '../support/release-0.2';
import { scratchFolder } from '../support/server-process';
import { startStandInScoreboard } from '../support/stand-in/stand-in-scoreboard';
import {
  assertHolds,
  clientOf,
  PASSWORD,
  type Json
} from '../support/test-client';
import { createTestDatabase, NEEDS_POSTGRES } from '../support/test-server';

const { shown, secretKey, databaseSql } = RELEASE_0_2;

const copyPhone = () =>
  createMemoryStore(new Map(Object.entries(RELEASE_0_2.phoneStore)));

function listFigures(store: RecordStore) {
  return Object.fromEntries(
    store.summaries
      .all()
      .map(each => [
        each.id,
        [
          each.day,
          each.disciplineCode,
          each.source,
          each.total,
          each.innerTens,
          each.shotCount,
          each.warmupShots,
          each.potential,
          store.get('sessions', each.id)?.notes
        ]
          .join(' ')
          .trim()
      ])
  );
}

it('opens a phone store of 0.2 whole, wherever its upgrade is killed', async () => {
  for (let written = 0, wasKilled = true; wasKilled; written++) {
    const device = copyPhone();
    let left = written;

    wasKilled = await RecordStore.open(
      {
        ...device,
        async write(entries) {
          await device.write(entries.slice(0, Math.max(0, left)));
          assert.ok((left -= entries.length) >= 0);
        }
      },
      Date.now
    ).then(
      () => false,
      () => true
    );

    const store = await RecordStore.open(device, Date.now);
    const { unsent, conflicts } = store.outbox.state();

    assert.deepEqual(listFigures(store), shown.phone);
    assert.equal(unsent.filter(({ kind }) => kind === 'sessions').length, 3);
    assert.equal(conflicts[0]?.mine.data?.notes, 'Lost the conflict');
    assert.ok(conflicts[0].mine.data.capture);
    assert.equal(store.listDeleted('sessions').length, 2);
    assert.deepEqual(
      store.list('dismissals').map(({ offer }) => offer),
      ['score-sighters']
    );
  }
});

it('saves the drafts that 0.2 kept', async () => {
  const store = await RecordStore.open(copyPhone(), Date.now);
  const clock = { nowMs: Date.now(), timeZone: 'Europe/Madrid' };
  const read = (name: string) =>
    store.local.get<Record<'draft' | 'opened', SessionDraft>>(
      `session-draft.${name}`
    )!;
  const [editedId = ''] = Object.keys(shown.phone);
  const { draft, opened } = read(editedId);
  const edited = listEditVersions(
    store.get('sessions', editedId)!,
    draft,
    opened,
    clock
  );

  assertHolds(
    summariseSession('', createDraftSession(read('new').draft, clock)),
    { disciplineCode: '25m-pistol', day: '2026-10-07', total: 9 }
  );
  assert.deepEqual(edited.base, edited.theirs);
  assert.equal(countShots(edited.mine).series[0]?.[0]?.value, 2);
});

async function assertAccountIsWhole(
  context: TestContext,
  options: ServerOptions
) {
  const standIn = await startStandInScoreboard();
  const server = await startServer({
    port: 0,
    secretKey,
    ...optionsFor(standIn),
    ...options
  });

  context.after(() => standIn.close());
  Object.assign(standIn.addAccount(), shown.scoreboard);

  try {
    const { body: tokens } = await clientOf(server)<Grant>('POST /auth/login', {
      email: 'shooter@example.com',
      password: PASSWORD
    });
    const call = clientOf(server, tokens.accessToken);
    const { items } = (await call<{ items: Json[] }>('GET /sessions')).body;

    assert.equal(items.length, shown.api.length);
    // A lone total no longer stands for the first stage, so its series are left out here.
    shown.api.forEach(({ seriesTotals, ...old }, at) =>
      assertHolds(items[at], old)
    );
    assertHolds((await call('POST /scoreboard/sync', { full: true })).body, {
      status: 'linked',
      added: 0,
      updated: 0
    });

    const store = await RecordStore.open(copyPhone(), Date.now);

    await new SyncEngine({
      store,
      newId: randomUUID,
      pause: async () => undefined,
      api: new ApiClient({
        server: { url: server.url, fetch },
        tokens,
        keepTokens: async () => undefined
      })
    }).run();

    const { unsent, conflicts } = store.outbox.state();

    assert.deepEqual(listFigures(store), shown.afterSync);
    assert.deepEqual([unsent.length, conflicts.length], [0, 1]);
  } finally {
    await server.close();
  }
}

it('opens an embedded database of 0.2, and takes its phone’s unsent work', async context => {
  const dataDir = scratchFolder();
  const database = await PGlite.create(join(dataDir, 'database'));

  await database.exec(databaseSql);
  await database.close();
  await assertAccountIsWhole(context, { dataDir });
});

it('opens a PostgreSQL database of 0.2', NEEDS_POSTGRES, async context => {
  const { url, drop } = await createTestDatabase();
  const client = new pg.Client(url);

  context.after(drop);
  await client.connect();
  await client.query(databaseSql).finally(() => client.end());
  await assertAccountIsWhole(context, { dataDir: null, databaseUrl: url });
});

it('restores a backup of 0.2', async context => {
  const dataDir = scratchFolder();

  await restoreFromFile(
    withDefaults({ dataDir, secretKey }),
    RELEASE_0_2.backupPath
  );
  await assertAccountIsWhole(context, { dataDir });
});
