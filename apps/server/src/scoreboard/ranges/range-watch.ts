import { chunk } from 'es-toolkit/array';
import { isAccountFull } from '../../records/storage-limits';
import { LinkReplacedError, selectLink } from '../links.repository';
import type { Link, RangeRow } from '../scoreboard.table';
import { isFollowed, type Look } from './follow-lanes';
import { RangeFeed, type RangeContext } from './range-feed';
import {
  deleteUnfollowedRange,
  selectFollowers,
  updateRange
} from './ranges.repository';
import { saveLooks, stopFollowing } from './save-follower';

const REPORT_EVERY_MS = 10_000;
const FOLLOWERS_AT_ONCE = 4;
const RETRY_SAVE_MS = 5000;
const MAX_UNSAVED_LOOKS = 500;

interface Watched {
  link: Link;
  /** The lanes that have borne their name, where a card of theirs may go on without it. */
  lanes: Set<number>;
  /** Kept until they are saved, so that a failing database loses none. */
  looks: Look[];
  hasSeenRange: boolean;
  failedAt?: number;
}

/** Hands what one range shows to each of its followers. */
export class RangeWatch {
  readonly feed: RangeFeed;
  private followers = new Map<string, Watched>();
  private answered = -1;
  /** When each open request was noticed, oldest first. */
  private requests: { asked: number; at: number }[] = [];
  private reportedAt = -Infinity;

  constructor(
    private readonly context: RangeContext,
    row: RangeRow
  ) {
    this.feed = new RangeFeed(context, row);
  }

  async step(row: RangeRow): Promise<void> {
    const { db, log } = this.context;
    const isAsked = row.asked > Math.min(this.answered, row.answered);
    const isReportDue =
      isAsked || performance.now() - this.reportedAt >= REPORT_EVERY_MS;

    if (isAsked && row.asked !== this.requests.at(-1)?.asked) {
      this.requests.push({ asked: row.asked, at: performance.now() });
    }

    if (isReportDue) {
      await this.loadFollowers(row);
    }

    if (this.followers.size === 0) {
      return deleteUnfollowedRange(db, row);
    }

    const checked = this.feed
      .check(isAsked)
      .catch((error: unknown) =>
        log.error({ err: error }, 'checking a range failed')
      );

    // While shots are coming in, a slow list must not hold them up.
    if (!this.feed.lanes) {
      await this.deliver(row.key);
      await checked;
    }

    const { state } = this.feed;
    // A request waits for the next poll instead of adding one, so followers cost the provider nothing.
    const met = this.requests.filter(({ at }) => !this.feed.isBehind(at));
    const answered = met.at(-1)?.asked ?? row.answered;

    await this.deliver(row.key);

    if (
      isReportDue ||
      state.problem !== row.problem ||
      state.isSending !== row.isSending
    ) {
      await updateRange(db, row, { ...state, answered });
      this.answered = answered;
      this.requests.splice(0, met.length);
      this.reportedAt = performance.now();
    }
  }

  private async loadFollowers(row: RangeRow): Promise<void> {
    const links = await selectFollowers(this.context.db, row);

    this.followers = new Map(
      links.map(link => [
        link.signInId,
        {
          lanes: new Set(),
          looks: [],
          hasSeenRange: false,
          ...this.followers.get(link.signInId),
          link
        }
      ])
    );
  }

  /** Only followers whose own lane changed cost a transaction. */
  async deliver(rangeKey: string): Promise<void> {
    const at = this.context.now();
    const { lanes } = this.feed;
    const looks = this.feed.takeLooks();

    for (const follower of this.followers.values()) {
      const { follow } = follower.link;

      if (!follow || follow.endedBy) {
        continue;
      }

      for (const look of looks.filter(each => each.at >= follow.since)) {
        look.lanes
          .filter(lane => isFollowed(follow, lane))
          .forEach(({ lane }) => follower.lanes.add(lane));

        if (
          !follower.hasSeenRange ||
          !look.before ||
          look.unseenSince !== undefined ||
          look.lanes.some(
            lane =>
              follower.lanes.has(lane.lane) && !look.before?.includes(lane)
          )
        ) {
          follower.looks.push(look);
          follower.hasSeenRange = true;
        }
      }

      if (lanes && !follower.hasSeenRange) {
        lanes
          .filter(lane => isFollowed(follow, lane))
          .forEach(({ lane }) => follower.lanes.add(lane));
        follower.looks.push({ rangeKey, at, lanes });
        follower.hasSeenRange = true;
      } else if (at >= (follow.until ?? Infinity)) {
        const { problem, checkedAt } = this.feed.state;

        follower.looks.push({
          rangeKey,
          at,
          lanes: [],
          unseenSince: problem
            ? (checkedAt?.getTime() ?? follow.since)
            : undefined
        });
      }
    }

    const due = [...this.followers.values()].filter(
      ({ looks: unsaved, failedAt = -Infinity }) =>
        unsaved.length > 0 && performance.now() - failedAt >= RETRY_SAVE_MS
    );

    for (const some of chunk(due, FOLLOWERS_AT_ONCE)) {
      await Promise.all(some.map(follower => this.save(follower)));
    }
  }

  private async save(follower: Watched): Promise<void> {
    const { db, log } = this.context;
    const { link, looks } = follower;

    try {
      follower.link = await saveLooks(
        this.context,
        link,
        looks,
        this.feed.listed
      );
      follower.looks = [];
    } catch (error) {
      if (error instanceof LinkReplacedError || !(await selectLink(db, link))) {
        this.followers.delete(link.signInId);
      } else if (isAccountFull(error)) {
        // A range keeps no history to wait in, and the looks would pile up here.
        this.followers.delete(link.signInId);
        await stopFollowing(this.context, link, 'account_full');
      } else {
        follower.failedAt = performance.now();
        follower.looks = looks.slice(-MAX_UNSAVED_LOOKS);
        log.error({ err: error }, 'saving a followed card failed');
      }
    }
  }
}
