import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page
} from '@playwright/test';
import { spawnServer, type ServerProcess } from './server-process';
import { Shooter } from './shooter';

interface TestFixtures {
  /** A new account whose main discipline is 10m Air Pistol. */
  shooter: Shooter;
  /** Another browser, with storage of its own. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Fails the test on a page error or a request to another origin. */
  guard: (context: BrowserContext) => void;
}

interface WorkerFixtures {
  /** Override this to start the server with other settings. */
  serverEnv: Record<string, string>;
  server: ServerProcess;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverEnv: [{}, { scope: 'worker' }],
  server: [
    async ({ serverEnv }, use) => {
      const server = await spawnServer(serverEnv);

      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 }
  ],
  baseURL: ({ server }, use) => use(server.url),
  guard: async ({ server }, use) => {
    const faults: string[] = [];

    await use(context => {
      context.on('weberror', webError =>
        faults.push(`Page error: ${webError.error().stack}`)
      );
      context.on('request', request => {
        if (
          /^(http|ws)/.test(request.url()) &&
          new URL(request.url()).origin !== server.url
        ) {
          faults.push(`Request to another origin: ${request.url()}`);
        }
      });
    });
    expect(faults).toEqual([]);
  },
  context: async ({ context, guard }, use) => {
    guard(context);
    await use(context);
  },
  shooter: async ({ server }, use) => use(await Shooter.signUp(server.url)),
  newDevice: async ({ browser, guard }, use) => {
    const contexts: BrowserContext[] = [];

    await use(async options => {
      const context = await browser.newContext(options);

      guard(context);
      contexts.push(context);

      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  }
});

export { expect };
