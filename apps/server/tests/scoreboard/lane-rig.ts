import { createSession } from '@shooting/domain/import/card-session';
import { toJson } from '@shooting/domain/json';
import { sessionSchema } from '@shooting/domain/schemas/session.schema';
import { summariseSession } from '@shooting/domain/sessions/session-summary';
import { parseLanes } from '../../src/scoreboard/providers/megalink/megalink-lanes';
import type {
  Follow,
  Follower
} from '../../src/scoreboard/ranges/follow-lanes';
import type { HeldCard } from '../../src/scoreboard/ranges/held-card';
import type { LaneCard } from '../../src/scoreboard/ranges/lane-card';
import { applyLook } from '../../src/scoreboard/ranges/save-follower';
import { toCard } from '../../src/scoreboard/ranges/to-card';
import type { StoredFollow } from '../../src/scoreboard/scoreboard.table';

export function summariseCard(held: HeldCard) {
  const card = toCard('megalink', held);
  const session = sessionSchema.parse(
    toJson(createSession([card], { timeZone: 'UTC' }))
  );

  return {
    ...summariseSession(card.id, session),
    claim: held.claim,
    status: toJson(card.status ?? {}),
    shots: card.shots
  };
}

/** Followers of one range, with no network or database. */
export class LaneRig {
  now = Date.UTC(2026, 2, 3, 18);
  private readonly followers: Follower<StoredFollow>[] = [];
  private lanes: LaneCard[] | undefined;
  private unseenSince: number | undefined;

  follow(whom: Partial<Follow>): Follower<StoredFollow> {
    const follow = {
      ...whom,
      since: this.now,
      clubName: '',
      rangeName: '',
      gaps: [],
      added: 0,
      updated: 0
    };
    const fresh = { follow, cards: [] };
    const follower =
      this.lanes && this.unseenSince === undefined
        ? applyLook(fresh, {
            rangeKey: 'club/range',
            at: this.now,
            lanes: this.lanes
          })
        : fresh;

    this.followers.push(follower);

    return follower;
  }

  see(json: unknown): void {
    const look = {
      rangeKey: 'club/range',
      at: this.now++,
      lanes: parseLanes(toJson(json)),
      before: this.lanes,
      unseenSince: this.unseenSince
    };

    this.followers.forEach(follower =>
      Object.assign(follower, applyLook(follower, look))
    );
    this.lanes = look.lanes;
    this.unseenSince = undefined;
  }

  drop(): void {
    this.unseenSince ??= this.now;
  }
}
