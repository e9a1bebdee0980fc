import type { StandInAccount } from '@shooting/server/stand-in/accounts';
import {
  startStandInScoreboard,
  type StandInScoreboard
} from '@shooting/server/stand-in/stand-in-scoreboard';
import {
  startStandInMegalink,
  type StandInMegalink
} from '@shooting/server/stand-in/stand-in-megalink';
import { test as base } from './fixtures';

/** The usual fixtures, on a server whose SIUS and Megalink adapters point at stand-ins. */
export const test = base.extend<
  { account: StandInAccount },
  { standIn: StandInScoreboard; megalink: StandInMegalink }
>({
  standIn: [
    // Playwright reads a fixture's needs from this pattern, so it has to be there.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const standIn = await startStandInScoreboard();

      await use(standIn);
      await standIn.close();
    },
    { scope: 'worker' }
  ],
  megalink: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const megalink = await startStandInMegalink();

      await use(megalink);
      await megalink.close();
    },
    { scope: 'worker' }
  ],
  serverEnv: [
    ({ standIn, megalink }, use) =>
      use({
        ...standIn.env,
        SCOREBOARD_PROVIDERS: 'megalink',
        MEGALINK_URL: megalink.url
      }),
    { scope: 'worker' }
  ],
  account: async ({ standIn }, use) => {
    await use(standIn.addAccount());
    standIn.fault = undefined;
  }
});
