import type { SendingRange } from '@shooting/api/scoreboard';
import { isDeepStrictEqual } from 'node:util';
import type { ServiceContext } from '../link-service';
import {
  keepProviderError,
  type ProviderError,
  type RangeProvider
} from '../provider';
import { withJitter } from '../schedule';
import type { RangeRow } from '../scoreboard.table';
import { MIN_GAP_MS, type Look } from './follow-lanes';
import type { LaneCard } from './lane-card';
import { parseRangeKey, toRangeKey } from './ranges.repository';

export const LIST_EVERY_MS = 10_000;
const FIRST_RETRY_MS = 500;
const MAX_RETRY_MS = 20_000;
/** A range that sends again within this time may have gone on shooting with its line down. */
const MAX_PAUSE_MS = 2 * 3_600_000;
/** A range that was idle before and after a shorter outage held no session during it. */
const MIN_SESSION_MS = 30 * 60_000;

export interface RangeContext extends ServiceContext<RangeProvider> {
  /** Shared by all ranges and callers. */
  listRanges: (maxAgeMs: number) => Promise<SendingRange[]>;
}

/** The one connection to a range, kept only while it is sending. It knows nothing of followers. */
export class RangeFeed {
  listed: SendingRange | undefined;
  /** Undefined while the range is out of sight. A lane that has not changed stays the same object. */
  lanes: readonly LaneCard[] | undefined;
  state: Pick<RangeRow, 'isSending' | 'problem' | 'seenAt' | 'checkedAt'>;
  private lastLanes: readonly LaneCard[] | undefined;
  private looks: Look[] = [];
  private connection: AbortController | undefined;
  private polledAt: number | undefined;
  private failures = 0;
  private dueAt = 0;
  private isClosed = false;
  private readonly key: string;

  constructor(
    private readonly context: RangeContext,
    { key, isSending, problem, seenAt, checkedAt }: RangeRow
  ) {
    this.key = key;
    this.state = { isSending, problem, seenAt, checkedAt };
  }

  /** Every sight since the last call, so that a card's last shot is kept however soon the lane is cleared. */
  takeLooks(): Look[] {
    return this.looks.splice(0);
  }

  /** True while a polled range has not been read again since that `performance.now()`. */
  isBehind(time: number): boolean {
    return this.lanes !== undefined && (this.polledAt ?? Infinity) < time;
  }

  /** Connects or disconnects as the provider's list says. A user's request overrides the backoff. */
  async check(isAsked: boolean): Promise<void> {
    const isUrgent = isAsked && !this.lanes;

    if (!isUrgent && performance.now() < this.dueAt) {
      return;
    }

    this.dueAt = performance.now() + LIST_EVERY_MS;

    try {
      const sending = await this.context.listRanges(
        isUrgent ? 0 : LIST_EVERY_MS / 2
      );

      this.listed = sending.find(range => toRangeKey(range) === this.key);
    } catch (error) {
      const failure = keepProviderError(error);

      // A range that was sending can be read without the list.
      if (!this.state.isSending) {
        return this.fail(failure);
      }

      this.context.logFailure(failure);

      return this.connect();
    }

    return this.listed ? this.connect() : this.rest();
  }

  close(): void {
    this.isClosed = true;
    this.disconnect();
  }

  private disconnect(): void {
    this.connection?.abort();
    this.connection = undefined;
    this.lanes = undefined;
  }

  /** Settles with the first sight or failure. */
  private async connect(): Promise<void> {
    if (this.connection ?? this.isClosed) {
      return;
    }

    const { signal } = (this.connection = new AbortController());
    const read = async (onSight: () => void) => {
      for await (const { lanes, polledAt } of this.context.provider.watchLanes(
        parseRangeKey(this.key),
        signal
      )) {
        signal.throwIfAborted();
        this.polledAt = polledAt;
        this.see(lanes);
        onSight();
      }
    };

    await new Promise<void>(settle => {
      read(settle)
        .catch((error: unknown) => {
          if (!signal.aborted) {
            this.disconnect();
            this.fail(keepProviderError(error));
          }
        })
        .catch((error: unknown) =>
          this.context.log.error({ err: error }, 'reading a range failed')
        )
        .finally(settle);
    });
  }

  /** Undefined when the range was known to be idle until now. */
  private findOutageStart(now: number): number | undefined {
    const { seenAt, checkedAt, problem } = this.state;

    if (seenAt && now - seenAt.getTime() < MAX_PAUSE_MS) {
      return seenAt.getTime();
    }

    const knownAt = checkedAt?.getTime() ?? (problem ? 0 : now);

    return now - knownAt < MIN_GAP_MS ? undefined : knownAt;
  }

  private see(shown: readonly LaneCard[]): void {
    const at = this.context.now();
    const before = this.lanes;
    const lanes = shown.map(
      lane =>
        before?.find(
          each => each.lane === lane.lane && isDeepStrictEqual(each, lane)
        ) ?? lane
    );

    if (!before) {
      const unseenSince = this.findOutageStart(at);

      this.looks.push({
        rangeKey: this.key,
        at,
        lanes,
        unseenSince,
        before: unseenSince === undefined ? undefined : this.lastLanes
      });
    } else {
      // Not at the first sight, so that a stream which always ends at once is backed off too.
      this.failures = 0;

      if (
        lanes.length !== before.length ||
        lanes.some((lane, place) => lane !== before[place])
      ) {
        this.looks.push({ rangeKey: this.key, at, lanes, before });
      }
    }

    this.lanes = lanes;
    this.lastLanes = lanes;
    this.state = {
      isSending: true,
      problem: null,
      seenAt: new Date(at),
      checkedAt: new Date(at)
    };
  }

  private rest(): void {
    const at = this.context.now();
    const { isSending, checkedAt } = this.state;
    const unseenSince = checkedAt?.getTime() ?? at;

    if (!this.lanes && (isSending || at - unseenSince >= MIN_SESSION_MS)) {
      this.looks.push({ rangeKey: this.key, at, lanes: [], unseenSince });
    }

    this.disconnect();
    this.failures = 0;
    this.state = {
      ...this.state,
      isSending: false,
      problem: null,
      checkedAt: new Date(at)
    };
  }

  private fail(failure: ProviderError): void {
    const backoffMs = Math.min(
      MAX_RETRY_MS,
      FIRST_RETRY_MS * 2 ** this.failures++
    );

    this.context.logFailure(failure);
    this.state = { ...this.state, problem: failure.problem };
    this.dueAt =
      performance.now() +
      failure.retryAfterMs +
      withJitter(backoffMs, Math.random);
  }
}
