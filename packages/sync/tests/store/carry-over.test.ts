import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createDismissal,
  getDismissalId
} from '@shooting/domain/schemas/dismissal.schema';
import {
  listSampleRecords,
  sampleHistory
} from '@shooting/testing/sample/sample-history';
import { importedSessionId } from '@shooting/domain/schemas/derived-ids';
import { makeSession } from '@shooting/testing/sample/session-fields';
import { carryOver } from '../../src/store/carry-over';
import { createMemoryStore } from '../../src/store/key-value-store';
import { RecordStore } from '../../src/store/record-store';

const move = (from: RecordStore, to: RecordStore) =>
  carryOver(
    { store: from, userId: 'lost user' },
    { store: to, userId: 'new user' }
  );

test('a lost account moves into a new one, with imports under the ids that a new link gives them', async () => {
  const history = sampleHistory({ sessions: 12, seed: 3, today: '2026-06-01' });
  const [kept, deleted] = history.sessions.map((session, at) =>
    makeSession({
      ...session,
      via: 'provider' as const,
      card: { id: `e${at}` }
    })
  );
  const dismissal = createDismissal('score-sighters', kept!.id);
  const from = await RecordStore.open(createMemoryStore(), Date.now);
  const to = await RecordStore.open(createMemoryStore(), Date.now);

  await from.saveMany(listSampleRecords(history));
  await from.save('sessions', kept!.id, kept!);
  await from.save('sessions', deleted!.id, {
    ...deleted!,
    removal: { reason: 'merged', intoId: kept!.id, replaced: {} }
  });
  await from.save('dismissals', getDismissalId(dismissal), dismissal);
  await from.remove('sessions', deleted!.id);
  await from.save('recommendations', history.firearms[0]!.id, {
    category: 'drill',
    text: '',
    status: 'done',
    linkedSessionId: kept!.id
  });
  await from.save('settings', 'hand', { value: 'right' });
  await from.local.set(`session-draft.${kept!.id}`, { id: kept!.id });
  await from.database.write('pull', batch =>
    batch.setValue('c/1', { conflictId: '1', kind: 'sessions', id: kept!.id })
  );
  await to.save('settings', 'hand', { value: 'left' });

  await move(from, to);
  await move(from, to);

  assert.equal(to.summaries.all().length, 11);
  assert.deepEqual(to.list('firearms'), from.list('firearms'));
  assert.equal(
    to.list('recommendations')[0]?.linkedSessionId,
    importedSessionId('new user', 'sius', 'e0')
  );
  assert.deepEqual(
    to.listDeleted('sessions').map(({ id }) => id),
    [importedSessionId('new user', 'sius', 'e1')]
  );

  const keptId = importedSessionId('new user', 'sius', 'e0');
  const moved = createDismissal('score-sighters', keptId);

  assert.deepEqual(to.list('dismissals'), [
    { ...moved, id: getDismissalId(moved) }
  ]);
  assert.deepEqual(to.listDeleted('sessions')[0]?.removal, {
    reason: 'merged',
    intoId: keptId,
    replaced: {}
  });
  assert.equal(to.get('settings', 'hand')?.value, 'left');
  assert.deepEqual(to.local.get(`session-draft.${keptId}`), { id: keptId });
  assert.equal(to.outbox.state().conflicts[0]?.id, keptId);
});
