import { isSameJson } from '@shooting/domain/json';
import { upgradeLocalValue } from '@shooting/domain/migrations/upgrade-local-value';
import {
  AccountUpgrader,
  upgradeContent
} from '@shooting/domain/migrations/upgrade-records';
import type { Data } from '@shooting/domain/schemas/kinds';
import { recordKey, type RecordState } from '../protocol/messages';
import type { Entry, KeyValueStore } from './key-value-store';
import {
  KEY,
  PREFIX,
  STORE_FORMAT,
  type Conflict,
  type LocalRecord
} from './store-format';

function read<T>(device: KeyValueStore, key: string): T | undefined {
  const text = device.read(key);

  return text === undefined ? undefined : (JSON.parse(text) as T);
}

function* listRecords(device: KeyValueStore) {
  for (const key of device.keys()) {
    const [, kind = '', id = ''] = key.split('/');
    const record =
      key.startsWith(PREFIX.record) && read<LocalRecord>(device, key);

    if (record) {
      yield { key, kind, id, record };
    }
  }
}

function planConflictUpgrades(
  device: KeyValueStore,
  upgrader: AccountUpgrader
) {
  return device.keys().flatMap((key): Entry[] => {
    const conflict =
      key.startsWith(PREFIX.conflict) && read<Conflict>(device, key);
    const data =
      conflict && upgrader.upgradeCopy({ ...conflict, ...conflict.mine });

    return data
      ? [
          [
            key,
            JSON.stringify({ ...conflict, mine: { ...conflict.mine, data } })
          ]
        ]
      : [];
  });
}

/** The server rewrites its own copies, so only an added record is queued. */
function planAccountUpgrade(device: KeyValueStore): Entry[] {
  const upgrader = new AccountUpgrader();

  for (const { kind, id, record } of listRecords(device)) {
    upgrader.add({ kind, id, ...record });
  }

  const plan = upgrader.finish().flatMap(({ data, ...address }): Entry[] => {
    const key = recordKey(address);
    const old = read<LocalRecord>(device, PREFIX.record + key);
    const record: LocalRecord = { ...(old ?? { rev: 0, dirty: true }), data };

    if (record.sent?.state?.data) {
      // Its operation may be known to the server, so the newer content must still follow it.
      record.sent.state = {
        ...record.sent.state,
        data: { ...record.sent.state.data, ...pickChanges(old?.data, data) }
      };
    }

    return [
      ...(old ? [] : [[PREFIX.queued + key, '1'] satisfies Entry]),
      [PREFIX.record + key, JSON.stringify(record)]
    ];
  });

  return [...plan, ...planConflictUpgrades(device, upgrader)];
}

function pickChanges(
  before: RecordState['data'] | undefined,
  after: NonNullable<RecordState['data']>
) {
  return Object.fromEntries(
    Object.keys({ ...before, ...after })
      .filter(name => !isSameJson(before?.[name], after[name]))
      .map(name => [name, after[name]])
  );
}

function upgradeState<T extends RecordState>(kind: string, state: T): T {
  return { ...state, data: upgradeContent(kind, state.data) };
}

function readSession(device: KeyValueStore, id: string) {
  const key = PREFIX.record + recordKey({ kind: 'sessions', id });
  const data = read<LocalRecord>(device, key)?.data;

  return data
    ? (upgradeContent('sessions', data) as Data<'sessions'>)
    : undefined;
}

function* upgradeEach(device: KeyValueStore): Generator<Entry> {
  for (const { key, kind, record } of listRecords(device)) {
    const { sent } = record;

    yield [
      key,
      JSON.stringify({
        ...upgradeState(kind, record),
        sent: sent?.state
          ? { ...sent, state: upgradeState(kind, sent.state) }
          : sent
      })
    ];
  }

  for (const key of device.keys()) {
    const conflict =
      key.startsWith(PREFIX.conflict) && read<Conflict>(device, key);

    if (key.startsWith(PREFIX.local)) {
      yield [
        key,
        JSON.stringify(
          upgradeLocalValue(
            key.slice(PREFIX.local.length),
            read(device, key),
            id => readSession(device, id)
          )
        )
      ];
    }

    if (conflict) {
      yield [
        key,
        JSON.stringify({
          ...conflict,
          mine: upgradeState(conflict.kind, conflict.mine)
        })
      ];
    }
  }
}

/** From format 1. A kill at any point leaves a store that the next start upgrades to the same result. */
export async function upgradeStore(device: KeyValueStore): Promise<void> {
  const plan =
    read<Entry[]>(device, KEY.upgradePlan) ?? planAccountUpgrade(device);

  await device.write([
    [KEY.upgradePlan, JSON.stringify(plan)],
    ...upgradeEach(device),
    ...plan,
    [KEY.format, String(STORE_FORMAT)],
    [KEY.upgradePlan, null]
  ]);
}
