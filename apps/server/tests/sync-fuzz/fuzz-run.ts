import assert from 'node:assert/strict';
import { importedSessionId } from '@shooting/domain/schemas/derived-ids';
import {
  seededRandom,
  type SeededRandom
} from '@shooting/testing/sample/seeded-random';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { packShots } from '@shooting/domain/sessions/packed-shots';
import {
  makeSession,
  type SessionFields
} from '@shooting/testing/sample/session-fields';
import type { FuzzAccount } from './fuzz-account';
import { FuzzDevice } from './fuzz-device';
import { FuzzJudge } from './fuzz-judge';
import { FAULT_CHANCE, FuzzNetwork } from './fuzz-network';
import { versionOf } from './lineage';
import type { Sabotage } from './sabotage';

const STEPS = 24;

function listNines(count: number) {
  const shot = {
    seriesNo: 1,
    value: 9,
    hasDecimal: false,
    isX: false,
    isWarmup: false
  };

  return Array.from({ length: count }, (_, at) => ({ ...shot, index: at + 1 }));
}

function sessionOf(shots: number, fields: SessionFields): Session {
  return makeSession({ shots: packShots(listNines(shots)), ...fields });
}

/** One seeded story of up to three devices, a scoreboard and an unreliable network. */
export class FuzzRun {
  private readonly random: SeededRandom;
  private readonly devices: FuzzDevice[];
  private readonly network: FuzzNetwork;
  private readonly judge = new FuzzJudge();
  private readonly cloud: { id: string; shots: number };
  private restoreBackup?: () => Promise<void>;
  private wasRestored = false;
  private ticks = 0;

  constructor(
    seed: number,
    private readonly account: FuzzAccount,
    sabotage: Sabotage = {}
  ) {
    this.random = seededRandom(seed);
    this.cloud = {
      id: importedSessionId(account.userId, 'sius', 'one'),
      shots: 0
    };
    this.network = new FuzzNetwork({
      server: account.server,
      random: this.random,
      sabotage,
      onAnswer: (...exchange) => this.judge.noteConflicts(...exchange),
      meanwhile: () => {
        const device = this.pick(this.devices);

        return device.isSyncing ? this.edit(device) : device.sync();
      }
    });
    this.devices = Array.from(
      { length: this.random.int(1, 3) },
      () =>
        new FuzzDevice({
          server: this.network,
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

    this.network.isCalm = true;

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

    await this.assertOutcome();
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
      await this.network.deliverDuplicate();
    } else if (!this.restoreBackup) {
      this.restoreBackup = await this.account.backUp();
    } else if (!this.wasRestored) {
      await this.restoreServer(this.restoreBackup);
    }
  }

  private growCloudSession(): Promise<unknown> {
    return this.account.writeFromScoreboard({
      via: 'provider',
      source: 'sius',
      id: 'one',
      startedAt: Date.UTC(2026, 5),
      disciplineHint: '10m-air-pistol',
      shots: listNines(++this.cloud.shots)
    });
  }

  private async restoreServer(restore: () => Promise<void>): Promise<void> {
    for (const device of this.devices) {
      await device.startIfDead();
      this.judge.excuseUnanswered(device.store);
    }

    this.wasRestored = true;
    this.network.dropDuplicates();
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
      this.judge.lineageOf(id).add(version, versionOf(before));
    }
  }

  private async restoreLosingCopy(device: FuzzDevice): Promise<void> {
    await device.startIfDead();
    device.fuse = Infinity;

    const [conflict] = device.store.outbox.state().conflicts;

    if (conflict) {
      const current = versionOf(device.store.database.read(conflict));
      const lineage = this.judge.lineageOf(conflict.id);
      const notes = `note ${++this.ticks}`;

      await device.store.outbox.restoreMine(conflict);
      // Edited at once, so that no version stands twice in the lineage.
      lineage.add(notes, current);
      lineage.add(notes, versionOf(conflict.mine));
      await device.store.save('sessions', conflict.id, {
        ...((conflict.mine.data as Session | null) ?? sessionOf(3, {})),
        notes
      });
    }
  }

  private async assertOutcome(): Promise<void> {
    const { devices, cloud } = this;
    const rows = await this.account.readSessions();

    this.judge.assertSound(
      rows,
      devices.map(({ store }) => store)
    );
    assert.ok(
      this.wasRestored || devices.every(device => device.signInsEnded === 0),
      'A device was signed out.'
    );
    assert.equal(
      (rows.find(({ id }) => id === cloud.id)?.data as Session | undefined)
        ?.capture.shots,
      cloud.shots > 0 ? sessionOf(cloud.shots, {}).capture.shots : undefined,
      'The scoreboard’s shots were lost.'
    );
  }
}
