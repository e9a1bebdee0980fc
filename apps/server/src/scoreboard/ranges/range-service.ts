import { setTimeout as sleep } from 'node:timers/promises';
import { parseInput } from '@shooting/api/parse-input';
import {
  followRequestSchema,
  type FollowRequest,
  type LaneSummary,
  type RangeAddress,
  type ScoreboardLink,
  type ScoreboardSync,
  type SendingRange
} from '@shooting/api/scoreboard';
import { LRUCache } from 'lru-cache';
import { describeNoChange, type ServiceContext } from '../link-service';
import {
  LinkReplacedError,
  saveSignIn,
  selectLink,
  updateLink
} from '../links.repository';
import type { RangeProvider } from '../provider';
import { looseText } from '../providers/loose-fields';
import type { Link } from '../scoreboard.table';
import { deleteWaitingCards, selectWaitingCards } from './cards.repository';
import { hasOwnShots } from './held-card';
import { listShots, type LaneCard } from './lane-card';
import { LIST_EVERY_MS } from './range-feed';
import {
  askRange,
  LEASE_MS,
  parseRangeKey,
  selectRange,
  toRangeKey
} from './ranges.repository';
import { answerCard, stopFollowing } from './save-follower';
import { toCard } from './to-card';
import { startWatcher } from './watcher';

const FOLLOW_LANE_MS = 3 * 3_600_000;
const KEEP_LANES_MS = 3000;
const AWAIT_ANSWER_EVERY_MS = 100;

type Context = ServiceContext<RangeProvider>;

const toRangeId = ({ provider, externalUserId }: Link) => ({
  provider,
  key: externalUserId
});

function summariseLane({
  lane,
  name,
  title,
  series,
  total
}: LaneCard): LaneSummary {
  return {
    lane,
    name,
    title,
    shotCount: listShots(series).length,
    total: total?.value ?? null
  };
}

/** One request serves every range and every caller that can do with an answer of its age. */
function shareRangeList(provider: RangeProvider) {
  let latest: { askedAt: number; ranges: Promise<SendingRange[]> } | undefined;

  return (maxAgeMs: number) => {
    if (!latest || performance.now() - latest.askedAt >= maxAgeMs) {
      const asked = {
        askedAt: performance.now(),
        ranges: provider.listRanges()
      };

      latest = asked;
      asked.ranges.catch(() => (asked.askedAt = -Infinity));
    }

    return latest.ranges;
  };
}

/** Asks nothing of the provider, so a range can be followed while it is not sending. */
async function follow(
  context: Context,
  userId: string,
  request: FollowRequest
): Promise<void> {
  const { db, now, providerId: provider } = context;
  const { lane, skipCurrent } = request;
  const name = request.name && looseText().parse(request.name);
  const key = toRangeKey(request);
  const link = await selectLink(db, { userId, provider });
  const earlier = link?.externalUserId === key ? link.follow : null;

  await saveSignIn(context, {
    userId,
    provider,
    externalUserId: key,
    accountName: name ?? String(lane),
    follow: {
      ...(lane === undefined
        ? { name }
        : { lane, skipCurrent, until: now() + FOLLOW_LANE_MS }),
      since: now(),
      clubName: earlier?.clubName ?? request.club,
      rangeName: earlier?.rangeName ?? request.range,
      gaps: earlier?.gaps ?? [],
      added: 0,
      updated: 0
    }
  });
  await askRange(db, { provider, key });
}

async function describe({ db, now }: Context, link: Link) {
  const { follow: stored, lastSyncAt } = link;
  const endedBy =
    stored?.endedBy ?? (now() >= (stored?.until ?? Infinity) ? 'time' : null);
  const range = endedBy ? undefined : await selectRange(db, toRangeId(link));
  const waiting = await selectWaitingCards(db, link);
  const goodAt = Math.max(
    lastSyncAt?.getTime() ?? 0,
    range?.checkedAt?.getTime() ?? 0
  );
  const following = range?.problem === 'unreadable' ? 'error' : 'linked';

  return {
    status: endedBy ? 'expired' : following,
    problem: endedBy === 'account_full' ? endedBy : (range?.problem ?? null),
    lastSyncAt: goodAt ? new Date(goodAt).toISOString() : null,
    follow: stored && {
      ...parseRangeKey(link.externalUserId),
      clubName: stored.clubName,
      rangeName: stored.rangeName,
      name: stored.name ?? null,
      lane: stored.lane ?? null,
      until: stored.until ? new Date(stored.until).toISOString() : null,
      endedBy,
      isSending: range?.isSending ?? false,
      gaps: stored.gaps,
      questions: waiting.filter(hasOwnShots).map(card => ({
        ...summariseLane(card),
        id: card.id,
        startedAt: new Date(toCard(link.provider, card).startedAt).toISOString()
      }))
    }
  } satisfies Partial<ScoreboardLink>;
}

/** The range's owner may be another process, so the question and its answer go through the database. */
async function awaitAnswer(
  { db, settings }: Context,
  link: Link,
  stop: AbortSignal
): Promise<boolean> {
  const id = toRangeId(link);
  const asked = await askRange(db, id);
  const deadline =
    performance.now() + LEASE_MS + 2 * settings.scoreboardTimeoutMs;

  while (performance.now() < deadline && !stop.aborted) {
    await sleep(AWAIT_ANSWER_EVERY_MS);

    if (((await selectRange(db, id))?.answered ?? asked) >= asked) {
      return true;
    }
  }

  return false;
}

function ignoreReplacedLink(error: unknown): void {
  if (!(error instanceof LinkReplacedError)) {
    throw error;
  }
}

async function syncNow(
  context: Context,
  userId: string,
  stop: AbortSignal
): Promise<ScoreboardSync> {
  const { db, now, providerId: provider } = context;
  const before = await selectLink(db, { userId, provider });

  if (before?.status !== 'linked') {
    return describeNoChange(before);
  }

  // A sync straight after linking also answers for what the link itself brought.
  const counted =
    now() < (before.nextPollAt?.getTime() ?? 0) ? null : before.follow;
  const isAnswered = await awaitAnswer(context, before, stop);
  const link = await selectLink(db, before);

  if (!link?.follow || link.signInId !== before.signInId) {
    return describeNoChange(link);
  }

  const state = await describe(context, link);
  const problem = isAnswered ? state.problem : 'unreachable';

  await updateLink(db, link, {
    nextPollAt: null,
    ...(!problem && { lastSyncAt: new Date(now()) })
  }).catch(ignoreReplacedLink);

  return {
    ...describeNoChange(link),
    status: state.status,
    problem,
    added: link.follow.added - (counted?.added ?? 0),
    updated: link.follow.updated - (counted?.updated ?? 0)
  };
}

export type RangeService = ReturnType<typeof startRangeService>;

export function startRangeService(context: Context) {
  const { db, provider, providerId } = context;
  const listRanges = shareRangeList(provider);
  const watcher = startWatcher({ ...context, listRanges });
  const stopping = new AbortController();
  const unwatched = new LRUCache<string, LaneCard[]>({
    max: 100,
    ttl: KEEP_LANES_MS,
    ignoreFetchAbort: true,
    fetchMethod: key => provider.readLanes(parseRangeKey(key))
  });

  async function changeLink(
    userId: string,
    change: (link: Link) => Promise<void>
  ) {
    const link = await selectLink(db, { userId, provider: providerId });

    await (link && change(link).catch(ignoreReplacedLink));
  }

  async function leave(link: Link): Promise<void> {
    await stopFollowing(context, link);
    await askRange(db, toRangeId(link));
  }

  return {
    async link(
      { userId }: { userId: string },
      request: unknown
    ): Promise<undefined> {
      await follow(context, userId, parseInput(followRequestSchema, request));
      watcher.wake();
    },
    describe: (link: Link) => describe(context, link),
    syncNow: (userId: string) => syncNow(context, userId, stopping.signal),
    listRanges: () => listRanges(LIST_EVERY_MS / 2),

    /** For picking a name or a lane. None of it is stored. */
    async listLanes(address: RangeAddress): Promise<LaneSummary[]> {
      const key = toRangeKey(address);

      return (watcher.findLanes(key) ?? (await unwatched.forceFetch(key))).map(
        summariseLane
      );
    },
    answerCard: (userId: string, id: string, isMine: boolean) =>
      changeLink(userId, link => answerCard(context, link, id, isMine)),
    stopFollowing: (userId: string) => changeLink(userId, leave),
    forget: (userId: string) =>
      changeLink(userId, async link => {
        await leave(link);
        await deleteWaitingCards(db, link);
      }),
    stop() {
      stopping.abort();

      return watcher.stop();
    }
  };
}
