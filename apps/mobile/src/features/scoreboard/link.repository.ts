import {
  laneListSchema,
  linkListSchema,
  linkSchema,
  rangeListSchema,
  revisionSchema,
  scoreboardSyncSchema,
  type LinkRequest,
  type RangeAddress
} from '@shooting/api/scoreboard';
import type { ApiClient } from '@shooting/sync/client/api-client';

/** For calls that wait for the scoreboard as well as for the server. */
const timeoutMs = 75_000;

function toPath(route: string, query: Record<string, string>): string {
  const pairs = Object.entries(query).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`
  );

  return `/scoreboard/${route}?${pairs.join('&')}`;
}

export function fetchLinks(api: ApiClient) {
  return api.call({
    method: 'GET',
    path: '/scoreboard/links',
    answer: linkListSchema
  });
}

export function fetchRevision(api: ApiClient) {
  return api.call({
    method: 'GET',
    path: '/scoreboard/revision',
    answer: revisionSchema
  });
}

export function fetchRanges(api: ApiClient, provider: string) {
  return api.call({
    method: 'GET',
    path: toPath('ranges', { provider }),
    answer: rangeListSchema,
    timeoutMs
  });
}

export function fetchLanes(
  api: ApiClient,
  provider: string,
  { club, range }: RangeAddress
) {
  return api.call({
    method: 'GET',
    path: toPath('lanes', { provider, club, range }),
    answer: laneListSchema,
    timeoutMs
  });
}

/** Sent once and never queued, so a password is not stored on the phone. */
export function createLink(api: ApiClient, body: LinkRequest) {
  return api.call({
    method: 'POST',
    path: '/scoreboard/link',
    body,
    answer: linkSchema,
    timeoutMs
  });
}

export function removeLink(api: ApiClient, provider: string) {
  return api.call({
    method: 'DELETE',
    path: toPath('link', { provider }),
    answer: linkSchema
  });
}

export function stopFollowing(api: ApiClient, provider: string) {
  return api.call({
    method: 'POST',
    path: toPath('stop', { provider }),
    answer: linkSchema
  });
}

export function answerCard(
  api: ApiClient,
  provider: string,
  id: string,
  isMine: boolean
) {
  return api.call({
    method: 'POST',
    path: toPath(`cards/${id}`, { provider }),
    body: { isMine },
    answer: linkSchema
  });
}

export function askScoreboard(
  api: ApiClient,
  body: { provider: string; full?: boolean }
) {
  return api.call({
    method: 'POST',
    path: '/scoreboard/sync',
    body,
    answer: scoreboardSyncSchema,
    timeoutMs
  });
}
