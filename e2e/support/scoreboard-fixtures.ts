import type { StandInAccount } from '@shooting/server/stand-in/accounts';
import {
  startStandInScoreboard,
  type StandInScoreboard
} from '@shooting/server/stand-in/stand-in-scoreboard';
import { test as base } from './fixtures';

/** The usual fixtures, on a server whose SIUS adapter points at the stand-in. */
export const test = base.extend<
  { account: StandInAccount },
  { standIn: StandInScoreboard }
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
  serverEnv: [({ standIn }, use) => use(standIn.env), { scope: 'worker' }],
  account: async ({ standIn }, use) => {
    await use(standIn.addAccount());
    standIn.fault = undefined;
  }
});
