import type { ApiClient } from '@shooting/sync/client/api-client';
import {
  linkSchema,
  scoreboardSyncSchema,
  type Credentials,
  type ScoreboardLink,
  type ScoreboardSync
} from '@shooting/sync/protocol/scoreboard';

const LINK = '/scoreboard/link';

/** These calls wait for the scoreboard as well as for the server. */
const SCOREBOARD_TIMEOUT_MS = 75_000;

export function fetchLink(api: ApiClient): Promise<ScoreboardLink> {
  return api.call({ method: 'GET', path: LINK, answer: linkSchema });
}

/** Sent once and never queued, so the password is not stored on the phone. */
export function createLink(
  api: ApiClient,
  credentials: Credentials
): Promise<ScoreboardLink> {
  return api.call({
    method: 'POST',
    path: LINK,
    body: credentials,
    answer: linkSchema,
    timeoutMs: SCOREBOARD_TIMEOUT_MS
  });
}

export function removeLink(api: ApiClient): Promise<ScoreboardLink> {
  return api.call({ method: 'DELETE', path: LINK, answer: linkSchema });
}

export function askScoreboard(
  api: ApiClient,
  full: boolean
): Promise<ScoreboardSync> {
  return api.call({
    method: 'POST',
    path: '/scoreboard/sync',
    body: { full },
    answer: scoreboardSyncSchema,
    timeoutMs: SCOREBOARD_TIMEOUT_MS
  });
}
