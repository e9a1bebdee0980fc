import assert from 'node:assert/strict';
import { importedSessionId } from '@shooting/domain/schemas/derived-ids';
import {
  seededRandom,
  type SeededRandom
} from '@shooting/testing/sample/seeded-random';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { packShots } from '@shooting/domain/sessions/packed-shots';
import type { FuzzAccount } from './fuzz-account';
import { FuzzDevice } from './fuzz-device';
import { FuzzJudge } from './fuzz-judge';
import { FAULT_CHANCE, FuzzNetwork } from './fuzz-network';
import { FuzzUser, listNines } from './fuzz-user';
import type { Sabotage } from './sabotage';

const STEPS = 24;

/** One seeded story of up to three devices, a scoreboard and an unreliable network. */
export class FuzzRun {
  private readonly random: SeededRandom;
  private readonly devices: FuzzDevice[];
  private readonly network: FuzzNetwork;
  private readonly judge = new FuzzJudge();
  private readonly user: FuzzUser;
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
    this.user = new FuzzUser(account.userId, this.random, this.judge);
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

        return device.isSyncing ? this.user.act(device) : device.sync();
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

    const wasGone = (await this.account.readRows()).some(
      ({ id, data }) => id === this.cloud.id && !data
    );

    await this.finishSyncing();

    // A session deleted for good takes no update, and a device may have brought it back since.
    if (wasGone) {
      await this.finishSyncing();
    }

    await this.assertOutcome();
  }

  private async finishSyncing(): Promise<void> {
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
        ? this.random.int(0, 9)
        : Infinity;
      await (dice < 0.42 ? this.user.act(device) : device.sync());

      if (this.random.chance(0.2)) {
        await device.store.summaries.pack(0);
      }
    } else if (dice < 0.84) {
      await device.startIfDead();
      device.fuse = Infinity;
      await this.user.restoreLosingCopy(device);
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
    this.wasRestored = true;
    this.network.dropDuplicates();
    await restore();
  }

  private async assertOutcome(): Promise<void> {
    const { devices, cloud } = this;
    const rows = await this.account.readRows();

    this.judge.assertSound(
      rows,
      devices.map(({ store }) => store)
    );
    assert.ok(
      this.wasRestored || devices.every(device => device.signInsEnded === 0),
      'A device was signed out.'
    );

    const cloudRow = rows.find(({ id }) => id === cloud.id);

    // Null once the user has deleted it for good.
    if (cloudRow?.data !== null) {
      assert.equal(
        (cloudRow?.data as Session | undefined)?.capture.shots,
        cloud.shots > 0 ? packShots(listNines(cloud.shots)) : undefined,
        'The scoreboard’s shots were lost.'
      );
    }
  }
}
