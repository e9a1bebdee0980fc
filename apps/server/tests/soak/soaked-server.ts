import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { sampleOf } from '../support/samples';
import {
  runCommand,
  scratchFolder,
  WITH_FAULTY_DISK
} from '../support/server-process';
import { clientOf, signUp } from '../support/test-client';

export const MAX_WAIT_MS = 10_000;

const USERS = 3;
const WRITERS_PER_USER = 2;
const WRITE_EVERY_MS = 40;
const MAX_RECOVERY_MS = 30_000;
const STEADY_REFUSALS = 20;

/** A server process under steady writes, and every write that it has acknowledged. */
export class SoakedServer {
  readonly dataDir = scratchFolder();
  /** Until an answer or the end of the connection, of any request. */
  longestWaitMs = 0;
  private readonly acknowledged = new Map<string, string[]>();
  private command: ReturnType<typeof runCommand> | undefined;
  private writers: Promise<void>[] = [];
  private url: string | undefined;
  private isWriting = true;
  private refusalCount = 0;

  constructor(private readonly databaseUrl?: string) {}

  get writeCount(): number {
    return [...this.acknowledged.values()].flat().length;
  }

  async start(): Promise<void> {
    this.command = runCommand(
      {
        DATA_DIR: this.dataDir,
        DATABASE_URL: this.databaseUrl,
        ACCESS_TOKEN_SECONDS: '86400'
      },
      [],
      WITH_FAULTY_DISK
    );
    this.url = await this.command.address();
    void this.command.ended.then(() => (this.url = undefined));
  }

  async startWriting(): Promise<void> {
    while (this.acknowledged.size < USERS) {
      const { accessToken } = await signUp({ url: this.url ?? '' });

      this.acknowledged.set(accessToken, []);
    }

    this.writers = [...this.acknowledged].flatMap(([token, ids]) =>
      Array.from({ length: WRITERS_PER_USER }, () =>
        this.keepWriting(token, ids)
      )
    );
  }

  async stop(signal: NodeJS.Signals): Promise<void> {
    const timeout = sleep(MAX_WAIT_MS, undefined, { ref: false });

    assert.ok(
      await Promise.race([this.command?.stop(signal), timeout]),
      'The server did not exit.'
    );
  }

  /** What it printed as it exited, or undefined when it stays up and answers 503. */
  async waitForExitOrRefusals(): Promise<string | undefined> {
    const deadline = performance.now() + MAX_WAIT_MS;
    const enough = this.refusalCount + STEADY_REFUSALS;

    while (this.refusalCount < enough) {
      const exit = await Promise.race([this.command?.ended, sleep(10)]);

      if (exit) {
        return exit.errors;
      }

      assert.ok(
        performance.now() < deadline,
        'The server neither exited nor refused the writes.'
      );
    }

    return undefined;
  }

  /** Until each user has had another write acknowledged. */
  async waitForWrites(): Promise<void> {
    const signal = AbortSignal.timeout(MAX_RECOVERY_MS);

    await Promise.all(
      [...this.acknowledged.values()].map(async ids => {
        for (const { length } = ids; ids.length === length;) {
          await sleep(10, undefined, { signal });
        }
      })
    );
  }

  async countLostWrites(): Promise<number> {
    let count = 0;

    for (const [token, ids] of this.acknowledged) {
      const call = clientOf({ url: this.url ?? '' }, token);
      const missing = new Set(ids);
      let page = { items: [] as { id: string }[], cursor: 0, more: true };

      while (page.more) {
        const { status, body } = await call<typeof page>(
          `GET /ammo?since=${page.cursor}`
        );

        assert.equal(status, 200);
        page = body;
        page.items.forEach(({ id }) => missing.delete(id));
      }

      count += missing.size;
    }

    return count;
  }

  async close(): Promise<void> {
    this.isWriting = false;
    await this.command?.stop('SIGKILL');
    await Promise.all(this.writers);
  }

  private async keepWriting(token: string, ids: string[]): Promise<void> {
    while (this.isWriting) {
      if (this.url) {
        const record = sampleOf('ammo');
        const start = performance.now();
        const answer = await clientOf({ url: this.url }, token)(
          'POST /ammo',
          record
        ).catch(() => undefined);

        this.longestWaitMs = Math.max(
          this.longestWaitMs,
          performance.now() - start
        );

        if (answer?.status === 201) {
          ids.push(record.id);
        } else if (answer?.status === 503) {
          this.refusalCount += 1;
        }
      }

      await sleep(WRITE_EVERY_MS);
    }
  }
}
