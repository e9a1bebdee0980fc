import type { ScoreboardLink } from '@shooting/api/scoreboard';

export const UNLINKED: ScoreboardLink = {
  provider: 'sius',
  kind: 'account',
  setup: 'SIUS_CLIENT_ID',
  status: 'unlinked',
  lastSyncAt: null,
  providerName: 'SIUS',
  accountName: null,
  problem: null,
  progress: null,
  history: [],
  skipped: [],
  skippedCount: 0,
  waiting: 0,
  importedCount: 0,
  follow: null
};

export const LINKED: ScoreboardLink = {
  ...UNLINKED,
  status: 'linked',
  accountName: 'shooter@example.com',
  lastSyncAt: '2026-11-03T10:00:00Z'
};

export const PASSWORD = 'scoreboard-password';

/** Answers the scoreboard routes in place of `fetch`. Every other route is out of reach. */
export function fakeScoreboardServer(link: ScoreboardLink) {
  const server = {
    link,
    calls: [] as string[]
  };

  function answer(route: string, body: string): unknown {
    switch (route) {
      case 'GET /scoreboard/links':
        return { links: [server.link] };
      case 'POST /scoreboard/link':
        return body.includes(PASSWORD)
          ? (server.link = LINKED)
          : { ...server.link, status: 'expired', problem: 'refused' };
      case 'DELETE /scoreboard/link?provider=sius':
        return (server.link = UNLINKED);
      case 'POST /scoreboard/sync':
        return {
          ...server.link,
          added: 0,
          updated: 0,
          more: false
        };
      default:
        throw new TypeError('Network request failed');
    }
  }

  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    const route = `${init?.method} ${String(url).replace(/^\w+:\/\/[^/]+/, '')}`;
    const text = JSON.stringify(answer(route, String(init?.body)));

    server.calls.push(route);

    return {
      status: 200,
      headers: new Headers(),
      text: async () => text
    } as Response;
  });

  return server;
}
