import assert from 'node:assert/strict';
import {
  seededRandom,
  type SeededRandom
} from '@shooting/domain/sample/seeded-random';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { packShots } from '@shooting/domain/sessions/packed-shots';
import { summariseSession } from '@shooting/domain/sessions/session-summary';
import type { Server } from '@shooting/sync/client/http';
import type {
  SyncRequest,
  SyncResponse
} from '@shooting/sync/protocol/messages';
import { isSameState } from '@shooting/sync/protocol/record-state';
import type { Entry } from '@shooting/sync/store/key-value-store';
import type { FuzzAccount } from './fuzz-account';
import { FuzzDevice } from './fuzz-device';
import { Lineage, versionOf } from './lineage';

/** Takes one rule of the protocol out, to show that the fuzzer notices. */
export interface Sabotage {
  request?: (request: SyncRequest, random: SeededRandom) => void;
  response?: (response: SyncResponse) => void;
  writes?: (entries: readonly Entry[]) => readonly Entry[];
}

const STEPS = 24;
const FAULT_CHANCE = 0.12;

function sessionOf(shots: number, fields: Partial<Session>): Session {
  const shot = {
    seriesNo: 1,
    value: 9,
    hasDecimal: false,
    isX: false,
    isWarmup: false
  };

  return {
    disciplineCode: '10m-air-pistol',
    date: '2026-06-01T10:00:00Z',
    day: '2026-06-01',
    source: 'manual',
    shots: packShots(
      Array.from({ length: shots }, (_, at) => ({ ...shot, index: at + 1 }))
    ),
    ...fields
  };
}

/** One seeded story of up to three devices, a scoreboard and an unreliable network. */
export class FuzzRun {
  private readonly random: SeededRandom;
  private readonly devices: FuzzDevice[];
  private readonly lineages = new Map<string, Lineage>();
  private readonly delayed: (() => Promise<unknown>)[] = [];
  /** A restore forgot whether their last operation was applied, so a needless conflict is possible. */
  private readonly inDoubt = new Set<string>();
  private readonly falseConflicts: string[] = [];
  private readonly cloud: { id: string; shots: number };
  private restoreBackup?: () => Promise<void>;
  private wasRestored = false;
  private isCalm = false;
  private ticks = 0;

  constructor(
    seed: number,
    private readonly account: FuzzAccount,
    private readonly sabotage: Sabotage = {}
  ) {
    this.random = seededRandom(seed);
    this.cloud = { id: this.random.id(), shots: 0 };
    this.lineages.set(this.cloud.id, new Lineage());
    this.devices = Array.from(
      { length: this.random.int(1, 3) },
      () =>
        new FuzzDevice({
          server: {
            url: account.server.url,
            fetch: (...call) => this.overNetwork(call)
          },
          signIn: account.signIn,
          now: () => 1.8e12 + ++this.ticks,
          newId: this.random.id,
          reorder: sabotage.writes ?? (entries => entries)
        })
    );
  }

  async run(): Promise<void> {
    for (let step = 0; step < STEPS; step++) {
      await this.step();
    }

    this.isCalm = true;

    if (this.cloud.shots > 0) {
      await this.growCloudSession();
    }

    for (const device of [...this.devices, ...this.devices]) {
      device.fuse = Infinity;
      assert.ok(
        (await device.sync()) || (await device.sync()),
        'A device cannot sync on a good network.'
      );
    }

    await this.judge();
  }

  private pick<T>(items: readonly T[]): T {
    return items[this.random.int(0, items.length - 1)]!;
  }

  private async step(): Promise<void> {
    const device = this.pick(this.devices);
    const dice = this.random.next();

    if (dice < 0.8) {
      await device.startIfDead();
      device.fuse = this.random.chance(FAULT_CHANCE)
        ? this.random.int(0, 6)
        : Infinity;
      await (dice < 0.42 ? this.edit(device) : device.sync());
    } else if (dice < 0.84) {
      await this.restoreLosingCopy(device);
    } else if (dice < 0.88) {
      await this.growCloudSession();
    } else if (dice < 0.91) {
      this.account.expireAccessTokens();
    } else if (dice < 0.93) {
      await this.delayed.shift()?.();
    } else if (!this.restoreBackup) {
      this.restoreBackup = await this.account.backUp();
    } else if (!this.wasRestored) {
      await this.restoreServer(this.restoreBackup);
    }
  }

  private growCloudSession(): Promise<void> {
    const { id } = this.cloud;

    return this.account.writeFromScoreboard(
      id,
      sessionOf(++this.cloud.shots, {
        source: 'scoreboard',
        origin: { provider: 'sius', externalId: id }
      })
    );
  }

  private async restoreServer(restore: () => Promise<void>): Promise<void> {
    for (const device of this.devices) {
      await device.startIfDead();

      for (const address of device.store.outbox.state().unsent) {
        if (device.store.database.read(address)?.sent) {
          this.inDoubt.add(address.id);
        }
      }
    }

    this.wasRestored = true;
    this.delayed.length = 0;
    await restore();
  }

  private async edit(device: FuzzDevice): Promise<void> {
    const { store } = device;
    const known = [...store.database.ids('sessions')];
    const id =
      known.length === 0 || this.random.chance(0.15)
        ? this.random.id()
        : this.pick(known);
    const read = () => store.database.read({ kind: 'sessions', id });
    const before = read();
    const lineage = this.lineages.get(id) ?? new Lineage();
    const data = {
      ...((before?.data as Session | null) ?? sessionOf(3, {})),
      notes: `note ${++this.ticks}`,
      unscoredRounds: this.ticks % 9
    };
    const isDeletion = before && !before.deletedAt && this.random.chance(0.2);
    const isSaved = await device.survives(() =>
      isDeletion
        ? store.remove('sessions', id)
        : store.save('sessions', id, data)
    );
    const version = versionOf(read());

    assert.ok(
      !isSaved || version !== versionOf(before),
      'A save left no trace.'
    );

    if (version && version !== versionOf(before)) {
      lineage.add(version, versionOf(before));
      this.lineages.set(id, lineage);
    }
  }

  private async restoreLosingCopy(device: FuzzDevice): Promise<void> {
    await device.startIfDead();
    device.fuse = Infinity;

    const [conflict] = device.store.outbox.state().conflicts;

    if (conflict) {
      const current = versionOf(device.store.database.read(conflict));

      await device.store.outbox.restoreMine(conflict);
      // Edited at once, so that no version stands twice in the lineage.
      this.lineages.get(conflict.id)?.add(`note ${++this.ticks}`, current);
      this.lineages
        .get(conflict.id)
        ?.add(`note ${this.ticks}`, versionOf(conflict.mine));
      await device.store.save('sessions', conflict.id, {
        ...((conflict.mine.data as Session | null) ?? sessionOf(3, {})),
        notes: `note ${this.ticks}`
      });
    }
  }

  private isFault(): boolean {
    return !this.isCalm && this.random.chance(FAULT_CHANCE);
  }

  private async overNetwork([url, init]: Parameters<
    Server['fetch']
  >): ReturnType<Server['fetch']> {
    const request: SyncRequest | undefined = url.endsWith('/sync')
      ? JSON.parse(init.body ?? '')
      : undefined;

    if (request) {
      this.sabotage.request?.(request, this.random);
    }

    const deliver = () =>
      this.account.server.fetch(
        url,
        request ? { ...init, body: JSON.stringify(request) } : init
      );

    if (this.isFault()) {
      this.delayed.push(deliver);
    }

    if (this.isFault()) {
      throw new Error('The request was lost.');
    }

    const answer = await deliver();
    const body = JSON.parse(await answer.text());

    if (request && answer.status === 200) {
      this.noteFalseConflicts(request, body);
      this.sabotage.response?.(body);
    }

    if (this.isFault()) {
      const device = this.pick(this.devices);

      await (device.isSyncing ? this.edit(device) : device.sync());
    }

    if (this.isFault()) {
      throw new Error('The answer was lost.');
    }

    return {
      status: answer.status,
      headers: answer.headers,
      text: async () => JSON.stringify(body)
    };
  }

  /** A conflict is true only if neither side had seen the other. */
  private noteFalseConflicts(
    { operations }: SyncRequest,
    { results }: SyncResponse
  ): void {
    results.forEach((result, at) => {
      const operation = operations[at]!;
      const lineage = this.lineages.get(operation.id);

      if (result.outcome === 'conflict' && !this.inDoubt.has(operation.id)) {
        const [mine, theirs] = [
          versionOf(operation),
          versionOf(result.current)
        ];

        if (
          !mine ||
          !theirs ||
          lineage?.descends(mine, theirs) ||
          lineage?.descends(theirs, mine)
        ) {
          this.falseConflicts.push(`${mine} against ${theirs}`);
        }
      }
    });
  }

  private async judge(): Promise<void> {
    const rows = await this.account.readSessions();
    const losingCopies = this.devices.flatMap(
      ({ store }) => store.outbox.state().conflicts
    );

    for (const [id, lineage] of this.lineages) {
      const kept = [
        rows.find(row => row.id === id),
        ...losingCopies.filter(copy => copy.id === id).map(({ mine }) => mine)
      ];

      assert.deepEqual(
        lineage.lostVersions(kept.map(versionOf)),
        [],
        'A saved version was lost.'
      );
    }

    assert.deepEqual(this.falseConflicts, [], 'A conflict was false.');

    for (const { store, signInsEnded } of this.devices) {
      assert.deepEqual(
        store.outbox.state().unsent,
        [],
        'Something was never uploaded.'
      );
      assert.ok(
        this.wasRestored || signInsEnded === 0,
        'A device was signed out.'
      );
      assert.deepEqual(
        [...store.database.ids('sessions')].sort(),
        rows.map(({ id }) => id).sort(),
        'The devices did not converge.'
      );

      for (const row of rows) {
        const summary = row.deletedAt
          ? undefined
          : summariseSession(row.id, row.data as Session);

        assert.ok(
          isSameState(
            store.database.read({ kind: 'sessions', id: row.id })!,
            row
          ),
          'The devices did not converge.'
        );
        assert.equal(
          JSON.stringify(store.summaries.get(row.id)),
          JSON.stringify(summary),
          'A summary is stale.'
        );
      }
    }

    const cloudRow = rows.find(({ id }) => id === this.cloud.id);

    assert.equal(
      cloudRow?.data?.shots,
      this.cloud.shots > 0 ? sessionOf(this.cloud.shots, {}).shots : undefined,
      'The scoreboard’s shots were lost.'
    );
  }
}
